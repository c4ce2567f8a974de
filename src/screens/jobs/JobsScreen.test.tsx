import { act, screen } from '@testing-library/react-native';
import { NO_FILTERS, searchSubmitted } from '../../redux/slices/searchSlice';
import { ErrorResponse } from '../../testing/fakeServer';
import { pressButton } from '../../testing/interactions';
import { buildJobSummary } from '../../testing/queueFactories';
import { renderScreen } from '../../testing/renderScreen';
import { JobsScreen } from './JobsScreen';

async function renderStoredAiSearchAtLimit() {
  const context = await renderScreen(JobsScreen, {
    routes: {
      'GET /jobs': ({ params }) => ({
        items: params.q === 'designer' ? [buildJobSummary()] : [],
        nextCursor: null,
        totalCount: 1,
      }),
      'POST /ai/search': new ErrorResponse(402, {
        code: 'ai_limit_reached',
        message: 'Limit reached.',
      }),
    },
  });
  const queries = [{ ...NO_FILTERS, keywords: 'designer', label: 'Designer' }];
  await act(async () =>
    context.store.dispatch(
      searchSubmitted({ text: 'designer', isAiMode: true, queries }),
    ),
  );
  return context;
}

test('a stored AI search at the free limit leads to the Paywall', async () => {
  const { navigationActions } = await renderStoredAiSearchAtLimit();

  await pressButton('See Premium');

  expect(navigationActions).toMatchObject([{ name: 'Paywall' }]);
});

test('a stored AI search at the free limit can run as a keyword search', async () => {
  await renderStoredAiSearchAtLimit();

  await pressButton('Search by keyword');

  expect(await screen.findByText('Product Designer')).toBeOnTheScreen();
});
