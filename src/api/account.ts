import { generatedApi } from './generated';

export const accountApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getAccount: { providesTags: ['Account'] },
    verifyEmail: { invalidatesTags: ['Account'] },
    setPassword: { invalidatesTags: ['Account'] },
    exportAccount: { keepUnusedDataFor: 0 },
  },
});

export const {
  useDeleteAccountMutation,
  useGetAccountQuery,
  useRequestCodeMutation,
  useSetPasswordMutation,
  useSignInMutation,
  useSignInWithCodeMutation,
  useSignOutMutation,
  useSignUpMutation,
  useVerifyEmailMutation,
} = accountApi;
