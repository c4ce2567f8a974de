import { generatedApi } from './generated';

export const { useCreateDraftMutation } = generatedApi;
