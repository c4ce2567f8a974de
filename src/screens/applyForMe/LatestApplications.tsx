import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { Batch } from '../../api/generated';
import { Button, RowGroup, SectionHeader } from '../../components';
import { spacing } from '../../theme';
import { useApplicationList } from '../queue/useApplicationList';
import {
  BatchApplicationRow,
  BatchListPlaceholder,
} from './BatchApplicationRow';

const MAX_ROW_COUNT = 10;

export function LatestApplications({ batch }: { batch: Batch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useApplicationList({ batchId: batch.id });
  const applications = list.applications.slice(0, MAX_ROW_COUNT);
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
