import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetAccountQuery } from '../../api/account';
import {
  Badge,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  SectionHeader,
  SegmentedControl,
  StackHeader,
} from '../../components';
import { useIsOffline } from '../../hooks/connection';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  appearanceChanged,
  type Appearance,
} from '../../redux/slices/preferencesSlice';
import { EmailVerificationOffer } from '../auth/EmailVerificationOffer';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ExportRow } from './ExportRow';
import { SignOutSheet } from './SignOutSheet';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

function AppearanceControl() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(state => state.preferences.appearance);
  return (
    <SegmentedControl
      accessibilityLabel={t('settings.appearance.title')}
      options={APPEARANCES.map(value => ({
        value,
        label: t(`settings.appearance.${value}`),
      }))}
      value={appearance}
      onChange={value => dispatch(appearanceChanged(value))}
    />
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data: account } = useGetAccountQuery();
  const [openSheet, setOpenSheet] = useState<
    'signOut' | 'deleteAccount' | null
  >(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <ScrollContent>
        <SectionHeader title={t('settings.appearance.title')} />
        <AppearanceControl />

        <SectionHeader title={t('settings.account.title')} />
        <EmailVerificationOffer />
        <RowGroup>
          <ListRow
            icon="email-outline"
            title={t('auth.email')}
            subtitle={account?.email}
            subtitleLines={1}
            trailing={
              account?.emailVerified && (
                <Badge
                  tone="success"
                  icon="check"
                  label={t('settings.account.verified')}
                />
              )
            }
          />
          <ListRow
            icon="lock-outline"
            title={t(
              account?.hasPassword
                ? 'settings.account.changePassword'
                : 'settings.account.setPassword',
            )}
            disabled={isOffline}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            icon="logout"
            title={t('settings.signOut.action')}
            onPress={() => setOpenSheet('signOut')}
          />
        </RowGroup>

        <SectionHeader title={t('settings.data.title')} />
        <RowGroup>
          <ListRow
            icon="shield-check-outline"
            title={t('settings.collected.title')}
            onPress={() => navigation.navigate('CollectedData')}
          />
          <ExportRow disabled={isOffline} />
          <ListRow
            icon="trash-can-outline"
            tone="error"
            title={t('settings.deleteAccount.action')}
            subtitle={t('settings.deleteAccount.description')}
            disabled={isOffline}
            onPress={() => setOpenSheet('deleteAccount')}
          />
        </RowGroup>
      </ScrollContent>
      <SignOutSheet visible={openSheet === 'signOut'} onCancel={closeSheet} />
      <DeleteAccountSheet
        visible={openSheet === 'deleteAccount'}
        onCancel={closeSheet}
      />
    </Screen>
  );
}
