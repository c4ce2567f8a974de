import { Screen, StackHeader } from '../../components';

export function BatchScreen() {
  return <Screen header={<StackHeader title="Batch" />} />;
}
