import { useTranslation } from 'react-i18next';
import type { Resume } from '../../api/generated';
import {
  Badge,
  Card,
  Column,
  EmptyState,
  IconTile,
  Notice,
  ProgressBar,
  Row,
  Spinner,
  Text,
} from '../../components';
import { formatDate } from '../../utils/dates';
import { formatFileSize, joinDetails } from '../../utils/text';
import { PDF_MIME_TYPE } from '../../validation/resume';
import type { UploadState } from './useResumeUpload';

function FileDescription({
  fileName,
  details,
}: {
  fileName: string;
  details: string;
}) {
  return (
    <Column flex>
      <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
        {fileName}
      </Text>
      <Text variant="caption" color="secondaryText">
        {details}
      </Text>
    </Column>
  );
}

export function ResumeCard({ resume }: { resume: Resume }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        {resume.mimeType === PDF_MIME_TYPE ? (
          <IconTile icon="file-pdf-box" tone="error" />
        ) : (
          <IconTile icon="file-word-box" />
        )}
        <FileDescription
          fileName={resume.fileName}
          details={joinDetails(
            formatFileSize(resume.sizeBytes),
            formatDate(resume.uploadedAt),
          )}
        />
        {resume.parsedAt ? (
          <Badge tone="success" icon="check" label={t('resume.read')} />
        ) : (
          <Badge tone="warning" label={t('resume.notRead')} />
        )}
      </Row>
    </Card>
  );
}

function UploadCard({
  fileName,
  progress,
}: {
  fileName: string;
  progress: number;
}) {
  const { t } = useTranslation();
  const details =
    progress < 1
      ? t('resume.uploading', { percent: Math.round(progress * 100) })
      : t('resume.reading');
  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon="file-upload-outline" />
        <FileDescription fileName={fileName} details={details} />
        <Spinner />
      </Row>
      <ProgressBar
        progress={progress}
        accessibilityLabel={t('resume.progressLabel')}
      />
    </Card>
  );
}

export function ResumeStatus({
  resume,
  upload,
}: {
  resume: Resume | null;
  upload: UploadState;
}) {
  const { t } = useTranslation();
  if (upload.status === 'uploading') {
    return <UploadCard {...upload} />;
  }
  return (
    <>
      {upload.status === 'failed' && (
        <Notice tone="error" message={upload.message} />
      )}
      {resume ? (
        <ResumeCard resume={resume} />
      ) : (
        <EmptyState
          illustration="resume"
          title={t('resume.emptyTitle')}
          message={t('resume.emptyMessage')}
        />
      )}
      {upload.status === 'unreadable' && resume && (
        <Notice
          tone="warning"
          title={t('resume.parseFailed')}
          message={upload.message}
        />
      )}
    </>
  );
}
