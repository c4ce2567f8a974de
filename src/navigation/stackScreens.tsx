import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AnswerEditorScreen } from '../screens/answers/AnswerEditorScreen';
import { ApplyScreen } from '../screens/apply/ApplyScreen';
import { BatchScreen } from '../screens/applyForMe/BatchScreen';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import { RequestCodeScreen } from '../screens/auth/RequestCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { JobDetailScreen } from '../screens/jobs/JobDetailScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/plan/PaywallScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { ProfileEditorScreen } from '../screens/profile/ProfileEditorScreen';
import { ApplicationScreen } from '../screens/queue/ApplicationScreen';
import { ConfirmationScreen } from '../screens/queue/ConfirmationScreen';
import { OpenQuestionsScreen } from '../screens/queue/OpenQuestionsScreen';
import { ResumeScreen } from '../screens/resume/ResumeScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { CollectedDataScreen } from '../screens/settings/CollectedDataScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

export const welcomeScreen = (
  <Stack.Screen name="Welcome" component={WelcomeScreen} />
);

/** The first screen of each stage is its initial route. */
export const screensByStage = {
  signedOut: (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </>
  ),
  newPassword: (
    <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
  ),
  loading: (
    <Stack.Screen
      name="Launch"
      component={LaunchScreen}
      options={{ animation: 'fade' }}
    />
  ),
  onboarding: (
    <Stack.Screen
      name="Onboarding"
      component={OnboardingScreen}
      options={{ animation: 'fade' }}
    />
  ),
  main: (
    <>
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="JobDetail" component={JobDetailScreen} />
      <Stack.Screen name="Apply" component={ApplyScreen} />
      <Stack.Screen name="Application" component={ApplicationScreen} />
      <Stack.Screen name="Confirmation" component={ConfirmationScreen} />
      <Stack.Screen name="OpenQuestions" component={OpenQuestionsScreen} />
      <Stack.Screen name="Batch" component={BatchScreen} />
      <Stack.Screen name="AnswerEditor" component={AnswerEditorScreen} />
      <Stack.Screen name="Contact" component={ProfileEditorScreen} />
      <Stack.Screen name="WorkHistory" component={ProfileEditorScreen} />
      <Stack.Screen name="Education" component={ProfileEditorScreen} />
      <Stack.Screen name="WorkAuthorization" component={ProfileEditorScreen} />
      <Stack.Screen name="Skills" component={ProfileEditorScreen} />
      <Stack.Screen name="Links" component={ProfileEditorScreen} />
      <Stack.Screen name="Resume" component={ResumeScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="CollectedData" component={CollectedDataScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
    </>
  ),
};
