import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AnswerEditorScreen } from '../screens/answers/AnswerEditorScreen';
import { ApplyScreen } from '../screens/apply/ApplyScreen';
import { BatchScreen } from '../screens/applyForMe/BatchScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { JobDetailScreen } from '../screens/jobs/JobDetailScreen';
import { PaywallScreen } from '../screens/plan/PaywallScreen';
import { ApplicationScreen } from '../screens/queue/ApplicationScreen';
import { ConfirmationScreen } from '../screens/queue/ConfirmationScreen';
import { OpenQuestionsScreen } from '../screens/queue/OpenQuestionsScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

export const screensByStage = {
  signedOut: <Stack.Screen name="SignIn" component={SignInScreen} />,
  main: (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="JobDetail" component={JobDetailScreen} />
      <Stack.Screen name="Apply" component={ApplyScreen} />
      <Stack.Screen name="Application" component={ApplicationScreen} />
      <Stack.Screen name="Confirmation" component={ConfirmationScreen} />
      <Stack.Screen name="OpenQuestions" component={OpenQuestionsScreen} />
      <Stack.Screen name="Batch" component={BatchScreen} />
      <Stack.Screen name="AnswerEditor" component={AnswerEditorScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
    </>
  ),
};

export type Stage = keyof typeof screensByStage;
