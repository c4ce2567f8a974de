import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Icon,
  MAX_COMPACT_FONT_SCALE,
  Text,
  Touchable,
  type IconName,
} from '../components';
import { createThemedStyles } from '../context/ThemeContext';
import { useQueueBadgeCount } from '../screens/queue/useQueueBadgeCount';
import { MIN_TOUCH_TARGET, radius, shadows, spacing } from '../theme';
import { TAB_BAR_HEIGHT, getTabBarOffset } from './tabBarLayout';
import { TabBarScrim } from './TabBarScrim';
import type { TabParamList } from './types';

type TabName = keyof TabParamList;

const MAX_BADGE_COUNT = 99;

const TAB_ICONS: Record<TabName, { selected: IconName; unselected: IconName }> =
  {
    Jobs: {
      selected: 'briefcase-search',
      unselected: 'briefcase-search-outline',
    },
    Queue: { selected: 'lightning-bolt', unselected: 'lightning-bolt-outline' },
    ApplyForMe: {
      selected: 'rocket-launch',
      unselected: 'rocket-launch-outline',
    },
    Answers: { selected: 'message-text', unselected: 'message-text-outline' },
    Profile: {
      selected: 'account-circle',
      unselected: 'account-circle-outline',
    },
  };

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

function TabButton({ name, isSelected, badgeCount, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'link' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      aria-label={
        badgeCount > 0
          ? t('common.tabWithBadge', { label, count: badgeCount })
          : label
      }
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon
          name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
          size={24}
          color={color}
        />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text
              variant="micro"
              weight="semibold"
              color="card"
              allowFontScaling={false}
            >
              {badgeCount > MAX_BADGE_COUNT
                ? `${MAX_BADGE_COUNT}+`
                : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="micro"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function FloatingTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps) {
  const styles = useStyles();
  const queueBadgeCount = useQueueBadgeCount();

  function selectTab({ key, name }: { key: string; name: string }) {
    const event = navigation.emit({
      type: 'tabPress',
      target: key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  const bottom = getTabBarOffset(insets.bottom);
  return (
    <>
      <TabBarScrim height={TAB_BAR_HEIGHT + bottom} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            badgeCount={route.name === 'Queue' ? queueBadgeCount : 0}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  badge: {
    position: 'absolute',
    top: -6,
    left: 15,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.warning,
  },
}));
