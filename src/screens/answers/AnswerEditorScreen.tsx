import { Screen, StackHeader } from '../../components';

export function AnswerEditorScreen() {
  return <Screen header={<StackHeader title="AnswerEditor" />} />;
}
