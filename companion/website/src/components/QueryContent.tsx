import { mdiCloudAlertOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../../../src/api/errors';
import type { Tone } from '../../../../src/theme';
import { t } from '../strings';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Notice } from './Notice';

interface EmptyStateProps {
  icon: string;
  tone?: Tone;
  title: string;
  message?: string;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <div className="card empty-state">
      <div className="illustration">
        <IconTile icon={icon} tone={tone} />
        <span className="placeholder-lines" />
      </div>
      <h2>{title}</h2>
      {message && <p className="secondary">{message}</p>}
      {children}
    </div>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}) {
  return (
    <EmptyState
      icon={mdiCloudAlertOutline}
      tone="error"
      title={t('common.errors.title')}
      message={getErrorMessage(error)}
    >
      <Button onClick={onRetry}>{t('common.retry')}</Button>
    </EmptyState>
  );
}

function Skeleton() {
  return (
    <div
      className="stack skeleton"
      role="progressbar"
      aria-label={t('common.loading')}
    >
      {[0, 1, 2].map(index => (
        <div key={index} className="card row">
          <span className="tile" data-tone="neutral" />
          <span className="placeholder-lines" />
        </div>
      ))}
    </div>
  );
}

interface Props<Data> {
  query: {
    data?: Data;
    error?: unknown;
    isFetching: boolean;
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** Loaded data stays visible when a later refetch fails. */
export function QueryContent<Data>({ query, children }: Props<Data>) {
  const { data, error, isFetching, refetch } = query;
  if (data === undefined) {
    return error && !isFetching ? (
      <ErrorState error={error} onRetry={() => refetch()} />
    ) : (
      <Skeleton />
    );
  }
  return (
    <>
      {!!error && (
        <Notice
          tone="warning"
          title={t('common.offline.message')}
          message={getErrorMessage(error)}
        >
          <Button variant="text" loading={isFetching} onClick={() => refetch()}>
            {t('common.retry')}
          </Button>
        </Notice>
      )}
      {children(data)}
    </>
  );
}
