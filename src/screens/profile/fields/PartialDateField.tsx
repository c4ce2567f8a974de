import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  Field,
  OptionPicker,
  Row,
  TextField,
} from '../../../components';
import { MONTH_OPTIONS } from '../../../utils/dates';
import { removeNonDigits } from '../../../utils/text';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** Edits a `YYYY-MM`, `YYYY` or null value. The month is optional and is never filled in for the user. */
export function PartialDateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: Props<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [year = '', month = '']: string[] = field.value?.split('-') ?? [];

  function changeDate(newYear: string, newMonth: string) {
    field.onChange(newMonth ? `${newYear}-${newMonth}` : newYear || null);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row>
        <Column style={styles.month}>
          <OptionPicker
            hideLabel
            label={t('profile.dates.monthOf', { label })}
            placeholder={t('profile.dates.month')}
            options={
              month
                ? [
                    { value: '', label: t('profile.dates.noMonth') },
                    ...MONTH_OPTIONS,
                  ]
                : MONTH_OPTIONS
            }
            value={month}
            onChange={newMonth => changeDate(year, newMonth)}
          />
        </Column>
        <Column flex>
          <TextField
            ref={field.ref}
            hideLabel
            label={t('profile.dates.yearOf', { label })}
            placeholder={t('profile.dates.year')}
            inputMode="numeric"
            returnKeyType="done"
            maxLength={4}
            value={year}
            onChangeText={text => changeDate(removeNonDigits(text), month)}
          />
        </Column>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ month: { flex: 1.5 } });
