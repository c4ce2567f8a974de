import { generatedApi } from './generated';

export const profileApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getProfile: { providesTags: ['Profile'] },
    // Tags are also invalidated by a refusal, so a version conflict refetches the profile.
    updateProfile: {
      invalidatesTags: ['Profile', 'Application', 'ApplyPrefs', 'OpenQuestion'],
    },
  },
});

export const { useGetProfileQuery, useUpdateProfileMutation } = profileApi;
