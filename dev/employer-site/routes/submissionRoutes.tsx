import { createHash, randomUUID } from 'node:crypto';
import express, { type Request, Router } from 'express';
import multer from 'multer';
import React from 'react';
import { hasErrors, validateSteps } from '../forms/rules';
import type { Errors, FormDefinition, Values } from '../forms/types';
import { VerificationPage } from '../pages/challenges';
import { CareersHomePage, ServerErrorPage } from '../pages/descriptions';
import { FormPage } from '../pages/FormPage';
import { type PageResponse, sendPage } from '../pages/sendPage';
import type { Posting } from '../posting';
import type { SiteState, Submission } from '../state';

function readSubmission(
  request: Request,
  { formType, company, postingId }: Posting,
): Submission {
  const files: Submission['files'] = {};
  for (const file of Array.isArray(request.files) ? request.files : []) {
    files[file.fieldname] = {
      name: file.originalname,
      size: file.size,
      sha256: createHash('sha256').update(file.buffer).digest('hex'),
    };
  }
  return { formType, company, postingId, fields: { ...request.body }, files };
}

function validateSubmission(
  form: FormDefinition,
  { fields, files }: Submission,
): Errors {
  const values: Values = { ...fields };
  for (const [name, file] of Object.entries(files)) {
    values[name] = file.name;
  }
  const errors = validateSteps(form.steps, values);
  if (form.captcha === 'checkbox' && !fields['captcha-response']) {
    errors['captcha-response'] = 'Confirm that you are not a robot.';
  }
  return errors;
}

function sendSubmitResponse(response: PageResponse): void {
  const { form, posting } = response.locals;
  switch (form.submitFault) {
    case 'serverError':
      sendPage(response, <ServerErrorPage />, 500);
      break;
    case 'connectionDrop':
      response.destroy();
      break;
    case 'noKeepAlive':
      response
        .set('Connection', 'close')
        .redirect(303, posting.buildUrl('/thanks'));
      break;
    case 'noConfirmation':
      sendPage(response, <CareersHomePage />);
      break;
    case 'introductionOnly':
      sendPage(response, <p>{form.introduction}</p>);
      break;
    default:
      response.redirect(303, posting.buildUrl('/thanks'));
  }
}

export function createSubmissionRoutes(state: SiteState): Router {
  async function acceptSubmission(
    submission: Submission,
    response: PageResponse,
  ) {
    state.submissions.push(submission);
    await state.holds.waitForRelease(submission.postingId, 'submit');
    sendSubmitResponse(response);
  }

  const router = Router();
  router.use(express.urlencoded(), multer({ defParamCharset: 'utf8' }).any());

  router.post('/uploads', (request, response: PageResponse) => {
    state.uploads.push(readSubmission(request, response.locals.posting));
    response.sendStatus(204);
  });

  router.post('/apply', async (request, response: PageResponse) => {
    const { form, posting } = response.locals;
    const submission = readSubmission(request, posting);
    const errors = validateSubmission(form, submission);
    if (hasErrors(errors)) {
      sendPage(
        response,
        <FormPage
          {...response.locals}
          values={submission.fields}
          errors={errors}
        />,
        422,
      );
    } else if (form.verification) {
      const token = randomUUID();
      state.unverifiedSubmissions.set(token, submission);
      sendPage(
        response,
        <VerificationPage {...response.locals} token={token} />,
      );
    } else {
      await acceptSubmission(submission, response);
    }
  });

  router.post('/verify', async ({ body }, response: PageResponse) => {
    const submission = state.unverifiedSubmissions.get(body.token);
    if (submission && (body.code || body['captcha-response'])) {
      state.unverifiedSubmissions.delete(body.token);
      await acceptSubmission(submission, response);
    } else {
      sendPage(
        response,
        <VerificationPage {...response.locals} token={body.token} />,
        422,
      );
    }
  });

  return router;
}
