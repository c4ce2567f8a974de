import { Screen, StackHeader } from '../../components';

export function PaywallScreen() {
  return <Screen header={<StackHeader title="Paywall" />} />;
}
