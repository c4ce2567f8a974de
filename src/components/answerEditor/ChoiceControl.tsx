import { useTranslation } from 'react-i18next';
import { toggleItem } from '../../utils/lists';
import { Chip } from '../Chip';
import { ChipList } from '../ChipList';
import { OptionList } from '../OptionList';
import { OptionPicker } from '../OptionPicker';
import { SegmentedControl } from '../SegmentedControl';
import { CHECKED, UNCHECKED, listValues } from './answerValues';
import type { AnswerField, AnswerValue } from './types';

const MAX_INLINE_OPTION_COUNT = 8;
const MAX_SEGMENT_LABEL_LENGTH = 5;

interface Props {
  field: AnswerField;
  value: AnswerValue;
  onChange: (value: AnswerValue) => void;
}

export function CheckboxControl({ field, value, onChange }: Props) {
  const { t } = useTranslation();
  const label = t(
    field.fieldKind === 'consent' ? 'queue.editor.agree' : 'common.yes',
  );
  return (
    <OptionList
      multiple
      accessibilityLabel={field.label}
      options={[{ value: CHECKED, label }]}
      selectedValues={listValues(value)}
      onSelect={() => onChange(value === CHECKED ? UNCHECKED : CHECKED)}
    />
  );
}

export function ChoiceControl({ field, value, onChange }: Props) {
  const { label, multiple } = field;
  const options = [...new Set(field.options)].map(option => ({
    value: option,
    label: option,
  }));
  const selectedValues = listValues(value);
  const isYesOrNo =
    !multiple &&
    options.length === 2 &&
    options.every(option => option.label.length <= MAX_SEGMENT_LABEL_LENGTH);

  function selectOption(option: string) {
    onChange(multiple ? toggleItem(selectedValues, option) : option);
  }

  if (isYesOrNo) {
    return (
      <SegmentedControl
        accessibilityLabel={label}
        options={options}
        value={selectedValues[0]}
        onChange={selectOption}
      />
    );
  }
  if (options.length <= MAX_INLINE_OPTION_COUNT) {
    return (
      <OptionList
        multiple={multiple}
        accessibilityLabel={label}
        options={options}
        selectedValues={selectedValues}
        onSelect={selectOption}
      />
    );
  }
  return (
    <>
      <OptionPicker
        hideLabel
        label={label}
        options={options}
        value={multiple ? null : selectedValues[0]}
        onChange={selectOption}
      />
      {multiple && (
        <ChipList>
          {selectedValues.map(option => (
            <Chip
              key={option}
              label={option}
              onRemove={() => selectOption(option)}
            />
          ))}
        </ChipList>
      )}
    </>
  );
}
