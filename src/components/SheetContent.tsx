import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../context/ThemeContext';
import { spacing } from '../theme';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

const SIDE_PADDING = 20;

export type SheetContentProps = PropsWithChildren<{
  /** Called for the close button, the backdrop, a swipe down and Android's back button. */
  onClose: () => void;
  title?: string;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  fullHeight?: boolean;
}>;

export function SheetContent({
  title,
  onClose,
  header,
  footer,
  fullHeight,
  maxHeight,
  children,
}: SheetContentProps & { maxHeight: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - viewportHeight > spacing.md;
  return (
    <View
      style={[
        { maxHeight, paddingBottom: insets.bottom },
        fullHeight && { height: maxHeight },
      ]}
    >
      {!!title && (
        <Row style={styles.title}>
          <Text role="heading" variant="heading" flex>
            {title}
          </Text>
          <IconButton
            icon="close"
            size={22}
            color="secondaryText"
            accessibilityLabel={t('common.close')}
            onPress={onClose}
          />
        </Row>
      )}
      {!!header && <View style={styles.header}>{header}</View>}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {!!footer && (
        <View style={[styles.footer, isOverflowing && styles.dividedFooter]}>
          {footer}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  title: {
    paddingLeft: SIDE_PADDING,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
  },
  header: {
    gap: spacing.sm,
    paddingHorizontal: SIDE_PADDING,
    paddingBottom: spacing.md,
  },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SIDE_PADDING,
    paddingBottom: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SIDE_PADDING,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.card,
  },
  dividedFooter: { borderTopColor: colors.border },
}));
