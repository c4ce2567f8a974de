import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import {
  useContext,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../context/ThemeContext';
import { TAB_BAR_HEIGHT, getTabBarOffset } from '../navigation/tabBarLayout';
import { spacing, type ColorName, type SpacingName } from '../theme';
import { OfflineBanner } from './OfflineBanner';

type ScreenProps = PropsWithChildren<{
  header: ReactNode;
  footer?: ReactNode;
  /** What being offline means on this screen. */
  offlineMessage?: string;
  background?: 'screen' | 'card' | 'header';
}>;

export function Screen({
  header,
  footer,
  offlineMessage,
  background = 'screen',
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.flex, { backgroundColor: colors[background] }]}
    >
      {header}
      {isFocused && <OfflineBanner message={offlineMessage} />}
      <View style={styles.flex}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

/** The padding of scrolling content. In a tab, it keeps the last item clear of the tab bar. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const coveredHeight = isInTab
    ? TAB_BAR_HEIGHT + getTabBarOffset(insets.bottom)
    : insets.bottom;
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: coveredHeight + spacing.lg,
  };
}

/** Returns a `refreshControl` element that spins until `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
  iosSpinnerColor: ColorName = 'link',
) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors[iosSpinnerColor]}
        colors={[colors.link]}
        progressBackgroundColor={colors.card}
      />
    )
  );
}

interface ScrollContentProps extends ScrollViewProps {
  gap?: SpacingName;
  onRefresh?: () => unknown;
}

export function ScrollContent({
  gap = 'md',
  onRefresh,
  contentContainerStyle,
  ...props
}: ScrollContentProps) {
  const styles = useStyles();
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      {...props}
      contentContainerStyle={[
        styles.scrollContent,
        padding,
        { gap: spacing[gap] },
        contentContainerStyle,
      ]}
    />
  );
}

export function FooterBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.md) },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  flex: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
