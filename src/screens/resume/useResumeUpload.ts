import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import type { Proposal } from '../../api/generated';
import { resumeApi, useUploadResumeDocumentMutation } from '../../api/resume';
import { useServices } from '../../context/ServicesContext';
import { validation } from '../../i18n/en/validation';
import { useAppDispatch } from '../../redux/hooks';
import type { PickedDocument } from '../../services/types';
import { RESUME_MIME_TYPES, isAcceptedResume } from '../../validation/resume';

export type UploadState =
  | { status: 'idle' }
  | { status: 'uploading'; fileName: string; progress: number }
  | { status: 'failed' | 'unreadable'; message: string };

/** `onUploaded` receives null when the file was stored but could not be parsed. */
export function useResumeUpload(
  onUploaded: (proposal: Proposal | null) => void,
) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { documents } = useServices();
  const [uploadResume] = useUploadResumeDocumentMutation();
  const [upload, setUpload] = useState<UploadState>({ status: 'idle' });

  async function uploadDocument(document: PickedDocument) {
    const onProgress = (progress: number) =>
      setUpload(state =>
        state.status === 'uploading' ? { ...state, progress } : state,
      );
    setUpload({ status: 'uploading', fileName: document.name, progress: 0 });
    try {
      const { resume, proposal, parseError } = await uploadResume({
        document,
        onProgress,
      }).unwrap();
      dispatch(
        resumeApi.util.updateQueryData('getResume', undefined, () => ({
          resume,
        })),
      );
      setUpload(
        parseError
          ? { status: 'unreadable', message: parseError.message }
          : { status: 'idle' },
      );
      onUploaded(proposal);
    } catch (error) {
      setUpload({ status: 'failed', message: getErrorMessage(error) });
    }
  }

  async function pickResume() {
    const document = await documents
      .pickDocument(RESUME_MIME_TYPES)
      .catch(() => {
        setUpload({ status: 'failed', message: t('resume.accessDenied') });
      });
    if (!document) {
      return;
    }
    if (isAcceptedResume(document)) {
      await uploadDocument(document);
    } else {
      setUpload({ status: 'failed', message: validation.resume });
    }
  }

  return { upload, pickResume, isUploading: upload.status === 'uploading' };
}
