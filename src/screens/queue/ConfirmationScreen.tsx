import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import {
  useGetApplicationQuery,
  useGetConfirmationScreenshotQuery,
} from '../../api/applications';
import type { FileContent } from '../../api/generated';
import {
  Button,
  Card,
  ErrorState,
  FooterBar,
  Notice,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonGroup,
  StackHeader,
} from '../../components';
import { useSaveDocument } from '../../hooks/useSaveDocument';
import type { ScreenProps } from '../../navigation/types';
import { formatDateTime } from '../../utils/dates';

function Screenshot({ file }: { file: FileContent }) {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(1);
  const uri = `data:${file.mimeType};base64,${file.contentBase64}`;
  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }, [uri]);
  return (
    <Card style={styles.frame}>
      <Image
        accessible
        aria-label={t('queue.confirmation.image')}
        source={{ uri }}
        resizeMode="contain"
        style={[styles.image, { aspectRatio }]}
      />
    </Card>
  );
}

function SaveFooter({ file }: { file: FileContent }) {
  const { t } = useTranslation();
  const { saveDocument, isSaving } = useSaveDocument(
    async () => ({
      fileName: file.fileName,
      mimeType: file.mimeType,
      content: file.contentBase64,
      encoding: 'base64',
    }),
    t('queue.confirmation.saved'),
  );
  return (
    <FooterBar>
      <Button
        variant="tinted"
        icon="tray-arrow-down"
        label={t('queue.confirmation.save')}
        loading={isSaving}
        onPress={saveDocument}
      />
    </FooterBar>
  );
}

export function ConfirmationScreen({ route }: ScreenProps<'Confirmation'>) {
  const { t } = useTranslation();
  const { applicationId } = route.params;
  const { data: application } = useGetApplicationQuery(applicationId);
  const query = useGetConfirmationScreenshotQuery(applicationId);
  const { data: file, error, refetch } = query;
  return (
    <Screen
      header={<StackHeader title={t('queue.confirmation.title')} />}
      footer={file && <SaveFooter file={file} />}
    >
      <ScrollContent>
        {!!application?.submittedAt && (
          <Notice
            tone="success"
            title={t('queue.confirmation.shownBy', {
              company: application.job.company,
            })}
            message={formatDateTime(application.submittedAt)}
          />
        )}
        {file && <Screenshot file={file} />}
        {!file && error && <ErrorState error={error} onRetry={refetch} />}
        {!file && !error && (
          <SkeletonGroup>
            <Skeleton height={380} />
          </SkeletonGroup>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0, overflow: 'hidden' },
  image: { width: '100%' },
});
