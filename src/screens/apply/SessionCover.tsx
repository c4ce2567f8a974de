import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  FailureState,
  ScrollContent,
  Skeleton,
  SkeletonGroup,
} from '../../components';
import { useTheme } from '../../context/ThemeContext';
import type { FillSessionDriver } from '../../fillSession/driver';
import type { FillSessionState } from '../../fillSession/types';
import { spacing } from '../../theme';
import { MarkSentButton } from './MarkSentButton';

const SKELETON_LABEL_WIDTHS = [88, 84, 56, 64, 132];

const CONFLICT_COVERS = {
  alreadySent: { illustration: 'done', tab: 'Queue' },
  beingSent: { illustration: 'batch', tab: 'Queue' },
  jobClosed: { illustration: 'jobs', tab: 'Jobs' },
} as const;

/** Hides the web view without unmounting it, which would lose the page and its cookies. */
export function Cover({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  return (
    <ScrollContent
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.card }]}
    >
      {children}
    </ScrollContent>
  );
}

export function FormSkeleton() {
  return (
    <SkeletonGroup>
      <Column gap="xl" style={styles.skeleton}>
        <Skeleton width="55%" height={22} />
        {SKELETON_LABEL_WIDTHS.map(width => (
          <Column key={width} gap="sm">
            <Skeleton width={width} />
            <Skeleton height={42} />
          </Column>
        ))}
      </Column>
    </SkeletonGroup>
  );
}

interface Props {
  state: FillSessionState;
  driver: FillSessionDriver;
  onRetry: () => void;
}

/** Explains why the employer's page is not shown. */
export function SessionCover({ state, driver, onRetry }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, session, errorMessage } = state;

  switch (status) {
    case 'failed':
      return (
        <FailureState
          title={t('common.errors.title')}
          message={errorMessage ?? ''}
          onRetry={onRetry}
        />
      );
    case 'alreadySent':
    case 'beingSent':
    case 'jobClosed':
      return (
        <EmptyState
          illustration={CONFLICT_COVERS[status].illustration}
          title={t(`apply.covers.${status}.title`)}
          message={t(`apply.covers.${status}.message`)}
          action={{
            label: t(`apply.covers.${status}.action`),
            onPress: () =>
              navigation.navigate(
                'Tabs',
                { screen: CONFLICT_COVERS[status].tab },
                { pop: true },
              ),
          }}
        />
      );
    case 'possiblySent':
      return (
        <>
          <EmptyState
            illustration="answers"
            title={t('apply.possiblySent.title')}
            message={t('apply.possiblySent.message', {
              company: session?.application.job.company ?? '',
            })}
          />
          <Column gap="sm">
            <MarkSentButton driver={driver} />
            <Button
              variant="outline"
              label={t('apply.possiblySent.continue')}
              onPress={() => driver.markNotSent()}
            />
          </Column>
        </>
      );
    default:
      return <FormSkeleton />;
  }
}

const styles = StyleSheet.create({ skeleton: { paddingTop: spacing.md } });
