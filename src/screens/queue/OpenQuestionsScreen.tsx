import { Screen, StackHeader } from '../../components';

export function OpenQuestionsScreen() {
  return <Screen header={<StackHeader title="OpenQuestions" />} />;
}
