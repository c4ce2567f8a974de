import { Outbox } from '../fillSession/outbox';
import type { FillSessionApi } from '../fillSession/types';
import type { EncryptedStorage } from '../redux/encryptedStorage';
import type { AppThunk } from '../redux/store';
import { generatedApi } from './generated';

type Dispatch = Parameters<AppThunk>[0];

const OUTBOX_STORAGE_KEY = 'fillSessionOutbox';
/** The driver holds the results, so the store keeps no copy of them. */
const UNTRACKED = { track: false };

const { endpoints } = generatedApi.enhanceEndpoints({
  endpoints: {
    recordSessionEvent: {
      invalidatesTags: application =>
        application?.state === 'submitted' ? ['Plan'] : [],
    },
    // Answers that the user typed into the page were saved during the session.
    closeFillSession: { invalidatesTags: ['Answer'] },
  },
});

function createApi(dispatch: Dispatch): FillSessionApi {
  return {
    openSession: jobId =>
      dispatch(
        endpoints.openFillSession.initiate({ jobId }, UNTRACKED),
      ).unwrap(),
    renewSession: sessionId =>
      dispatch(
        endpoints.renewFillSession.initiate(sessionId, UNTRACKED),
      ).unwrap(),
    closeSession: sessionId =>
      dispatch(
        endpoints.closeFillSession.initiate(sessionId, UNTRACKED),
      ).unwrap(),
    resolveValues: (sessionId, fields) =>
      dispatch(
        endpoints.resolveSessionValues.initiate(
          { sessionId, sessionFields: { fields } },
          UNTRACKED,
        ),
      ).unwrap(),
    reportFields: (sessionId, fields) =>
      dispatch(
        endpoints.reportSessionFields.initiate(
          { sessionId, sessionReport: { fields } },
          UNTRACKED,
        ),
      ).unwrap(),
    recordEvent: (sessionId, type) =>
      dispatch(
        endpoints.recordSessionEvent.initiate(
          { sessionId, sessionEvent: { type } },
          UNTRACKED,
        ),
      ).unwrap(),
    getFile: (applicationId, fieldId) =>
      dispatch(
        endpoints.getApplicationFile.initiate(
          { applicationId, fieldId },
          { subscribe: false, forceRefetch: true },
        ),
      ).unwrap(),
    updateField: (applicationId, edit) =>
      dispatch(
        endpoints.updateApplicationFields.initiate(
          { applicationId, fieldEdits: { values: [edit] } },
          UNTRACKED,
        ),
      ).unwrap(),
    markSent: applicationId =>
      dispatch(
        endpoints.markApplicationSent.initiate(applicationId, UNTRACKED),
      ).unwrap(),
  };
}

const outboxes = new WeakMap<EncryptedStorage, Outbox>();

/** Returns the API of a fill session driver, and the one outbox that this store's sessions share. */
export function getFillSessionClient(): AppThunk<{
  api: FillSessionApi;
  outbox: Outbox;
}> {
  return (dispatch, _getState, { encryptedStorage }) => {
    const api = createApi(dispatch);
    const outbox =
      outboxes.get(encryptedStorage) ??
      new Outbox(
        {
          loadEntries: async () =>
            JSON.parse(
              (await encryptedStorage.getItem(OUTBOX_STORAGE_KEY)) ?? '[]',
            ),
          saveEntries: entries =>
            encryptedStorage.setItem(
              OUTBOX_STORAGE_KEY,
              JSON.stringify(entries),
            ),
        },
        api,
      );
    outboxes.set(encryptedStorage, outbox);
    return { api, outbox };
  };
}
