import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<
  Values extends FieldValues,
> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      submitBehavior={props.returnKeyType === 'next' ? 'submit' : undefined}
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormPasswordField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      icon="lock-outline"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          size={20}
          color="secondaryText"
          accessibilityLabel={t(
            isVisible ? 'common.hidePassword' : 'common.showPassword',
          )}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
