import { Screen, TabHeader } from '../../components';

export function ApplyForMeScreen() {
  return <Screen header={<TabHeader title="ApplyForMe" />} />;
}
