import { mdiFileUploadOutline } from '@mdi/js';
import { useRef, useState } from 'react';
import { getErrorMessage } from '../../../../../src/api/errors';
import { useUploadResumeDocumentMutation } from '../../../../../src/api/resume';
import { validation } from '../../../../../src/i18n/en/validation';
import {
  isAcceptedResume,
  RESUME_MIME_TYPES,
} from '../../../../../src/validation/resume';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { EmptyState } from '../../components/QueryContent';
import { useToast } from '../../components/Toast';
import { strings, t } from '../../strings';
import { ProposalDialog } from './ProposalDialog';

export function ResumeUploader({ hasResume }: { hasResume: boolean }) {
  const showToast = useToast();
  const inputRef = useRef<HTMLInputElement>(null);
  const [uploadResume, { data: upload, isLoading, reset }] =
    useUploadResumeDocumentMutation();
  const [progress, setProgress] = useState(0);
  const [errorMessage, setErrorMessage] = useState('');
  const [isDragging, setIsDragging] = useState(false);

  async function uploadFile(file: File | undefined) {
    if (!file || isLoading) {
      return;
    }
    const document = {
      name: file.name,
      mimeType: file.type || null,
      sizeBytes: file.size,
      formPart: file,
    };
    if (!isAcceptedResume(document)) {
      setErrorMessage(validation.resume);
      return;
    }
    setErrorMessage('');
    setProgress(0);
    const { error } = await uploadResume({ document, onProgress: setProgress });
    if (error) {
      setErrorMessage(getErrorMessage(error));
    } else {
      showToast(t('resume.saved'));
    }
  }

  return (
    <>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {hasResume && upload?.parseError && (
        <Notice
          tone="warning"
          title={t('resume.parseFailed')}
          message={upload.parseError.message}
        />
      )}
      <div
        className="drop-zone"
        data-active={isDragging}
        onDragOver={event => {
          event.preventDefault();
          setIsDragging(true);
        }}
        onDragLeave={() => setIsDragging(false)}
        onDrop={event => {
          event.preventDefault();
          setIsDragging(false);
          uploadFile(event.dataTransfer.files[0]);
        }}
      >
        {isLoading ? (
          <EmptyState
            icon={mdiFileUploadOutline}
            title={
              progress < 1
                ? t('resume.uploading', { percent: Math.round(progress * 100) })
                : t('resume.reading')
            }
          >
            <progress value={progress} aria-label={t('resume.progressLabel')} />
          </EmptyState>
        ) : (
          <EmptyState
            icon={mdiFileUploadOutline}
            title={
              hasResume ? strings.resume.replaceTitle : t('resume.emptyTitle')
            }
            message={t('resume.emptyMessage')}
          >
            <Button onClick={() => inputRef.current?.click()}>
              {t(hasResume ? 'resume.replace' : 'resume.choose')}
            </Button>
            <small>{strings.resume.dropHint}</small>
          </EmptyState>
        )}
      </div>
      <input
        ref={inputRef}
        type="file"
        accept={RESUME_MIME_TYPES.join()}
        hidden
        onChange={({ target }) => {
          uploadFile(target.files?.[0]);
          // Otherwise, choosing the same file again fires no event.
          target.value = '';
        }}
      />
      {upload?.proposal && (
        <ProposalDialog proposal={upload.proposal} onClose={reset} />
      )}
    </>
  );
}
