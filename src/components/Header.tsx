import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../context/ThemeContext';
import { MIN_TOUCH_TARGET, radius, spacing } from '../theme';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';

type HeaderPanelProps = PropsWithChildren<{ style?: StyleProp<ViewStyle> }>;

/** The blue panel that extends under the status bar. */
export function HeaderPanel({ style, children }: HeaderPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Column
      gap="md"
      style={[styles.panel, { paddingTop: insets.top + spacing.xs }, style]}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      {children}
    </Column>
  );
}

export function TabTitle({ title }: { title: string }) {
  const styles = useStyles();
  return (
    <Text
      role="heading"
      variant="title"
      color="onPrimary"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.tabTitle}
    >
      {title}
    </Text>
  );
}

export function TabHeader({
  title,
  trailing,
  style,
  children,
}: HeaderPanelProps & { title: string; trailing?: ReactNode }) {
  const styles = useStyles();
  return (
    <HeaderPanel style={style}>
      <Row wrap style={styles.tabTitleBar}>
        <TabTitle title={title} />
        {trailing}
      </Row>
      {children}
    </HeaderPanel>
  );
}

type StackHeaderProps = PropsWithChildren<{
  title?: string;
  leading?: 'back' | 'close';
  /** Replaces `navigation.goBack`. */
  onBack?: () => void;
  trailing?: ReactNode;
}>;

export function StackHeader({
  title,
  leading = 'back',
  onBack,
  trailing,
  children,
}: StackHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <Row
      gap="xs"
      style={[styles.stackHeader, { paddingTop: insets.top + spacing.xs }]}
    >
      <IconButton
        icon={leading === 'back' ? 'arrow-left' : 'close'}
        accessibilityLabel={t(`common.${leading}`)}
        onPress={onBack ?? navigation.goBack}
      />
      <Column flex>
        {!!title && (
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

export function SectionHeader({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}) {
  return (
    <Row>
      <Text role="heading" variant="label" flex>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: colors.header,
  },
  tabTitle: { flexGrow: 1, flexShrink: 1 },
  tabTitleBar: {
    minHeight: MIN_TOUCH_TARGET,
    alignContent: 'center',
    marginBottom: -6,
  },
  stackHeader: { paddingHorizontal: 6, paddingBottom: spacing.xs },
}));
