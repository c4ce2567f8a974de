import { Screen, TabHeader } from '../../components';

export function QueueScreen() {
  return <Screen header={<TabHeader title="Queue" />} />;
}
