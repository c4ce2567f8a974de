import {
  createFakeApi,
  createOutboxStorage,
  OFFLINE_ERROR,
} from '../testing/fakeFillSession';
import { Outbox } from './outbox';

test.each([OFFLINE_ERROR, { status: 429 }, { status: 500 }])(
  'a confirmation that failed with %j is delivered after a restart',
  async error => {
    const storage = createOutboxStorage();
    const failingApi = createFakeApi();
    failingApi.recordEvent.mockRejectedValue(error);
    await new Outbox(storage, failingApi).addEntries('session-1', [
      { type: 'confirmed' },
    ]);
    const api = createFakeApi();

    await new Outbox(storage, api).sendEntries();

    expect(api.recordEvent.mock.calls).toEqual([['session-1', 'confirmed']]);
    expect(await storage.loadEntries()).toEqual([]);
  },
);

test('a session is not closed before its press is delivered', async () => {
  const api = createFakeApi();
  api.recordEvent.mockRejectedValue(OFFLINE_ERROR);

  await new Outbox(createOutboxStorage(), api).addEntries('session-1', [
    { type: 'submit_pressed' },
    { type: 'close' },
  ]);

  expect(api.closeSession).not.toHaveBeenCalled();
});

test.each([422, 500])(
  'a report that fails with %i does not block the press',
  async status => {
    const api = createFakeApi();
    api.reportFields.mockRejectedValue({ status });

    await new Outbox(createOutboxStorage(), api).addEntries('session-1', [
      { type: 'report', fields: [] },
      { type: 'submit_pressed' },
    ]);

    expect(api.recordEvent).toHaveBeenCalledWith('session-1', 'submit_pressed');
  },
);

test('entries that are added concurrently are each sent once, in order', async () => {
  const api = createFakeApi();
  const outbox = new Outbox(createOutboxStorage(), api);
  const types = [
    'submit_pressed',
    'submit_rejected',
    'submit_pressed',
    'confirmed',
  ];

  await Promise.all(
    types.map(type => outbox.addEntries('session-1', [{ type }])),
  );

  expect(api.recordEvent.mock.calls.map(([, type]) => type)).toEqual(types);
});
