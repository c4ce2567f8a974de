import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import type { ApplicationList } from './useApplicationList';

/** Scrolling loads the next page. The button shows that request, and repeats it after a failure. */
export function NextPageButton({ list }: { list: ApplicationList }) {
  const { t } = useTranslation();
  if (!list.hasNextPage) {
    return null;
  }
  return (
    <Button
      variant="text"
      label={t('queue.showMore')}
      loading={list.isFetching}
      onPress={list.loadNextPage}
    />
  );
}
