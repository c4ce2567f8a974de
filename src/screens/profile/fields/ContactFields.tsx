import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import {
  FormTextField,
  Icon,
  OptionPicker,
  Row,
  Text,
} from '../../../components';
import { COUNTRY_OPTIONS, findCountryCode } from '../../../utils/countries';
import type { ContactValues } from '../../../validation/profile';
import { ESSENTIAL_CONTACT_FIELDS } from '../completeness';

const TEXT_FIELDS: (TextInputProps & { name: keyof ContactValues })[] = [
  { name: 'firstName', autoComplete: 'given-name' },
  { name: 'lastName', autoComplete: 'family-name' },
  { name: 'preferredName', textContentType: 'nickname' },
  {
    name: 'email',
    autoComplete: 'email',
    inputMode: 'email',
    autoCapitalize: 'none',
  },
  { name: 'phone', autoComplete: 'tel', inputMode: 'tel' },
  { name: 'streetAddress', autoComplete: 'street-address' },
  {
    name: 'city',
    autoComplete: 'postal-address-locality',
    textContentType: 'addressCity',
  },
  {
    name: 'region',
    autoComplete: 'postal-address-region',
    textContentType: 'addressState',
  },
  {
    name: 'postalCode',
    autoComplete: 'postal-code',
    autoCapitalize: 'characters',
  },
];

const COUNTRY_NAME_OPTIONS = COUNTRY_OPTIONS.map(option => ({
  ...option,
  value: option.label,
}));

function GapMarker({ name }: { name: keyof ContactValues }) {
  const { t } = useTranslation();
  const value = useWatch<ContactValues>({ name });
  if (value || !ESSENTIAL_CONTACT_FIELDS.includes(name)) {
    return null;
  }
  return (
    <Row gap="xs">
      <Icon name="alert-circle-outline" size={14} color="warning" />
      <Text variant="caption" weight="medium" color="warning">
        {t('profile.contact.gap')}
      </Text>
    </Row>
  );
}

function CountryField() {
  const { t } = useTranslation();
  const { value, onChange } = useController<ContactValues, 'country'>({
    name: 'country',
  }).field;
  // The profile stores the country as text, which may be a spelling that the list lacks.
  const unlistedOptions =
    value && !findCountryCode(value) ? [{ value, label: value }] : [];
  return (
    <OptionPicker
      label={t('profile.contact.country')}
      labelAccessory={<GapMarker name="country" />}
      options={[...unlistedOptions, ...COUNTRY_NAME_OPTIONS]}
      value={value}
      onChange={onChange}
    />
  );
}

export function ContactFields() {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<ContactValues>();
  return (
    <>
      {TEXT_FIELDS.map(({ name, ...inputProps }, index) => {
        const nextField = TEXT_FIELDS.at(index + 1);
        return (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`profile.contact.${name}`)}
            labelAccessory={<GapMarker name={name} />}
            hint={name === 'phone' ? t('profile.contact.phoneHint') : undefined}
            placeholder={
              ESSENTIAL_CONTACT_FIELDS.includes(name)
                ? undefined
                : t('common.optional')
            }
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType={nextField ? 'next' : 'done'}
            onSubmitEditing={() => nextField && setFocus(nextField.name)}
            {...inputProps}
          />
        );
      })}
      <CountryField />
    </>
  );
}
