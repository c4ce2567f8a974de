import { Screen, StackHeader } from '../../components';

export function ApplicationScreen() {
  return <Screen header={<StackHeader title="Application" />} />;
}
