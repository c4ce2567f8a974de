import React from 'react';
import {
  ClosedPage,
  JobDescription,
  ServerErrorPage,
} from '../pages/descriptions';
import { type PageResponse, renderPage, sendPage } from '../pages/sendPage';

const CHUNK_INTERVAL_MS = 20;

function sendEndlessPage(response: PageResponse): void {
  response.type('html').write(renderPage(response.locals.posting, null));
  const timer = setInterval(
    () => response.write('<p>More about our culture.</p>'.repeat(20)),
    CHUNK_INTERVAL_MS,
  );
  response.on('close', () => clearInterval(timer));
}

/** Handlers of the posting types that never show a form. */
export const FORMLESS_PAGES = new Map(
  Object.entries<(response: PageResponse) => void>({
    closed: response => sendPage(response, <ClosedPage />),
    removed: response => response.sendStatus(410),
    'no-form': response =>
      sendPage(response, <JobDescription {...response.locals} />),
    'load-error': response => sendPage(response, <ServerErrorPage />, 500),
    'redirect-loop': response =>
      response.redirect(response.locals.posting.buildUrl('')),
    endless: sendEndlessPage,
    hang: () => {},
  }),
);
