import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
      query: queryArg => ({
        url: `/auth/signup`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: queryArg => ({
        url: `/auth/login`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: queryArg => ({
        url: `/auth/code/request`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    signInWithCode: build.mutation<
      SignInWithCodeApiResponse,
      SignInWithCodeApiArg
    >({
      query: queryArg => ({
        url: `/auth/code/verify`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    verifyEmail: build.mutation<VerifyEmailApiResponse, VerifyEmailApiArg>({
      query: queryArg => ({
        url: `/auth/email/verify`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    setPassword: build.mutation<SetPasswordApiResponse, SetPasswordApiArg>({
      query: queryArg => ({
        url: `/auth/password`,
        method: 'PUT',
        body: queryArg,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/logout`, method: 'POST' }),
    }),
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({ url: `/account` }),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: () => ({ url: `/account`, method: 'DELETE' }),
    }),
    exportAccount: build.query<ExportAccountApiResponse, ExportAccountApiArg>({
      query: () => ({ url: `/export` }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: () => ({ url: `/profile` }),
    }),
    updateProfile: build.mutation<
      UpdateProfileApiResponse,
      UpdateProfileApiArg
    >({
      query: queryArg => ({ url: `/profile`, method: 'PUT', body: queryArg }),
    }),
    getPlan: build.query<GetPlanApiResponse, GetPlanApiArg>({
      query: () => ({ url: `/plan` }),
    }),
    receiveBillingNotification: build.mutation<
      ReceiveBillingNotificationApiResponse,
      ReceiveBillingNotificationApiArg
    >({
      query: queryArg => ({
        url: `/billing/notifications`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
      query: () => ({ url: `/ready` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type SignUpApiResponse = /** status 201 Created */ SignInResult;
export type SignUpApiArg = SignUpRequest;
export type SignInApiResponse = /** status 200 OK */ SignInResult;
export type SignInApiArg = SignInRequest;
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = EmailRequest;
export type SignInWithCodeApiResponse = /** status 200 OK */ SignInResult;
export type SignInWithCodeApiArg = CodeSignInRequest;
export type VerifyEmailApiResponse = /** status 200 OK */ User;
export type VerifyEmailApiArg = CodeRequest;
export type SetPasswordApiResponse = /** status 200 OK */ User;
export type SetPasswordApiArg = PasswordRequest;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetAccountApiResponse = /** status 200 OK */ User;
export type GetAccountApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type ExportAccountApiResponse = /** status 200 OK */ AccountExport;
export type ExportAccountApiArg = void;
export type GetProfileApiResponse = /** status 200 OK */ Profile;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 OK */ Profile;
export type UpdateProfileApiArg = ProfileInput;
export type GetPlanApiResponse = /** status 200 OK */ PlanStatus;
export type GetPlanApiArg = void;
export type ReceiveBillingNotificationApiResponse = unknown;
export type ReceiveBillingNotificationApiArg = BillingNotification;
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = /** status 200 OK */ Health;
export type GetReadinessApiArg = void;
export type User = {
  id: string;
  authId: string;
  email: string;
  emailVerified: boolean;
  hasPassword: boolean;
  createdAt: string;
  plan: 'free' | 'premium';
  aiAppsUsed: number;
  premiumUntil: string | null;
};
export type SignInResult = {
  token: string;
  user: User;
};
export type Error = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  };
};
export type SignUpRequest = {
  email: string;
  password: string;
};
export type SignInRequest = {
  email: string;
  password: string;
};
export type EmailRequest = {
  email: string;
};
export type CodeSignInRequest = {
  code: string;
  email: string;
};
export type CodeRequest = {
  code: string;
};
export type PasswordRequest = {
  currentPassword?: string | null;
  newPassword: string;
};
export type AccountExport = {
  formatVersion: number;
  exportedAt: string;
  records: {
    [key: string]: {
      [key: string]: unknown;
    }[];
  };
};
export type WorkAuthorization = {
  country: string;
  authorized: boolean;
  needsSponsorship: boolean;
};
export type WorkItem = {
  start: string | null;
  end: string | null;
  title: string;
  company: string;
  current: boolean;
  summary: string;
  id: string;
};
export type Education = {
  start: string | null;
  end: string | null;
  school: string;
  degree: string;
  field: string;
  id: string;
};
export type Profile = {
  version: number;
  firstName: string;
  lastName: string;
  preferredName: string;
  email: string;
  phone: string;
  streetAddress: string;
  city: string;
  region: string;
  postalCode: string;
  country: string;
  links: string[];
  skills: string[];
  workAuth: WorkAuthorization[];
  workItems: WorkItem[];
  education: Education[];
  userId: string;
  updatedAt: string;
};
export type WorkItemInput = {
  start?: string | null;
  end?: string | null;
  title?: string;
  company?: string;
  current?: boolean;
  summary?: string;
};
export type EducationInput = {
  start?: string | null;
  end?: string | null;
  school?: string;
  degree?: string;
  field?: string;
};
export type ProfileInput = {
  version: number;
  firstName?: string;
  lastName?: string;
  preferredName?: string;
  email?: string;
  phone?: string;
  streetAddress?: string;
  city?: string;
  region?: string;
  postalCode?: string;
  country?: string;
  links?: string[];
  skills?: string[];
  workAuth?: WorkAuthorization[];
  workItems?: WorkItemInput[];
  education?: EducationInput[];
};
export type Subscription = {
  status: 'active' | 'past_due' | 'canceled';
  periodEnd: string;
};
export type PlanStatus = {
  plan: 'free' | 'premium';
  aiAppsUsed: number;
  aiAppsLimit: number;
  hasAiAccess: boolean;
  premiumUntil: string | null;
  subscription: Subscription | null;
  checkoutUrl: string | null;
};
export type BillingNotification = {
  userId: string;
  providerCustomerId: string;
  status: 'active' | 'past_due' | 'canceled';
  periodEnd: string;
  occurredAt: string;
};
export type Health = {
  status: string;
};
