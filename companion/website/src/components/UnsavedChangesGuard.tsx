import { useEffect } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { t } from '../strings';
import { ConfirmDialog } from './Dialog';

// The router supports one blocker, and a page and its dialog can both have changes.
let dirtyFormCount = 0;

export function useUnsavedChanges(isDirty: boolean) {
  useEffect(() => {
    if (!isDirty) {
      return;
    }
    dirtyFormCount += 1;
    return () => {
      dirtyFormCount -= 1;
    };
  }, [isDirty]);
}

function confirmUnload(event: BeforeUnloadEvent) {
  if (dirtyFormCount > 0) {
    event.preventDefault();
  }
}

export function UnsavedChangesGuard() {
  useBeforeUnload(confirmUnload);
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      dirtyFormCount > 0 && currentLocation.pathname !== nextLocation.pathname,
  );
  return (
    blocker.state === 'blocked' && (
      <ConfirmDialog
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={blocker.proceed}
        onClose={blocker.reset}
      />
    )
  );
}
