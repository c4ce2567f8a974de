import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '../../api/generated';
import { Column, Icon, Row, Text } from '../../components';
import { createThemedStyles } from '../../context/ThemeContext';
import { radius } from '../../theme';
import { formatRelativeTime } from '../../utils/dates';
import { getInitials, joinDetails } from '../../utils/text';

const CLOCK_INTERVAL_MS = 30_000;

function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

export function ProfileIdentity({
  profile,
  syncedAt,
}: {
  profile: Profile;
  syncedAt: number | undefined;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useCurrentTime();
  const name = `${profile.firstName} ${profile.lastName}`.trim();
  const latestRole =
    profile.workItems.find(workItem => workItem.current) ??
    profile.workItems.at(0);
  const headline = joinDetails(latestRole?.title, profile.city);
  return (
    <Row gap="md">
      <Column aria-hidden align="center" justify="center" style={styles.avatar}>
        {name ? (
          <Text variant="title" color="header" allowFontScaling={false}>
            {getInitials(
              `${profile.firstName.split(' ')[0]} ${profile.lastName}`,
            )}
          </Text>
        ) : (
          <Icon name="account" size={32} color="header" />
        )}
      </Column>
      <Column flex>
        <Text variant="heading" color="onPrimary" numberOfLines={2}>
          {name || t('profile.unnamed')}
        </Text>
        {!!headline && (
          <Text color="onPrimary" numberOfLines={2}>
            {headline}
          </Text>
        )}
        {!!syncedAt && (
          <Row gap="xs">
            <Icon name="cloud-check-outline" size={14} color="onPrimary" />
            <Text variant="caption" color="onPrimary" flex>
              {t('profile.synced', { time: formatRelativeTime(syncedAt, now) })}
            </Text>
          </Row>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  avatar: {
    width: 64,
    height: 64,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
  },
}));
