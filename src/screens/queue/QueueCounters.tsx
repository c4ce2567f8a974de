import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ApplicationGroup } from '../../api/applications';
import type { ApplicationCounts } from '../../api/generated';
import {
  Card,
  MAX_COMPACT_FONT_SCALE,
  Text,
  Touchable,
} from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_TARGET, radius, spacing, tones } from '../../theme';
import { APPLICATION_GROUPS } from '../../utils/applicationOrder';

const THOUSAND = 1000;

const COUNTERS = {
  filling: { countName: 'filling', tone: 'primary' },
  ready: { countName: 'ready', tone: 'ai' },
  needs_input: { countName: 'needsInput', tone: 'warning' },
  submitted: { countName: 'submitted', tone: 'success' },
  failed: { countName: 'failed', tone: 'error' },
} as const;

function abbreviateCount(count: number): string {
  return count < THOUSAND ? `${count}` : `${Math.floor(count / THOUSAND)}k+`;
}

interface Props {
  /** Undefined while they load. */
  counts: ApplicationCounts | undefined;
  selectedGroup: ApplicationGroup | undefined;
  onSelect: (group: ApplicationGroup | undefined) => void;
}

function Counter({
  group,
  counts,
  selectedGroup,
  onSelect,
}: Props & { group: ApplicationGroup }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { countName, tone } = COUNTERS[group];
  const count = counts?.[countName] ?? 0;
  const isSelected = group === selectedGroup;
  const { foreground, background } =
    tones[count > 0 || isSelected ? tone : 'neutral'];
  const label = t(`queue.groups.${group}`);
  return (
    <Touchable
      role="checkbox"
      aria-label={t('queue.counter', { label, total: count })}
      aria-checked={isSelected}
      onPress={() => onSelect(isSelected ? undefined : group)}
      style={[styles.counter, label.includes(' ') && styles.wrappingCounter]}
    >
      <View
        style={[
          styles.circle,
          { backgroundColor: colors[isSelected ? foreground : background] },
        ]}
      >
        <Text
          variant="subheading"
          weight="bold"
          color={isSelected ? background : foreground}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {counts && abbreviateCount(count)}
        </Text>
      </View>
      <Text
        variant="micro"
        weight={isSelected ? 'medium' : 'regular'}
        color={isSelected ? foreground : 'secondaryText'}
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function QueueCounters(props: Props) {
  return (
    <Card gap="none" style={styles.card}>
      {APPLICATION_GROUPS.map(group => (
        <Counter key={group} group={group} {...props} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  counter: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_TARGET,
    paddingHorizontal: 2,
    alignItems: 'center',
    gap: spacing.xs,
  },
  wrappingCounter: { flexShrink: 1 },
  circle: {
    minWidth: 40,
    height: 40,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
