import { generatedApi } from './generated';

export const profileApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getProfile: { providesTags: ['Profile'] },
    updateProfile: {
      invalidatesTags: ['Application', 'ApplyPrefs', 'OpenQuestion'],
    },
  },
});

export const { useGetProfileQuery, useUpdateProfileMutation } = profileApi;
