import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import type { FormField } from '../../api/generated';
import { Field } from '../Field';
import { TextField, type TextFieldProps } from '../TextField';
import {
  hasOptions,
  isDateValue,
  isLongText,
  isSingleCheckbox,
} from './answerValues';
import { CheckboxControl, ChoiceControl } from './ChoiceControl';
import { DateControl } from './DateControl';
import type { AnswerField, AnswerValue } from './types';

const URL_INPUT: TextInputProps = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
};

const INPUT_PROPS: Partial<Record<FormField['fieldKind'], TextInputProps>> = {
  first_name: { autoComplete: 'given-name', autoCapitalize: 'words' },
  last_name: { autoComplete: 'family-name', autoCapitalize: 'words' },
  full_name: { autoComplete: 'name', autoCapitalize: 'words' },
  email: { autoComplete: 'email', inputMode: 'email', autoCapitalize: 'none' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
  street_address: { autoComplete: 'street-address', autoCapitalize: 'words' },
  postal_code: { autoComplete: 'postal-code', autoCapitalize: 'characters' },
  linkedin_url: URL_INPUT,
  github_url: URL_INPUT,
  website_url: URL_INPUT,
};

interface Props extends Pick<
  TextFieldProps,
  'error' | 'hideLabel' | 'tone' | 'readOnly'
> {
  field: AnswerField;
  value: AnswerValue;
  onChange: (value: AnswerValue) => void;
}

export function AnswerControl({ field, value, onChange, ...props }: Props) {
  const { t } = useTranslation();
  const { label, fieldKind = 'question', maxLength } = field;
  const fieldProps = { label, error: props.error, hideLabel: props.hideLabel };

  if (hasOptions(field)) {
    return (
      <Field {...fieldProps}>
        <ChoiceControl field={field} value={value} onChange={onChange} />
      </Field>
    );
  }
  if (isSingleCheckbox(field)) {
    return (
      <Field {...fieldProps}>
        <CheckboxControl field={field} value={value} onChange={onChange} />
      </Field>
    );
  }
  if (isDateValue(field, value)) {
    return (
      <Field {...fieldProps}>
        <DateControl value={String(value)} onChange={onChange} />
      </Field>
    );
  }
  const isMultiline = isLongText(field);
  return (
    <TextField
      {...props}
      {...INPUT_PROPS[fieldKind]}
      label={label}
      placeholder={t('queue.editor.placeholder')}
      multiline={isMultiline}
      showCounter={isMultiline}
      returnKeyType={isMultiline ? 'default' : 'done'}
      maxLength={maxLength ?? undefined}
      value={String(value)}
      onChangeText={onChange}
    />
  );
}
