import { generatedApi } from './generated';

const planApi = generatedApi.enhanceEndpoints({
  endpoints: { getPlan: { providesTags: ['Plan'] } },
});

export const { useGetPlanQuery } = planApi;
