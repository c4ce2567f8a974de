export const STEP_NAMES = [
  'ResumeStep',
  'ContactStep',
  'WorkStep',
  'EducationStep',
  'SkillsStep',
  'AuthorizationStep',
] as const;

export type StepName = (typeof STEP_NAMES)[number];

export type OnboardingParamList = Record<StepName, undefined>;
