import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';
import { OptionList, type Option } from './OptionList';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { SearchField } from './TextField';
import { Touchable } from './Touchable';

const MAX_OPTIONS_WITHOUT_SEARCH = 14;
const MAX_VISIBLE_OPTIONS = 40;

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

/** A field that opens its options in a sheet. A long list gets a search field and starts with the selection. */
export function OptionPicker<Value>({
  options,
  value,
  onChange,
  placeholder,
  ...fieldProps
}: Props<Value>) {
  const { t } = useTranslation();
  const styles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');

  const { label, error } = fieldProps;
  const selectedOption = options.find(option => option.value === value);
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const orderedOptions =
    isSearchable && selectedOption
      ? [selectedOption, ...options.filter(option => option !== selectedOption)]
      : options;
  const matches = orderedOptions.filter(option =>
    `${option.label} ${option.aliases ?? ''}`
      .toLowerCase()
      .includes(query.trim().toLowerCase()),
  );

  function openSheet() {
    setQuery('');
    setIsOpen(true);
  }

  function selectValue(selectedValue: Value) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={label}
        aria-valuetext={selectedOption?.label}
        onPress={openSheet}
        style={[styles.box, !!error && styles.invalid]}
      >
        <Row gap="xs">
          <Text
            flex
            numberOfLines={2}
            color={selectedOption ? 'text' : 'secondaryText'}
          >
            {selectedOption?.label ?? placeholder ?? t('common.choose')}
          </Text>
          <Icon name="chevron-down" color="secondaryText" />
        </Row>
      </Touchable>
      <Sheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        fullHeight={isSearchable}
        header={
          isSearchable && (
            <SearchField
              label={t('common.searchOptions')}
              placeholder={t('common.searchOptions')}
              value={query}
              onChangeText={setQuery}
            />
          )
        }
      >
        <OptionList
          accessibilityLabel={label}
          options={matches.slice(0, MAX_VISIBLE_OPTIONS)}
          selectedValues={selectedOption ? [selectedOption.value] : []}
          onSelect={selectValue}
        />
        {(matches.length === 0 || matches.length > MAX_VISIBLE_OPTIONS) && (
          <Text color="secondaryText" align="center">
            {t(
              matches.length === 0 ? 'common.noOptions' : 'common.moreOptions',
            )}
          </Text>
        )}
      </Sheet>
    </Field>
  );
}
