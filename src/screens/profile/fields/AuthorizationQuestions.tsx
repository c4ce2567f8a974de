import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, SegmentedControl } from '../../../components';
import type { WorkAuthorizationValues } from '../../../validation/profile';

interface Props {
  control: Control<WorkAuthorizationValues>;
  onAnswer?: () => void;
}

function YesNoField({
  control,
  onAnswer,
  name,
  label,
}: Props & { name: 'authorized' | 'needsSponsorship'; label: string }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const options = [
    { value: true, label: t('common.yes') },
    { value: false, label: t('common.no') },
  ];

  function changeAnswer(answer: boolean) {
    field.onChange(answer);
    onAnswer?.();
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <SegmentedControl
        accessibilityLabel={label}
        options={options}
        value={field.value}
        onChange={changeAnswer}
      />
    </Field>
  );
}

/** Both answers are legal statements, so neither has a default. */
export function AuthorizationQuestions(props: Props) {
  const { t } = useTranslation();
  return (
    <>
      <YesNoField
        {...props}
        name="authorized"
        label={t('profile.authorization.authorizedQuestion')}
      />
      <YesNoField
        {...props}
        name="needsSponsorship"
        label={t('profile.authorization.sponsorshipQuestion')}
      />
    </>
  );
}
