import { useTranslation } from 'react-i18next';
import { accountApi } from '../../api/account';
import { ListRow } from '../../components';
import { useSaveDocument } from '../../hooks/useSaveDocument';
import { useAppDispatch } from '../../redux/hooks';

export function ExportRow({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  const { saveDocument, isSaving } = useSaveDocument(async () => {
    const request = dispatch(
      accountApi.endpoints.exportAccount.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    return {
      fileName: t('settings.export.fileName'),
      mimeType: 'application/json',
      content: JSON.stringify(await request.unwrap(), null, 2),
      encoding: 'utf8',
    };
  }, t('settings.export.done'));

  return (
    <ListRow
      icon="tray-arrow-down"
      title={t('settings.export.action')}
      subtitle={t('settings.export.description')}
      disabled={disabled}
      loading={isSaving}
      onPress={saveDocument}
    />
  );
}
