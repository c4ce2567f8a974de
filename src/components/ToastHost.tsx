import { useLayoutEffect, useRef } from 'react';
import { NotifierRoot } from 'react-native-notifier';
import { useReducedMotion } from 'react-native-reanimated';

type ToastParams = Parameters<NotifierRoot['showNotification']>[0];

// With a duration of 0 the notifier finishes hiding before it starts, and then never hides again.
const INSTANT_ANIMATION_MS = 1;

/** The mounted hosts. The last one is on top. */
const hosts: NotifierRoot[] = [];
let visibleToast: ToastParams | undefined;

export function showInTopHost(toast: ToastParams): void {
  const host = hosts.at(-1);
  visibleToast = host && toast;
  host?.showNotification({
    ...toast,
    onStartHiding() {
      if (visibleToast === toast && host === hosts.at(-1)) {
        visibleToast = undefined;
      }
    },
  });
}

export function hideToast(): void {
  hosts.at(-1)?.hideNotification();
}

function registerHost(host: NotifierRoot): () => void {
  hosts.push(host);
  if (visibleToast) {
    hosts.at(-2)?.clearQueue(true);
    showInTopHost(visibleToast);
  }
  return () => {
    const wasOnTop = host === hosts.at(-1);
    hosts.splice(hosts.indexOf(host), 1);
    // An unmounted notifier would still show a queued toast, and leak its timer.
    host.clearQueue();
    if (visibleToast && wasOnTop) {
      showInTopHost(visibleToast);
    }
  };
}

/**
 * A sheet is a native modal that covers the app's root, so each sheet has a host of its own.
 * A visible toast moves to the top host when a sheet opens or closes.
 */
export function ToastHost() {
  const hostRef = useRef<NotifierRoot>(null);
  const isMotionReduced = useReducedMotion();
  useLayoutEffect(() => registerHost(hostRef.current!), []);
  return (
    <NotifierRoot
      ref={hostRef}
      omitGlobalMethodsHookup
      animationDuration={isMotionReduced ? INSTANT_ANIMATION_MS : undefined}
    />
  );
}
