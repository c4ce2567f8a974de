import { COUNTRY_OPTIONS } from '../../../../../src/utils/countries';
import { SelectField, TextField } from '../../components/Field';
import { t } from '../../strings';

const TEXT_FIELDS = [
  { name: 'firstName', autoComplete: 'given-name' },
  { name: 'lastName', autoComplete: 'family-name' },
  {
    name: 'preferredName',
    autoComplete: 'nickname',
    placeholder: t('common.optional'),
  },
  { name: 'email', autoComplete: 'email', type: 'email' },
  {
    name: 'phone',
    autoComplete: 'tel',
    type: 'tel',
    hint: t('profile.contact.phoneHint'),
  },
  { name: 'streetAddress', autoComplete: 'address-line1' },
  { name: 'city', autoComplete: 'address-level2' },
  { name: 'region', autoComplete: 'address-level1' },
  { name: 'postalCode', autoComplete: 'postal-code' },
] as const;

const COUNTRY_NAME_OPTIONS = COUNTRY_OPTIONS.map(({ label }) => ({
  label,
  value: label,
}));

export function ContactFields() {
  return (
    <div className="field-grid">
      {TEXT_FIELDS.map(props => (
        <TextField
          key={props.name}
          label={t(`profile.contact.${props.name}`)}
          {...props}
        />
      ))}
      <SelectField
        name="country"
        label={t('profile.contact.country')}
        options={COUNTRY_NAME_OPTIONS}
      />
    </div>
  );
}
