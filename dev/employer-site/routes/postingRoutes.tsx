import { Router } from 'express';
import React from 'react';
import { Confirmation } from '../components/Notice';
import { FORMS } from '../forms';
import { SignInPage } from '../pages/challenges';
import { DescriptionPage, EmbeddingPage } from '../pages/descriptions';
import { FormPage } from '../pages/FormPage';
import { type PageProps, type PageResponse, sendPage } from '../pages/sendPage';
import { parsePosting } from '../posting';
import type { SiteState } from '../state';
import { FORMLESS_PAGES } from './formlessPages';
import { createSubmissionRoutes } from './submissionRoutes';

function EntryPage(props: PageProps & { embedUrl: string }) {
  switch (props.form.entryPage) {
    case 'description':
    case 'popup':
      return <DescriptionPage {...props} />;
    case 'embedded':
      return <EmbeddingPage {...props} />;
    default:
      return <FormPage {...props} />;
  }
}

function getSessionCookieName({ posting }: PageProps): string {
  return `session-${encodeURIComponent(posting.company)}`;
}

/** The pages under `/:formType/:company/:postingId`. */
export function createPostingRoutes(
  state: SiteState,
  embedUrl: string,
): Router {
  const router = Router({ mergeParams: true });

  router.use(async (request, response: PageResponse, next) => {
    if (request.method === 'GET') {
      await state.holds.waitForRelease(
        String(request.params.postingId),
        'load',
      );
    }
    const posting = parsePosting(request, state.replacedFormTypes);
    const form = FORMS.get(posting.formType);
    const sendFormlessPage = FORMLESS_PAGES.get(posting.formType);
    response.locals.posting = posting;
    if (form) {
      response.locals.form = form;
      next();
    } else if (sendFormlessPage) {
      sendFormlessPage(response);
    } else {
      next('router');
    }
  });

  router.post('/sign-in', (_request, response: PageResponse) => {
    response.cookie(getSessionCookieName(response.locals), 'active');
    response.redirect(303, response.locals.posting.buildUrl(''));
  });

  router.use((request, response: PageResponse, next) => {
    const isSignedIn = request.headers.cookie?.includes(
      `${getSessionCookieName(response.locals)}=`,
    );
    if (response.locals.form.entryPage === 'login' && !isSignedIn) {
      sendPage(response, <SignInPage {...response.locals} />);
    } else {
      next();
    }
  });

  router.get('/', (_request, response: PageResponse) =>
    sendPage(response, <EntryPage {...response.locals} embedUrl={embedUrl} />),
  );
  router.get('/apply', (_request, response: PageResponse) =>
    sendPage(response, <FormPage {...response.locals} />),
  );
  router.get('/thanks', (_request, response: PageResponse) =>
    sendPage(response, <Confirmation />),
  );
  router.use(createSubmissionRoutes(state));

  return router;
}
