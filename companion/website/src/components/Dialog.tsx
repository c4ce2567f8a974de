import {
  useId,
  useLayoutEffect,
  useRef,
  useState,
  useTransition,
  type PropsWithChildren,
} from 'react';
import { getErrorMessage } from '../../../../src/api/errors';
import { t } from '../strings';
import { Button } from './Button';
import { Notice } from './Notice';

export interface DialogProps {
  title: string;
  onClose: () => void;
}

/** A modal dialog that is open for as long as it is mounted. */
export function Dialog({
  title,
  onClose,
  children,
}: PropsWithChildren<DialogProps>) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    // Closing before the removal returns the focus to the opener.
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      onCancel={event => {
        event.preventDefault();
        onClose();
      }}
      // Browsers ignore `preventDefault` for a repeated Escape.
      onClose={() => dialogRef.current?.showModal()}
    >
      <div className="stack">
        <h2 id={titleId}>{title}</h2>
        {children}
      </div>
    </dialog>
  );
}

interface ConfirmDialogProps extends DialogProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => Promise<void> | void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const [isPending, startTransition] = useTransition();
  const [errorMessage, setErrorMessage] = useState('');

  async function confirmAction() {
    try {
      await onConfirm();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <p className="secondary">{message}</p>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <footer className="actions">
        <Button variant="text" onClick={onClose}>
          {cancelLabel}
        </Button>
        <Button
          variant="danger"
          loading={isPending}
          onClick={() => startTransition(confirmAction)}
        >
          {confirmLabel}
        </Button>
      </footer>
    </Dialog>
  );
}
