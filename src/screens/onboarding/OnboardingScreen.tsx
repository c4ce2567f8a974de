import { zodResolver } from '@hookform/resolvers/zod';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useStore } from 'react-redux';
import { draftChanged } from '../../redux/slices/onboardingSlice';
import type { RootState } from '../../redux/store';
import { profileSchema } from '../../validation/profile';
import { AuthorizationStep } from './AuthorizationStep';
import { ResumeStep } from './ResumeStep';
import {
  ContactStep,
  EducationStep,
  SkillsStep,
  WorkStep,
} from './ReviewSteps';
import type { OnboardingParamList } from './steps';
import { useInitialValues } from './useInitialValues';

const Steps = createNativeStackNavigator<OnboardingParamList>();

/** All steps edit one form. Its values are stored on the device until the last step saves them. */
export function OnboardingScreen() {
  const store = useStore<RootState>();
  // Read without a subscription: the stored progress only initializes the form and the navigator.
  const { draft, stepName } = store.getState().onboarding;
  const initialValues = useInitialValues();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: draft ?? initialValues,
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => store.dispatch(draftChanged(values)),
      }),
    [store, subscribe],
  );

  return (
    <FormProvider {...form}>
      <Steps.Navigator
        initialRouteName={stepName}
        screenOptions={{ headerShown: false }}
      >
        <Steps.Screen name="ResumeStep" component={ResumeStep} />
        <Steps.Screen name="ContactStep" component={ContactStep} />
        <Steps.Screen name="WorkStep" component={WorkStep} />
        <Steps.Screen name="EducationStep" component={EducationStep} />
        <Steps.Screen name="SkillsStep" component={SkillsStep} />
        <Steps.Screen name="AuthorizationStep" component={AuthorizationStep} />
      </Steps.Navigator>
    </FormProvider>
  );
}
