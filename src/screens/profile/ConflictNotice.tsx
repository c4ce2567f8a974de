import { useTranslation } from 'react-i18next';
import type { Profile } from '../../api/generated';
import { useGetProfileQuery } from '../../api/profile';
import { Button, Notice, Row } from '../../components';

interface Props {
  isSaving: boolean;
  onKeepEdits: (latestProfile: Profile) => void;
  onDiscardEdits: () => void;
}

export function ConflictNotice({
  isSaving,
  onKeepEdits,
  onDiscardEdits,
}: Props) {
  const { t } = useTranslation();
  const { data: latestProfile, isFetching } = useGetProfileQuery();
  return (
    <>
      <Notice
        tone="warning"
        icon="devices"
        title={t('profile.conflict.title')}
        message={t('profile.conflict.message')}
      />
      {latestProfile && (
        <Row wrap>
          <Button
            flex
            size="medium"
            variant="outline"
            label={t('profile.conflict.useLatest')}
            disabled={isFetching}
            onPress={onDiscardEdits}
          />
          <Button
            flex
            size="medium"
            label={t('profile.conflict.keepMine')}
            disabled={isFetching}
            loading={isSaving}
            onPress={() => onKeepEdits(latestProfile)}
          />
        </Row>
      )}
    </>
  );
}
