import { Screen, StackHeader } from '../../components';

export function ApplyScreen() {
  return <Screen header={<StackHeader title="Apply" />} />;
}
