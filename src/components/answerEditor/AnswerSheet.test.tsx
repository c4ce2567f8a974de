import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { ErrorResponse } from '../../testing/fakeServer';
import { enterText, pressButton } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderScreen';
import type { TestStoreOptions } from '../../testing/testStore';
import { AnswerSheet } from './AnswerSheet';
import type { Question } from './types';

const draftedQuestion: Question = {
  fieldId: 'project',
  label: 'Tell us about a project',
  controlType: 'textarea',
  value: 'I redesigned checkout, which raised completion.',
  source: 'ai_draft',
  evidence: ['Redesigned checkout, raising completion'],
};

async function renderSheet(questions: Question[], options?: TestStoreOptions) {
  const onSubmit = jest.fn().mockResolvedValue(undefined);
  const onClose = jest.fn();
  const context = await renderScreen(
    () => (
      <AnswerSheet
        visible
        questions={questions}
        onSubmit={onSubmit}
        onClose={onClose}
      />
    ),
    options,
  );
  return { ...context, onSubmit, onClose };
}

test('a shortened draft is submitted with its source and evidence', async () => {
  const draft = {
    draft: 'I redesigned checkout.',
    evidence: ['Redesigned checkout'],
  };
  const { onSubmit } = await renderSheet([draftedQuestion], {
    routes: { 'POST /ai/draft': draft },
  });

  await pressButton('Shorter');
  await screen.findByDisplayValue(draft.draft);
  await pressButton('Use this answer');

  expect(onSubmit).toHaveBeenCalledWith({
    fieldId: 'project',
    value: draft.draft,
    source: 'ai_draft',
    evidence: draft.evidence,
    saveAnswer: true,
  });
});

test('a question that gets no draft shows the reason', async () => {
  const reason = 'Only you know this.';
  await renderSheet(
    [{ fieldId: 'salary', label: 'Salary', controlType: 'text' }],
    {
      routes: { 'POST /ai/draft': { draft: null, evidence: [], reason } },
    },
  );

  await pressButton('Draft with AI');

  expect(await screen.findByText(reason)).toBeOnTheScreen();
});

test('a draft request at the AI cap opens the Paywall', async () => {
  const refusal = new ErrorResponse(402, {
    code: 'premium_required',
    message: 'Upgrade to continue.',
  });
  const { navigationActions } = await renderSheet([draftedQuestion], {
    routes: { 'POST /ai/draft': refusal },
  });

  await pressButton('Another example');

  await waitFor(() =>
    expect(navigationActions).toMatchObject([{ name: 'Paywall' }]),
  );
});

test('a new draft does not replace typed text without a confirmation', async () => {
  const { server } = await renderSheet([draftedQuestion]);
  await enterText(draftedQuestion.label, 'My own words');

  await pressButton('Draft with AI');
  await pressButton('Keep mine');

  expect(server.getRequests('POST /ai/draft')).toEqual([]);
  expect(screen.getByDisplayValue('My own words')).toBeOnTheScreen();
});

test('closing with typed text asks first', async () => {
  const { onClose } = await renderSheet([draftedQuestion]);
  await enterText(draftedQuestion.label, 'My own words');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('a refused answer stays on the screen with the message', async () => {
  const { onSubmit } = await renderSheet([draftedQuestion]);
  onSubmit.mockRejectedValue({
    status: 409,
    code: 'being_submitted',
    message: 'It is being sent.',
  });
  await enterText(draftedQuestion.label, 'My own words');

  await pressButton('Use this answer');

  expect(await screen.findByText('It is being sent.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('My own words')).toBeOnTheScreen();
});

test('after a multiple-choice answer, the next question opens', async () => {
  const shiftQuestion: Question = {
    fieldId: 'shifts',
    label: 'Shifts',
    controlType: 'checkbox',
    multiple: true,
    options: ['Day', 'Evening', 'Night'],
  };
  const { onSubmit } = await renderSheet([shiftQuestion, draftedQuestion]);

  for (const name of ['Day', 'Night']) {
    await fireEventAsync.press(screen.getByRole('checkbox', { name }));
  }
  await pressButton('Use this answer');

  expect(onSubmit).toHaveBeenCalledWith(
    expect.objectContaining({ value: ['Day', 'Night'] }),
  );
  expect(await screen.findByText('Question 2 of 2')).toBeOnTheScreen();
});

test('drafting is disabled offline', async () => {
  await renderSheet([draftedQuestion], { isOnline: false });

  expect(screen.getByRole('button', { name: 'Shorter' })).toBeDisabled();
});
