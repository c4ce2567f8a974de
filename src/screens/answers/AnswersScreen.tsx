import { Screen, TabHeader } from '../../components';

export function AnswersScreen() {
  return <Screen header={<TabHeader title="Answers" />} />;
}
