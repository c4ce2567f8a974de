import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { Notice, type NoticeProps } from './Notice';

const TOAST_DURATION_MS = 5000;

const ToastContext = createContext<(toast: NoticeProps) => void>(() => {});

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<NoticeProps | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <div className="toast" role="status">
        {toast && <Notice {...toast} />}
      </div>
    </ToastContext>
  );
}

export function useToast() {
  const setToast = use(ToastContext);
  return (message: string, tone: NoticeProps['tone'] = 'success') =>
    setToast({ message, tone });
}
