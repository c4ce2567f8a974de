import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Application } from '../../api/generated';
import { Button, Row, type ButtonProps } from '../../components';
import { useIsOffline } from '../../hooks/connection';
import { listActions, type ApplicationAction } from './applicationRules';
import type { ActionHandler } from './useApplicationActions';

interface Props {
  application: Application;
  onAction: ActionHandler;
  size: ButtonProps['size'];
  disabled?: boolean;
}

export function ActionButtons({
  application,
  onAction,
  size,
  disabled,
}: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [runningAction, setRunningAction] = useState<ApplicationAction>();
  const actions = listActions(application);
  if (actions.length === 0) {
    return null;
  }

  async function runAction(action: ApplicationAction) {
    setRunningAction(action);
    await onAction(action, application);
    setRunningAction(undefined);
  }

  return (
    <Row wrap>
      {actions.map(action => {
        const isPrimary = action === actions.at(-1) && action !== 'remove';
        const labelName =
          action === 'markSent' && application.possiblySent
            ? 'confirmSent'
            : action;
        return (
          <Button
            key={action}
            flex
            size={size}
            variant={isPrimary ? 'primary' : 'outline'}
            label={t(`queue.actions.${labelName}`)}
            loading={action === runningAction}
            disabled={disabled || isOffline}
            onPress={() => runAction(action)}
            style={isPrimary && styles.primary}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ primary: { flexGrow: 2 } });
