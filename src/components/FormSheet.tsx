import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { DiscardSheet } from './ConfirmSheet';
import { Row } from './Layout';
import { Sheet } from './Sheet';

type Props = PropsWithChildren<{
  visible: boolean;
  title: string;
  hasChanges: boolean;
  onSubmit: () => void;
  onClose: () => void;
  onRemove?: () => void;
}>;

/** A sheet that asks before it discards typed input. */
export function FormSheet({
  visible,
  title,
  hasChanges,
  onSubmit,
  onClose,
  onRemove,
  children,
}: Props) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function discardChanges() {
    setIsConfirmingDiscard(false);
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      swipeToClose={!hasChanges}
      onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <Row gap="xl">
          {onRemove && (
            <Button
              variant="dangerText"
              icon="trash-can-outline"
              label={t('common.remove')}
              onPress={onRemove}
            />
          )}
          <Button flex label={t('common.done')} onPress={onSubmit} />
        </Row>
      }
    >
      {children}
      <DiscardSheet
        visible={isConfirmingDiscard}
        onConfirm={discardChanges}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
