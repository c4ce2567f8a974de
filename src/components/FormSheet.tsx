import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Row } from './Layout';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

interface DiscardPromptProps {
  onConfirm: () => void;
  onCancel: () => void;
}

/** Replaces a sheet's footer. iOS cannot reliably dismiss two stacked sheets at once. */
export function DiscardPrompt({ onConfirm, onCancel }: DiscardPromptProps) {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="warning" title={t('common.discard.title')} />
      <Row>
        <Button
          flex
          variant="outline"
          label={t('common.discard.cancel')}
          onPress={onCancel}
        />
        <Button
          flex
          variant="danger"
          label={t('common.discard.confirm')}
          onPress={onConfirm}
        />
      </Row>
    </>
  );
}

type Props = PropsWithChildren<{
  visible: boolean;
  title: string;
  hasChanges: boolean;
  isSubmitting?: boolean;
  onSubmit: () => void;
  onClose: () => void;
  onRemove?: () => void;
}>;

/** A sheet that asks before it discards typed input. */
export function FormSheet({
  visible,
  title,
  hasChanges,
  isSubmitting,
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
        isConfirmingDiscard ? (
          <DiscardPrompt
            onConfirm={discardChanges}
            onCancel={() => setIsConfirmingDiscard(false)}
          />
        ) : (
          <Row gap="xl">
            {onRemove && (
              <Button
                variant="dangerText"
                icon="trash-can-outline"
                label={t('common.remove')}
                onPress={onRemove}
              />
            )}
            <Button
              flex
              label={t('common.done')}
              loading={isSubmitting}
              onPress={onSubmit}
            />
          </Row>
        )
      }
    >
      {children}
    </Sheet>
  );
}
