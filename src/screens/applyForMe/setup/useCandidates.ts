import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useState } from 'react';
import { useGetBatchPreviewQuery } from '../../../api/batches';
import type {
  ApplyPrefsInput,
  BatchCandidate,
  BatchRequest,
} from '../../../api/generated';

/** The jobs that fit `prefs`, with the user's changes to their selection. */
export function useCandidates(prefs: ApplyPrefsInput | undefined) {
  const hasRoles = !!prefs?.roles.length;
  const query = useGetBatchPreviewQuery(hasRoles ? prefs : skipToken);
  const [overrides, setOverrides] = useState<Record<string, boolean>>({});
  const items = query.currentData?.items;

  const isSelected = ({ job, selected }: BatchCandidate) =>
    overrides[job.id] ?? selected;

  function listChangedJobIds(selected: boolean): string[] {
    return (items ?? [])
      .filter(
        item => item.selected !== selected && isSelected(item) === selected,
      )
      .map(item => item.job.id);
  }

  return {
    hasRoles,
    /** Undefined until the preview of the current `prefs` has loaded. */
    items,
    selectedCount: items?.filter(isSelected).length ?? 0,
    error: query.isFetching ? undefined : query.error,
    reloadPreview: query.refetch,
    isSelected,
    setSelected: useCallback(
      (jobId: string, selected: boolean) =>
        setOverrides(current => ({ ...current, [jobId]: selected })),
      [],
    ),
    buildBatchRequest: (): BatchRequest => ({
      untickedJobIds: listChangedJobIds(false),
      tickedJobIds: listChangedJobIds(true),
    }),
  };
}

export type Candidates = ReturnType<typeof useCandidates>;
