import { act, screen, userEvent } from '@testing-library/react-native';
import { buildFillSession } from '../../testing/fakeFillSession';
import { ErrorResponse } from '../../testing/fakeServer';
import { renderScreen } from '../../testing/renderScreen';
import { ApplyScreen } from './ApplyScreen';

function renderApplyScreen(openResponse, options = {}) {
  return renderScreen(ApplyScreen, {
    params: { jobId: 'job-1' },
    routes: {
      'POST /fill-sessions': openResponse,
      'POST /applications/application-1/mark-sent':
        buildFillSession().application,
    },
    ...options,
  });
}

test.each([
  ['already_submitted', "You've already applied"],
  ['being_submitted', 'This one is being sent'],
  ['job_closed', 'This job has closed'],
])(
  'explains the conflict %s instead of showing the form',
  async (code, expectedTitle) => {
    await renderApplyScreen(new ErrorResponse(409, { code, message: '' }));

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);

test('opens the form by itself when the connection returns', async () => {
  const { services } = await renderApplyScreen(buildFillSession(), {
    isOnline: false,
  });
  await screen.findByText('No connection');

  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText('careers.halden.example')).toBeOnTheScreen();
});

test('a possibly sent application can be marked as sent without opening its form', async () => {
  await renderApplyScreen(buildFillSession({ possiblySent: true }));

  await userEvent.press(
    await screen.findByRole('button', { name: 'It was sent' }),
  );

  expect(await screen.findByText('Marked as sent by you')).toBeOnTheScreen();
});
