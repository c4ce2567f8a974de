import { Screen, StackHeader } from '../../components';

export function JobDetailScreen() {
  return <Screen header={<StackHeader title="JobDetail" />} />;
}
