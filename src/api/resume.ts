import type { PickedDocument } from '../services/types';
import { generatedApi, type ResumeUpload } from './generated';

/** Allows for sending 5 MB over a mobile network, plus the server's limit on parse time. */
const UPLOAD_TIMEOUT_MS = 60_000;

const DEPENDENT_TAGS = [
  'Resume',
  'Application',
  'ApplyPrefs',
  'OpenQuestion',
] as const;

interface UploadRequest {
  document: PickedDocument;
  /** Receives a value from 0 to 1. */
  onProgress: (progress: number) => void;
}

export const resumeApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getResume: { providesTags: ['Resume'] },
      getResumeContent: { keepUnusedDataFor: 0 },
      generateResume: { invalidatesTags: DEPENDENT_TAGS },
      deleteResume: { invalidatesTags: DEPENDENT_TAGS },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      // The generated `uploadResume` sends JSON and cannot report progress.
      uploadResumeDocument: build.mutation<ResumeUpload, UploadRequest>({
        query({ document, onProgress }) {
          const body = new FormData();
          body.append('file', document.formPart as Blob);
          return {
            url: '/resume',
            method: 'POST',
            body,
            headers: { 'Content-Type': 'multipart/form-data' },
            timeout: UPLOAD_TIMEOUT_MS,
            onUploadProgress: event => onProgress(event.progress ?? 0),
          };
        },
        invalidatesTags: DEPENDENT_TAGS,
      }),
    }),
  });

export const {
  useDeleteResumeMutation,
  useGenerateResumeMutation,
  useGetResumeQuery,
  useUploadResumeDocumentMutation,
} = resumeApi;
