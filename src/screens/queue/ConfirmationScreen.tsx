import { Screen, StackHeader } from '../../components';

export function ConfirmationScreen() {
  return <Screen header={<StackHeader title="Confirmation" />} />;
}
