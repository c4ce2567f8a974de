import { Screen, TabHeader } from '../../components';

export function JobsScreen() {
  return <Screen header={<TabHeader title="Jobs" />} />;
}
