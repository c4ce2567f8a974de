import { generatedApi } from './generated';

export const { useSuggestPlacesQuery, useSuggestRoleNamesQuery } =
  generatedApi.enhanceEndpoints({
    endpoints: {
      suggestPlaces: { keepUnusedDataFor: 0 },
      suggestRoleNames: { keepUnusedDataFor: 0 },
    },
  });
