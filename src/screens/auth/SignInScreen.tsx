import { Screen, TabHeader } from '../../components';

export function SignInScreen() {
  return <Screen header={<TabHeader title="SignIn" />} />;
}
