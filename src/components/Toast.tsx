import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage, requiresPremium } from '../api/errors';
import { createThemedStyles } from '../context/ThemeContext';
import { radius, shadows, spacing } from '../theme';
import { IconTile } from './Avatar';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { hideToast, showInTopHost } from './ToastHost';

const DURATION_MS = 3000;
const EXTENDED_DURATION_MS = 6000;

const ICONS = {
  success: 'check',
  primary: 'information-outline',
  warning: 'alert-circle-outline',
  error: 'alert-circle-outline',
} as const;

interface ToastOptions {
  tone?: keyof typeof ICONS;
  action?: { label: string; onPress: () => void };
}

function Toast({
  title,
  tone = 'success',
  action,
}: ToastOptions & { title?: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Row
      role="alert"
      gap="md"
      style={[styles.toast, { marginTop: insets.top + spacing.xs }]}
    >
      <IconTile icon={ICONS[tone]} tone={tone} size={32} />
      <Text weight="medium" flex>
        {title}
      </Text>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

export function showToast(message: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  showInTopHost({
    title: message,
    Component: Toast,
    componentProps: options,
    // A toast without an action must not block the header's buttons beneath it.
    containerStyle: { pointerEvents: options.action ? 'auto' : 'none' },
    duration:
      options.action || options.tone === 'error'
        ? EXTENDED_DURATION_MS
        : DURATION_MS,
  });
}

export function showErrorToast(error: unknown): void {
  const hasOpenedPaywall = requiresPremium(error);
  if (!hasOpenedPaywall) {
    showToast(getErrorMessage(error), { tone: 'error' });
  }
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    minHeight: 56,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
}));
