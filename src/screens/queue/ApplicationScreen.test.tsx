import { screen } from '@testing-library/react-native';
import type { Application } from '../../api/generated';
import { pressButton } from '../../testing/interactions';
import {
  buildApplication,
  buildApplicationField,
} from '../../testing/queueFactories';
import { renderScreen } from '../../testing/renderScreen';
import { ApplicationScreen } from './ApplicationScreen';

const draftedField = buildApplicationField({
  label: 'Why this role?',
  controlType: 'textarea',
  value: 'I design mobile products.',
  source: 'ai_draft',
  evidence: ['Redesigned mobile checkout'],
});

function renderReceipt(state: Application['state']) {
  const detail = {
    ...buildApplication({ state }),
    fields: [draftedField],
    timeline: [],
  };
  return renderScreen(ApplicationScreen, {
    params: { applicationId: detail.id },
    routes: { 'GET /applications/application-1': detail },
  });
}

test('a draft is marked and shows its evidence', async () => {
  await renderReceipt('submitted');

  await pressButton('See what it is based on');

  expect(screen.getByText('AI draft')).toBeOnTheScreen();
  expect(screen.getByText('Redesigned mobile checkout')).toBeOnTheScreen();
});

test('a value of an unsent application opens in the editor', async () => {
  await renderReceipt('ready');

  await pressButton(/Why this role/);

  expect(
    screen.getByDisplayValue('I design mobile products.'),
  ).toBeOnTheScreen();
});

test('an application that is being sent can be neither edited nor removed', async () => {
  await renderReceipt('submitting');

  await screen.findByText('Why this role?');

  expect(
    screen.queryByRole('button', { name: /Why this role|Remove/ }),
  ).not.toBeOnTheScreen();
});
