import type { PropsWithChildren, ReactNode } from 'react';
import { createThemedStyles } from '../context/ThemeContext';
import { fonts, radius, spacing, typography } from '../theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  labelAccessory?: ReactNode;
  hint?: string;
  error?: string;
}

/** The label above an input, and the error or hint below it. */
export function Field({
  label,
  hideLabel,
  labelAccessory,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) {
  const styles = useInputStyles();
  return (
    <Column style={styles.field}>
      {!hideLabel && (
        <Row>
          <Text variant="label" flex>
            {label}
          </Text>
          {labelAccessory}
        </Row>
      )}
      {children}
      {!!error && (
        <Row gap="xs">
          <Icon name="alert-circle-outline" size={15} color="error" />
          <Text
            role="alert"
            aria-live="polite"
            variant="caption"
            color="error"
            flex
          >
            {error}
          </Text>
        </Row>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export const useInputStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  box: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.link },
  ai: { borderColor: colors.ai },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    includeFontPadding: false,
    color: colors.text,
  },
  multiline: {
    minHeight: 132,
    maxHeight: 260,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  trailing: { marginRight: -spacing.sm },
  counter: { paddingBottom: spacing.sm },
}));
