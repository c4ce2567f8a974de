import { Outbox } from '../../../../src/fillSession/outbox';
import type { FillSessionApi } from '../../../../src/fillSession/types';
import { postRequest, sendRequest } from '../api';
import { loadLocalItem, type LocalItems } from '../storage';

export const api: FillSessionApi = {
  openSession: jobId => postRequest('/fill-sessions', { jobId }),
  renewSession: id => postRequest(`/fill-sessions/${id}/heartbeat`),
  closeSession: id =>
    sendRequest({ method: 'DELETE', url: `/fill-sessions/${id}` }),
  resolveValues: (id, fields) =>
    postRequest(`/fill-sessions/${id}/values`, { fields }),
  reportFields: (id, fields) =>
    postRequest(`/fill-sessions/${id}/report`, { fields }),
  recordEvent: (id, type) =>
    postRequest(`/fill-sessions/${id}/events`, { type }),
  getFile: (id, fieldId) =>
    sendRequest({ url: `/applications/${id}/file`, params: { fieldId } }),
  updateField: (id, edit) =>
    sendRequest({
      method: 'PUT',
      url: `/applications/${id}/fields`,
      data: { values: [edit] },
    }),
  markSent: id => postRequest(`/applications/${id}/mark-sent`),
};

export const outbox = new Outbox(
  {
    loadEntries: async () => (await loadLocalItem('outbox')) ?? [],
    saveEntries: entries =>
      chrome.storage.local.set<LocalItems>({ outbox: entries }),
  },
  api,
);
