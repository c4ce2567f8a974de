import { useEffect, useRef, useState } from 'react';
import { getFillSessionClient } from '../../api/fillSessions';
import { FillSessionDriver } from '../../fillSession/driver';
import { INITIAL_STATE } from '../../fillSession/sessionStore';
import { useResync } from '../../hooks/connection';
import { useAppDispatch } from '../../redux/hooks';
import { WebViewBridge } from '../../services/webView/bridge';
import type { WebViewHandle } from '../../services/webView/types';
import { useHeartbeat } from './useHeartbeat';

/** Holds a fill session for `jobId` while the calling screen is mounted. */
export function useFillSession(jobId: string) {
  const dispatch = useAppDispatch();
  const webViewRef = useRef<WebViewHandle>(null);
  const [state, setState] = useState(INITIAL_STATE);
  const [driver] = useState(
    () =>
      new FillSessionDriver({
        ...dispatch(getFillSessionClient()),
        onStateChange: setState,
      }),
  );
  const [bridge] = useState(
    () => new WebViewBridge(driver, () => webViewRef.current),
  );

  useEffect(() => {
    driver.openSession(jobId);
    return () => {
      bridge.disconnectDocument();
      driver.closeSession();
    };
  }, [bridge, driver, jobId]);

  useHeartbeat(() => driver.renewLease());

  function retryFailure() {
    if (state.status === 'failed') {
      driver.openSession(jobId);
    } else if (state.errorMessage) {
      driver.refreshPage();
    }
  }
  useResync(retryFailure);

  return { state, driver, bridge, webViewRef, retryFailure };
}
