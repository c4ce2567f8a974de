import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { Application, Batch } from '../../api/generated';
import { Button, RowGroup, SectionHeader } from '../../components';
import { spacing } from '../../theme';
import { useApplicationList } from '../queue/useApplicationList';
import {
  BatchApplicationRow,
  BatchListPlaceholder,
} from './BatchApplicationRow';

const MAX_ROW_COUNT = 10;

/** The newest applications are still queued, and would push those that are going out off the screen. */
function selectVisibleApplications(applications: Application[]): Application[] {
  const isQueued = ({ state }: Application) => state === 'queued';
  return [
    ...applications.filter(application => !isQueued(application)),
    ...applications.filter(isQueued).reverse(),
  ].slice(0, MAX_ROW_COUNT);
}

export function LatestApplications({ batch }: { batch: Batch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useApplicationList({ batchId: batch.id });
  const applications = selectVisibleApplications(list.applications);
  const isRunning = batch.state === 'running';
  return (
    <>
      <SectionHeader
        title={t(isRunning ? 'applyForMe.liveList' : 'applyForMe.latestList')}
        trailing={
          <Button
            variant="text"
            label={t('applyForMe.seeAll')}
            onPress={() => navigation.navigate('Batch', { batchId: batch.id })}
            style={styles.link}
          />
        }
      />
      {applications.length === 0 ? (
        <BatchListPlaceholder list={list} />
      ) : (
        <RowGroup>
          {applications.map(application => (
            <Animated.View key={application.id} entering={FadeIn}>
              <BatchApplicationRow application={application} />
            </Animated.View>
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -spacing.md } });
