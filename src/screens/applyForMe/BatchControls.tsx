import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  usePauseBatchMutation,
  useResumeBatchMutation,
  useStopBatchMutation,
} from '../../api/batches';
import type { Batch } from '../../api/generated';
import {
  Button,
  ConfirmSheet,
  Row,
  showErrorToast,
  type ButtonProps,
} from '../../components';
import { useIsOffline } from '../../hooks/connection';

interface Props {
  batch: Batch;
  isFreePlan: boolean;
  isAtLimit: boolean;
}

function useMainButton({ batch, isFreePlan, isAtLimit }: Props): ButtonProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pauseBatch, pauseRequest] = usePauseBatchMutation();
  const [resumeBatch, resumeRequest] = useResumeBatchMutation();
  if (batch.state === 'running') {
    return {
      label: t('applyForMe.pause'),
      icon: 'pause',
      variant: 'tinted',
      loading: pauseRequest.isLoading,
      onPress: () => pauseBatch(batch.id).unwrap().catch(showErrorToast),
    };
  }
  if (isFreePlan) {
    return {
      label: t('applyForMe.renew'),
      icon: 'crown',
      onPress: () => navigation.navigate('Paywall'),
    };
  }
  return {
    label: t('applyForMe.resume'),
    icon: 'play',
    disabled: isAtLimit,
    loading: resumeRequest.isLoading,
    onPress: () => resumeBatch(batch.id).unwrap().catch(showErrorToast),
  };
}

export function BatchControls(props: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const mainButton = useMainButton(props);
  const [stopBatch, stopRequest] = useStopBatchMutation();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);

  function confirmStop() {
    setIsConfirmingStop(false);
    stopBatch(props.batch.id).unwrap().catch(showErrorToast);
  }

  return (
    <>
      <Row>
        <Button
          {...mainButton}
          size="medium"
          disabled={isOffline || mainButton.disabled}
          style={styles.button}
        />
        <Button
          size="medium"
          variant="outline"
          label={t('applyForMe.stop')}
          loading={stopRequest.isLoading}
          disabled={isOffline}
          onPress={() => setIsConfirmingStop(true)}
          style={styles.button}
        />
      </Row>
      <ConfirmSheet
        destructive
        visible={isConfirmingStop}
        title={t('applyForMe.stopConfirmation.title')}
        message={t('applyForMe.stopConfirmation.message')}
        confirmLabel={t('applyForMe.stopConfirmation.confirm')}
        onConfirm={confirmStop}
        onCancel={() => setIsConfirmingStop(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
