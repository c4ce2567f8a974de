import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { IconButton } from './Button';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { MAX_FONT_SCALE, Text } from './Text';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  tone?: 'ai';
  /** Shows the length of `value` against `maxLength`. */
  showCounter?: boolean;
}

export function TextField({
  label,
  hideLabel,
  labelAccessory,
  hint,
  error,
  icon,
  trailing,
  tone,
  showCounter,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useInputStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { value = '', maxLength, multiline } = inputProps;
  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      labelAccessory={labelAccessory}
      hint={hint}
      error={error}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          tone && styles[tone],
          !!error && styles.invalid,
        ]}
      >
        <Row>
          {icon && <Icon name={icon} color="secondaryText" />}
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.secondaryText}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            {...inputProps}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, multiline && styles.multiline, style]}
          />
          {!!trailing && (
            <Row gap="none" style={styles.trailing}>
              {trailing}
            </Row>
          )}
        </Row>
        {showCounter && (
          <Text
            variant="caption"
            color="secondaryText"
            align="right"
            style={styles.counter}
          >
            {maxLength
              ? `${value.length} / ${maxLength}`
              : t('common.characterCount', { count: value.length })}
          </Text>
        )}
      </View>
    </Field>
  );
}

export function SearchField({
  trailing,
  onClear,
  ...props
}: TextFieldProps & { onClear?: () => void }) {
  const { t } = useTranslation();
  const clearText = onClear ?? (() => props.onChangeText?.(''));
  return (
    <TextField
      hideLabel
      icon="magnify"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      trailing={
        <>
          {!!props.value && (
            <IconButton
              icon="close-circle"
              size={18}
              color="secondaryText"
              accessibilityLabel={t('common.clear')}
              onPress={clearText}
            />
          )}
          {trailing}
        </>
      }
    />
  );
}
