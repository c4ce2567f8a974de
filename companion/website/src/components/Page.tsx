import type { ReactNode } from 'react';
import { joinDetails } from '../../../../src/utils/text';
import { t } from '../strings';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  controls?: ReactNode;
  children: ReactNode;
}

export function Page({ title, subtitle, leading, controls, children }: Props) {
  return (
    <main>
      <title>{joinDetails(title, t('common.appName'))}</title>
      <header className="page-header">
        <div className="container">
          <div className="row page-title">
            {leading}
            <hgroup className="grow">
              <h1>{title}</h1>
              <p>{subtitle}</p>
            </hgroup>
          </div>
          {controls}
        </div>
      </header>
      <div className="container page-content">{children}</div>
    </main>
  );
}
