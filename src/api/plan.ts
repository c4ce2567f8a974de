import { generatedApi } from './generated';

export const planApi = generatedApi.enhanceEndpoints({
  endpoints: { getPlan: { providesTags: ['Plan'] } },
});

export const { useGetPlanQuery } = planApi;
