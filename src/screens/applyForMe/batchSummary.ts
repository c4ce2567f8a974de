import type { Batch } from '../../api/generated';
import { i18n } from '../../i18n';
import { joinDetails } from '../../utils/text';

const OUTCOMES = [
  { name: 'submitted', tone: 'success' },
  { name: 'needsInput', tone: 'warning' },
  { name: 'possiblySent', tone: 'warning' },
  { name: 'failed', tone: 'error' },
  { name: 'inProgress', tone: 'primary' },
  { name: 'leftInQueue', tone: 'primary' },
  { name: 'skipped', tone: 'neutral' },
] as const;

/** The batch's state, with a pause replaced by its reason. */
export function getBatchStatus({ state, pauseReason, stopped }: Batch) {
  if (state === 'paused') {
    return pauseReason ?? 'user';
  }
  return stopped ? 'stopped' : state;
}

/** Returns the outcomes that at least one of the batch's jobs has. */
export function listOutcomes({ counts, stopped }: Batch) {
  const unsentCount = counts.waiting + counts.filling + counts.ready;
  const totals = {
    ...counts,
    inProgress: stopped ? 0 : unsentCount,
    leftInQueue: stopped ? unsentCount : 0,
  };
  return OUTCOMES.filter(({ name }) => totals[name] > 0).map(
    ({ name, tone }) => ({
      tone,
      label: i18n.t(`applyForMe.counts.${name}`, { total: totals[name] }),
    }),
  );
}

export function summarizeBatch(batch: Batch): string {
  return joinDetails(...listOutcomes(batch).map(outcome => outcome.label));
}
