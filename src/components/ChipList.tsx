import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from './Chip';
import { Row } from './Layout';

type Props = PropsWithChildren<{
  /** Appends a "+ Add" chip. */
  onAdd?: () => void;
  addAccessibilityLabel?: string;
}>;

export function ChipList({ children, onAdd, addAccessibilityLabel }: Props) {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.list}>
      {children}
      {onAdd && (
        <Chip
          icon="plus"
          label={t('common.add')}
          accessibilityLabel={addAccessibilityLabel}
          onPress={onAdd}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ list: { rowGap: 2 } });
