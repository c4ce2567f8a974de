import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Jobs: undefined;
  Queue: undefined;
  ApplyForMe: undefined;
  Answers: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  RequestCode: { email: string; isPasswordReset: boolean };
  Code: { email: string; isPasswordReset: boolean };
  NewPassword: undefined;
  Launch: undefined;
  Onboarding: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  JobDetail: { jobId: string };
  Apply: { jobId: string };
  Application: { applicationId: string };
  Confirmation: { applicationId: string };
  OpenQuestions: undefined;
  Batch: { batchId: string };
  AnswerEditor: { answerId?: string; questionText?: string } | undefined;

  Contact: undefined;
  Links: undefined;
  Skills: undefined;
  WorkHistory: undefined;
  Education: undefined;
  WorkAuthorization: undefined;
  Resume: undefined;
  Plan: undefined;
  Paywall: undefined;
  Settings: undefined;
  ChangePassword: undefined;
  CollectedData: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
