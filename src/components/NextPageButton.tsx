import { useTranslation } from 'react-i18next';
import { loadNextPage, type PagedQuery } from '../api/paging';
import { Button } from './Button';

/** Where scrolling loads the next page, the button shows that request and repeats it after a failure. */
export function NextPageButton({ query }: { query: PagedQuery }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      variant="text"
      label={t('common.showMore')}
      loading={query.isFetching}
      onPress={() => loadNextPage(query)}
    />
  );
}
