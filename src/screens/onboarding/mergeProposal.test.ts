import { EMPTY_PROFILE_VALUES as initialValues } from '../profile/profileValues';
import { mergeProposal } from './mergeProposal';

test('a value that the user typed outranks the resume', () => {
  const values = mergeProposal({
    initialValues,
    currentValues: { ...initialValues, city: 'Berkeley' },
    previousProposal: null,
    proposal: { firstName: 'Maya', city: 'Oakland' },
  });

  expect(values).toMatchObject({ firstName: 'Maya', city: 'Berkeley' });
});

test('a second resume replaces everything read from the first', () => {
  const previousProposal = { firstName: 'Sam', city: 'Austin' };

  const values = mergeProposal({
    initialValues,
    currentValues: { ...initialValues, ...previousProposal },
    previousProposal,
    proposal: { firstName: 'Maya' },
  });

  expect(values).toMatchObject({ firstName: 'Maya', city: '' });
});
