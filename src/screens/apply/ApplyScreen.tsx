import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  FailureState,
  FooterBar,
  Screen,
} from '../../components';
import { useServices } from '../../context/ServicesContext';
import { parseHost } from '../../fillSession/origins';
import { useIsOffline } from '../../hooks/connection';
import type { ScreenProps } from '../../navigation/types';
import type { WebViewLocation } from '../../services/webView/types';
import { spacing } from '../../theme';
import { ApplyHeader } from './ApplyHeader';
import { EditAnswerSheet } from './EditAnswerSheet';
import { PendingPressGuard } from './PendingPressGuard';
import { SessionBar } from './SessionBar';
import { Cover, FormSkeleton, SessionCover } from './SessionCover';
import { SubmittedSummary } from './SubmittedSummary';
import { useFillSession } from './useFillSession';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

function ApplySession({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { webView } = useServices();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { state, driver, bridge, webViewRef, retryFailure } =
    useFillSession(jobId);
  const [pageLocation, setPageLocation] = useState<WebViewLocation>();
  const [hasLoadError, setHasLoadError] = useState(false);
  const [showsSummary, setShowsSummary] = useState(true);
  const [editor, setEditor] = useState<{ fieldId?: string } | null>(null);

  const application = state.session?.application;
  const isActive = state.status === 'active';
  const isSubmitted = state.status === 'submitted';
  const hasPage =
    isActive || (isSubmitted && state.confirmationMessage !== null);
  const hasPendingPress = isActive && state.lastPress?.isPending === true;
  const location =
    pageLocation ??
    (application
      ? { url: application.job.applyUrl, isLoading: true, canGoBack: false }
      : null);
  const canGoBack = isActive && location?.canGoBack === true;

  function reloadPage() {
    setHasLoadError(false);
    webViewRef.current?.reloadPage();
  }

  function renderCoverContent() {
    if (isSubmitted && application) {
      return (
        showsSummary && (
          <SubmittedSummary
            application={application}
            confirmationMessage={state.confirmationMessage}
            onShowPage={() => setShowsSummary(false)}
          />
        )
      );
    }
    if (!isActive) {
      return (
        <SessionCover state={state} driver={driver} onRetry={retryFailure} />
      );
    }
    // A connected document is always shown, even one that loads after a failure.
    if (state.pageOrigin) {
      return null;
    }
    if (hasLoadError) {
      const message = t('apply.loadError.message', {
        host: parseHost(location?.url ?? ''),
      });
      return (
        <FailureState
          title={t('apply.loadError.title')}
          message={message}
          onRetry={reloadPage}
        />
      );
    }
    return location?.isLoading && <FormSkeleton />;
  }

  function renderBarContent() {
    if (isSubmitted && !showsSummary) {
      return <Button label={t('common.done')} onPress={navigation.goBack} />;
    }
    const isPageAvailable = !hasLoadError || state.pageOrigin !== null;
    return (
      isActive &&
      (isPageAvailable || hasPendingPress) && (
        <SessionBar
          state={state}
          driver={driver}
          onEdit={fieldId => setEditor({ fieldId })}
          onReload={reloadPage}
        />
      )
    );
  }

  const coverContent = renderCoverContent();
  const barContent = renderBarContent();
  return (
    <Screen
      background="card"
      offlineMessage={t(hasPage ? 'apply.offline' : 'common.offline.required')}
      header={
        <ApplyHeader
          title={application?.job.title}
          location={location}
          onPreviousPage={
            canGoBack ? () => webViewRef.current?.goBack() : undefined
          }
          onReload={isActive ? reloadPage : undefined}
        />
      }
      footer={
        barContent && !isKeyboardVisible && <FooterBar>{barContent}</FooterBar>
      }
    >
      {hasPage && application && (
        <Column
          flex
          aria-hidden={!!coverContent}
          style={isOffline && styles.belowBanner}
        >
          <webView.View
            ref={webViewRef}
            url={application.job.applyUrl}
            documentScript={bridge.documentScript}
            opensWindowsExternally={state.fields.length > 0}
            handlesBackButton={canGoBack && isFocused}
            onMessage={(data, frameUrl) => bridge.handleMessage(data, frameUrl)}
            onLocationChange={setPageLocation}
            onHttpError={httpStatus => bridge.handleHttpError(httpStatus)}
            onLoadError={() => {
              bridge.disconnectDocument();
              setHasLoadError(true);
            }}
          />
        </Column>
      )}
      {coverContent && <Cover>{coverContent}</Cover>}
      <EditAnswerSheet
        visible={isActive && editor !== null}
        initialFieldId={editor?.fieldId}
        state={state}
        driver={driver}
        onClose={() => setEditor(null)}
      />
      <PendingPressGuard isPending={hasPendingPress} />
    </Screen>
  );
}

export function ApplyScreen({ route }: ScreenProps<'Apply'>) {
  return <ApplySession key={route.params.jobId} jobId={route.params.jobId} />;
}

const styles = StyleSheet.create({ belowBanner: { marginTop: spacing.md } });
