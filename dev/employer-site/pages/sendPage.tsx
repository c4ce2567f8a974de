import type { Response } from 'express';
import React, { type ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { FormDefinition } from '../forms/types';
import type { Posting } from '../posting';

const BRAND_COUNT = 6;

export interface PageProps {
  posting: Posting;
  form: FormDefinition;
}

export type PageResponse = Response<unknown, PageProps>;

function getBrandClass(company: string): string {
  const checksum = Buffer.from(company).reduce((sum, byte) => sum + byte, 0);
  return `brand-${checksum % BRAND_COUNT}`;
}

export function renderPage(posting: Posting, content: ReactNode): string {
  const { company, companyName, title, location } = posting;
  const page = (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} at ${companyName}`}</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/_assets/site.css" />
      </head>
      <body className={getBrandClass(company)}>
        <header>
          <span className="logo" aria-hidden>
            {companyName[0]}
          </span>
          <strong>{companyName}</strong>
          <span className="hint">Careers</span>
        </header>
        <main>
          <h1>{title}</h1>
          {location && <p className="hint">{location}</p>}
          {content}
        </main>
        <footer>
          <p className="hint">
            {companyName} is an equal opportunity employer.
          </p>
        </footer>
      </body>
    </html>
  );
  return `<!doctype html>${renderToStaticMarkup(page)}`;
}

export function sendPage(
  response: PageResponse,
  content: ReactNode,
  status = 200,
): void {
  response.status(status).send(renderPage(response.locals.posting, content));
}
