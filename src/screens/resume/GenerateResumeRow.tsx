import { useTranslation } from 'react-i18next';
import { useGenerateResumeMutation } from '../../api/resume';
import { ListRow, RowGroup, showErrorToast, showToast } from '../../components';

export function GenerateResumeRow({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();
  const [generateResume, { isLoading }] = useGenerateResumeMutation();
  return (
    <RowGroup>
      <ListRow
        icon="file-document-edit-outline"
        title={t('resume.generate.action')}
        subtitle={t('resume.generate.message')}
        subtitleLines={0}
        disabled={disabled}
        loading={isLoading}
        onPress={() =>
          generateResume()
            .unwrap()
            .then(() => showToast(t('resume.generate.done')), showErrorToast)
        }
      />
    </RowGroup>
  );
}
