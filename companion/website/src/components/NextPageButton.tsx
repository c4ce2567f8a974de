import { t } from '../strings';
import { Button } from './Button';

interface InfiniteQuery {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

export function NextPageButton({ query }: { query: InfiniteQuery }) {
  return (
    query.hasNextPage && (
      <Button
        variant="tinted"
        loading={query.isFetchingNextPage}
        onClick={() => query.fetchNextPage()}
      >
        {t('common.showMore')}
      </Button>
    )
  );
}
