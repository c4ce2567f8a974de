import { createThemedStyles } from '../context/ThemeContext';
import { radius, spacing } from '../theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value = string> {
  value: Value;
  label: string;
  /** Other names that a search for this option should match. */
  aliases?: string;
}

const ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: {
    selected: 'checkbox-marked',
    unselected: 'checkbox-blank-outline',
  },
} as const;

interface Props<Value> {
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  onSelect: (value: Value) => void;
  multiple?: boolean;
  accessibilityLabel: string;
}

export function OptionList<Value>({
  options,
  selectedValues,
  onSelect,
  multiple,
  accessibilityLabel,
}: Props<Value>) {
  const styles = useStyles();
  const role = multiple ? 'checkbox' : 'radio';
  return (
    <Column
      gap="sm"
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={accessibilityLabel}
    >
      {options.map(({ value, label }) => {
        const isSelected = selectedValues.includes(value);
        return (
          <Touchable
            key={String(value)}
            role={role}
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon
              name={ICONS[role][isSelected ? 'selected' : 'unselected']}
              color={isSelected ? 'link' : 'controlOutline'}
            />
            <Text flex weight={isSelected ? 'medium' : 'regular'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.link, backgroundColor: colors.linkTint },
}));
