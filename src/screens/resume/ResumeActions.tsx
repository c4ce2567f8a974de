import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resumeApi, useDeleteResumeMutation } from '../../api/resume';
import {
  ConfirmSheet,
  ListRow,
  RowGroup,
  showErrorToast,
  showToast,
} from '../../components';
import { useSaveDocument } from '../../hooks/useSaveDocument';
import { useAppDispatch } from '../../redux/hooks';

export function ResumeActions({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [deleteResume, { isLoading: isRemoving }] = useDeleteResumeMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const { saveDocument, isSaving } = useSaveDocument(async () => {
    const request = dispatch(
      resumeApi.endpoints.getResumeContent.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    const { contentBase64, ...file } = await request.unwrap();
    return { ...file, content: contentBase64, encoding: 'base64' };
  }, t('resume.copySaved'));

  function removeResume() {
    setIsConfirming(false);
    deleteResume()
      .unwrap()
      .then(() => showToast(t('resume.remove.done')), showErrorToast);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="tray-arrow-down"
          title={t('resume.saveCopy')}
          disabled={disabled}
          loading={isSaving}
          onPress={saveDocument}
        />
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title={t('resume.remove.action')}
          disabled={disabled}
          loading={isRemoving}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('resume.remove.title')}
        message={t('resume.remove.message')}
        confirmLabel={t('common.remove')}
        onConfirm={removeResume}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
