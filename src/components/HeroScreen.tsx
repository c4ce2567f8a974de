import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import { MIN_TOUCH_TARGET, radius, spacing } from '../theme';
import { HeaderPanel } from './Header';
import { Row } from './Layout';
import { Screen, useContentPadding, useRefreshControl } from './Screen';

const OVERLAP_HEIGHT = 36;

type Props = PropsWithChildren<{
  /** Stays at the top. */
  titleBar: ReactNode;
  hero: ReactNode;
  /** Raises the first card over the lower edge of the hero. */
  overlapsHero?: boolean;
  footer?: ReactNode;
  offlineMessage?: string;
  onRefresh?: () => unknown;
}>;

/** A screen whose tall blue header scrolls with the content, which leaves room on small phones. */
export function HeroScreen({
  titleBar,
  hero,
  overlapsHero,
  onRefresh,
  children,
  ...screenProps
}: Props) {
  const styles = useStyles();
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh, 'onPrimary');
  const overlapHeight = overlapsHero ? OVERLAP_HEIGHT : 0;
  return (
    <Screen
      {...screenProps}
      background="header"
      header={
        <HeaderPanel style={styles.titlePanel}>
          <Row style={styles.titleBar}>{titleBar}</Row>
        </HeaderPanel>
      }
    >
      <View style={styles.bottomOverscroll} />
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={styles.scrollContent}
      >
        <View
          style={[styles.hero, { paddingBottom: spacing.lg + overlapHeight }]}
        >
          {hero}
        </View>
        <View
          style={[styles.body, padding, overlapsHero && styles.overlappingBody]}
        >
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  titlePanel: { paddingBottom: 0, paddingRight: 6 },
  titleBar: { minHeight: MIN_TOUCH_TARGET },
  bottomOverscroll: {
    position: 'absolute',
    top: '50%',
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.screen,
  },
  scrollContent: { flexGrow: 1, backgroundColor: colors.screen },
  hero: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: 6,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: colors.header,
  },
  body: { flexGrow: 1, gap: spacing.md },
  overlappingBody: { marginTop: -OVERLAP_HEIGHT, paddingTop: 0 },
}));
