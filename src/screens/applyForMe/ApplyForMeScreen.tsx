import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListBatchPagesInfiniteQuery } from '../../api/batches';
import {
  Badge,
  ErrorState,
  HeroScreen,
  NextPageButton,
  Row,
  SkeletonCards,
  SkeletonRows,
  TabTitle,
} from '../../components';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useAppSelector } from '../../redux/hooks';
import { OpenQuestionsNotice } from '../queue/OpenQuestionsNotice';
import { BatchCard } from './BatchCard';
import { IntroductionSteps } from './Introduction';
import { LatestApplications } from './LatestApplications';
import { PastBatches } from './PastBatches';

function TitleBar() {
  const { t } = useTranslation();
  return (
    <Row flex style={styles.titleBar}>
      <TabTitle title={t('applyForMe.title')} />
      <Badge tone="header" icon="crown" label={t('applyForMe.premium')} />
    </Row>
  );
}

export function ApplyForMeScreen() {
  const { t } = useTranslation();
  const query = useListBatchPagesInfiniteQuery();
  const { data, error, refetch } = query;
  const batch = useAppSelector(state => state.batches.latestBatch);
  useRefetchOnFocus(refetch);

  function renderContent() {
    if (!data) {
      return error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonRows count={4} />
      );
    }
    if (!batch) {
      return <IntroductionSteps />;
    }
    const batches = data.pages.flatMap(page => page.items);
    return (
      <>
        <OpenQuestionsNotice />
        <LatestApplications batch={batch} />
        <PastBatches batches={batches.filter(({ id }) => id !== batch.id)} />
        <NextPageButton query={query} />
      </>
    );
  }

  return (
    <HeroScreen
      titleBar={<TitleBar />}
      hero={
        data ? (
          <BatchCard batch={batch} quota={data.pages[0].quota} />
        ) : (
          !error && <SkeletonCards count={1} />
        )
      }
      offlineMessage={
        batch?.state === 'running' ? t('applyForMe.offline') : undefined
      }
      onRefresh={refetch}
    >
      {renderContent()}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ titleBar: { paddingRight: 10 } });
