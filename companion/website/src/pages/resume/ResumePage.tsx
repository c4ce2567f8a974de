import {
  mdiCheck,
  mdiFilePdfBox,
  mdiFileWordBox,
  mdiTrashCanOutline,
} from '@mdi/js';
import { useState } from 'react';
import type { Resume } from '../../../../../src/api/generated';
import {
  resumeApi,
  useDeleteResumeMutation,
  useGetResumeQuery,
} from '../../../../../src/api/resume';
import { formatDate } from '../../../../../src/utils/dates';
import { formatFileSize, joinDetails } from '../../../../../src/utils/text';
import { PDF_MIME_TYPE } from '../../../../../src/validation/resume';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { DownloadButton } from '../../components/DownloadButton';
import { IconTile } from '../../components/Icon';
import { Page } from '../../components/Page';
import { QueryContent } from '../../components/QueryContent';
import { useToast } from '../../components/Toast';
import { strings, t } from '../../strings';
import { ResumeUploader } from './ResumeUploader';

function ResumeCard({ resume }: { resume: Resume }) {
  const showToast = useToast();
  const [loadContent] = resumeApi.useLazyGetResumeContentQuery();
  const [deleteResume] = useDeleteResumeMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function removeResume() {
    await deleteResume().unwrap();
    setIsConfirming(false);
    showToast(t('resume.remove.done'));
  }

  return (
    <section className="card resume-card">
      <div className="row">
        {resume.mimeType === PDF_MIME_TYPE ? (
          <IconTile icon={mdiFilePdfBox} tone="error" />
        ) : (
          <IconTile icon={mdiFileWordBox} />
        )}
        <div className="grow">
          <h2>{resume.fileName}</h2>
          <small>
            {joinDetails(
              formatFileSize(resume.sizeBytes),
              strings.resume.uploaded(formatDate(resume.uploadedAt)),
            )}
          </small>
        </div>
      </div>
      <div className="row">
        {resume.parsedAt ? (
          <Badge tone="success" icon={mdiCheck} label={t('resume.read')} />
        ) : (
          <Badge tone="warning" label={t('resume.notRead')} />
        )}
        <DownloadButton loadFile={() => loadContent().unwrap()}>
          {strings.download}
        </DownloadButton>
        <IconButton
          icon={mdiTrashCanOutline}
          label={t('resume.remove.action')}
          onClick={() => setIsConfirming(true)}
        />
      </div>
      {isConfirming && (
        <ConfirmDialog
          title={t('resume.remove.title')}
          message={t('resume.remove.message')}
          confirmLabel={t('common.remove')}
          onConfirm={removeResume}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </section>
  );
}

export function ResumePage() {
  const query = useGetResumeQuery();
  return (
    <Page
      title={t('profile.sections.Resume')}
      subtitle={t('resume.introduction')}
    >
      <QueryContent query={query}>
        {({ resume }) => (
          <>
            {resume && <ResumeCard resume={resume} />}
            <ResumeUploader hasResume={!!resume} />
          </>
        )}
      </QueryContent>
    </Page>
  );
}
