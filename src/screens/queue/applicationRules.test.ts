import type { Application } from '../../api/generated';
import { buildApplication } from '../../testing/queueFactories';
import { listActions } from './applicationRules';

test.each<[Partial<Application>, string[]]>([
  [{ state: 'filling' }, []],
  [{ state: 'submitting' }, []],
  [{ state: 'submitted' }, []],
  [{ state: 'ready' }, ['review', 'submit']],
  [{ state: 'ready', removed: true }, []],
  [
    { state: 'needs_input', errorCode: 'missing_values' },
    ['openForm', 'answer'],
  ],
  [{ state: 'needs_input', errorCode: 'missing_resume' }, ['addResume']],
  [{ state: 'needs_input', errorCode: 'captcha' }, ['markSent', 'openForm']],
  [{ state: 'failed', errorCode: 'closed' }, ['remove']],
  [{ state: 'failed', canRetry: true }, ['openForm', 'retry']],
  [{ state: 'failed', canRetry: false }, ['markSent', 'openForm']],
  [
    { state: 'failed', canRetry: true, possiblySent: true },
    ['resend', 'markSent'],
  ],
])('%j offers %j', (properties, expectedActions) => {
  expect(listActions(buildApplication(properties))).toEqual(expectedActions);
});
