import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Chip } from './Chip';

type Props = PropsWithChildren<{
  /** Appends a "+ Add" chip. */
  onAdd?: () => void;
  addAccessibilityLabel?: string;
}>;

export function ChipList({ children, onAdd, addAccessibilityLabel }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {children}
      {onAdd && (
        <Chip
          icon="plus"
          label={t('common.add')}
          accessibilityLabel={addAccessibilityLabel}
          onPress={onAdd}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: 2,
  },
});
