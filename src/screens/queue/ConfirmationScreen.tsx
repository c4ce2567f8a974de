import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet } from 'react-native';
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
  IconButton,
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

function Screenshot({
  file,
  isZoomed,
}: {
  file: FileContent;
  isZoomed: boolean;
}) {
  const { t } = useTranslation();
  const [size, setSize] = useState({ width: 1, height: 1 });
  const [frameWidth, setFrameWidth] = useState(0);
  const uri = `data:${file.mimeType};base64,${file.contentBase64}`;
  useEffect(() => {
    Image.getSize(uri, (width, height) => setSize({ width, height }));
  }, [uri]);
  const width = isZoomed ? size.width : frameWidth;
  return (
    <Card style={styles.frame}>
      <ScrollView
        horizontal
        onLayout={event => setFrameWidth(event.nativeEvent.layout.width)}
      >
        <Image
          accessible
          aria-label={t('queue.confirmation.image')}
          source={{ uri }}
          style={{ width, height: (width * size.height) / size.width }}
        />
      </ScrollView>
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
  const [isZoomed, setIsZoomed] = useState(false);
  const zoomButton = file && (
    <IconButton
      icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
      accessibilityLabel={t(
        isZoomed ? 'queue.confirmation.zoomOut' : 'queue.confirmation.zoomIn',
      )}
      onPress={() => setIsZoomed(!isZoomed)}
    />
  );
  return (
    <Screen
      header={
        <StackHeader
          title={t('queue.confirmation.title')}
          trailing={zoomButton}
        />
      }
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
        {file && <Screenshot file={file} isZoomed={isZoomed} />}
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
});
