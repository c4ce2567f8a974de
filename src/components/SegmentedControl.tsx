import { View } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import { MIN_TOUCH_TARGET, radius, spacing } from '../theme';
import type { Option } from './OptionList';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  /** `header` renders tabs for the blue header; `field` renders radio buttons. */
  variant?: 'field' | 'header';
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  accessibilityLabel,
  variant = 'field',
}: Props<Value>) {
  const styles = useStyles();
  const isHeader = variant === 'header';
  const isCompact = options.length > 2;
  const maxFontScale = isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE;
  const unselectedColor = isHeader ? 'onPrimary' : 'secondaryText';
  return (
    <View
      role={isHeader ? 'tablist' : 'radiogroup'}
      aria-label={accessibilityLabel}
      style={[styles.track, styles[variant]]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={isHeader ? 'tab' : 'radio'}
            aria-label={option.label}
            {...(isHeader
              ? { 'aria-selected': isSelected }
              : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isCompact && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'onSelectedSegment' : unselectedColor}
                align="center"
                maxFontSizeMultiplier={maxFontScale}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { flexDirection: 'row', borderRadius: radius.pill },
  field: { backgroundColor: colors.inset },
  header: { backgroundColor: colors.headerInset },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '25%',
    minHeight: MIN_TOUCH_TARGET,
    padding: spacing.xs,
  },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.selectedSegment },
}));
