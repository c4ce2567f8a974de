import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface DecisionProps {
  visible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

interface Props extends DecisionProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  onConfirm,
  onCancel,
  children,
}: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      onClose={onCancel}
      title={title}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="text"
            onPress={onCancel}
          />
        </>
      }
    >
      <Text color="secondaryText">{message}</Text>
      {children}
    </Sheet>
  );
}

export function DiscardSheet(props: DecisionProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...props}
      destructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
    />
  );
}

/** Asks before the screen is left while `hasChanges` is true. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <DiscardSheet
      visible={blockedAction !== null}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
