import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { batchesApi, useGetApplyPrefsQuery } from '../../../api/batches';
import { getErrorMessage } from '../../../api/errors';
import type {
  ApplyPrefs,
  ApplyPrefsInput,
  BatchRequest,
} from '../../../api/generated';
import { useServices } from '../../../context/ServicesContext';
import { useAppDispatch } from '../../../redux/hooks';
import type { AppThunk } from '../../../redux/store';
import { useCandidates } from './useCandidates';
import { useScreeningAnswers, type ScreeningItem } from './useScreeningAnswers';

export type Preferences = Required<ApplyPrefsInput>;

const { createAnswer, startBatch, updateApplyPrefs } = batchesApi.endpoints;

function extractPreferences(savedPrefs: ApplyPrefs): Preferences {
  return {
    roles: savedPrefs.roles,
    levels: savedPrefs.levels,
    locations: savedPrefs.locations,
    remote: savedPrefs.remote,
    excludedCompanies: savedPrefs.excludedCompanies,
    acceptPrivacyNotices: savedPrefs.acceptPrivacyNotices,
  };
}

/** The answers and preferences are saved first, because the batch reads them at once. */
function saveAndStartBatch(
  screeningItems: ScreeningItem[],
  prefs: Preferences,
  batchRequest: BatchRequest,
): AppThunk<Promise<void>> {
  return async dispatch => {
    for (const { field, answer, isChanged } of screeningItems) {
      if (isChanged) {
        const input = { questionText: field.label, answer };
        await dispatch(createAnswer.initiate(input)).unwrap();
      }
    }
    await dispatch(updateApplyPrefs.initiate(prefs)).unwrap();
    await dispatch(startBatch.initiate(batchRequest)).unwrap();
  };
}

/** The edits outlive the sheet: closing it, or leaving it for the profile, loses nothing. */
export function useBatchSetup(isOpen: boolean, onStarted: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const prefsQuery = useGetApplyPrefsQuery(undefined, { skip: !isOpen });
  const [edits, setEdits] = useState<Partial<Preferences>>({});
  const [isStarting, setIsStarting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [hasPressedStart, setHasPressedStart] = useState(false);

  const savedPrefs = prefsQuery.data;
  const prefs = savedPrefs && { ...extractPreferences(savedPrefs), ...edits };
  const candidates = useCandidates(isOpen ? prefs : undefined);
  const screening = useScreeningAnswers({ skip: !isOpen });
  const invalidQuestion = screening.items.find(item => item.error)?.field.label;
  const showsValidation = hasPressedStart && !!invalidQuestion;

  async function submitSetup() {
    setHasPressedStart(true);
    setErrorMessage(undefined);
    if (!prefs || invalidQuestion) {
      return;
    }
    setIsStarting(true);
    try {
      const batchRequest = candidates.buildBatchRequest();
      await dispatch(saveAndStartBatch(screening.items, prefs, batchRequest));
      setEdits({});
      screening.clearEdits();
      onStarted();
      notifications.requestPermission();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setHasPressedStart(false);
      setIsStarting(false);
    }
  }

  return {
    prefsQuery,
    prefs,
    changePrefs(changes: Partial<Preferences>) {
      setErrorMessage(undefined);
      setEdits(current => ({ ...current, ...changes }));
    },
    candidates,
    screeningItems: screening.items,
    showsValidation,
    errorMessage: showsValidation
      ? t('applyForMe.setup.invalidAnswer', { question: invalidQuestion })
      : errorMessage,
    isStarting,
    submitSetup,
  };
}
