import { runInNewContext } from 'node:vm';
import { JOB_ORIGIN } from '../../testing/fakeFillSession';
import { WebViewBridge } from './bridge';

const CHANNEL_KEY = /const channelKey = "(\w+)"/;
const EVENT = { type: 'event', event: 'press' };

function connectBridge() {
  const driver = {
    attachPage: jest.fn(),
    detachPage: jest.fn(),
    handlePageEvent: jest.fn(),
  };
  const injectScript = jest.fn();
  const bridge = new WebViewBridge(driver, () => ({ injectScript }));
  const [, channelKey] = CHANNEL_KEY.exec(bridge.documentScript);

  function postMessage(message, frameUrl = `${JOB_ORIGIN}/jobs/1`) {
    bridge.handleMessage(
      JSON.stringify({ channelKey, documentId: 'first', ...message }),
      frameUrl,
    );
  }

  /** Returns the arguments that a page at `origin` receives from a `fillForm` call. */
  async function deliverCall(args, origin) {
    const result = driver.attachPage.mock.lastCall[0].callMethod(
      'fillForm',
      args,
    );
    const runFillScriptCall = jest.fn();
    runInNewContext(injectScript.mock.lastCall[0], {
      location: { origin },
      window: { runFillScriptCall },
    });
    postMessage({ type: 'result', callId: 1 });
    await result;
    return runFillScriptCall.mock.lastCall?.[0].args;
  }

  postMessage({ type: 'ready' });
  return { bridge, driver, postMessage, deliverCall };
}

test('quotes and code in an answer reach the page as text', async () => {
  const args = [
    { project: { value: '"}); throw 1; // ` ${x} </script> \\ \n \u2028' } },
  ];

  expect(await connectBridge().deliverCall(args, JOB_ORIGIN)).toEqual(args);
});

test('a call that lands on another origin passes nothing on', async () => {
  const args = [{ first_name: { value: 'Maya' } }];

  expect(
    await connectBridge().deliverCall(args, 'https://other.example'),
  ).toBeUndefined();
});

test('an event is accepted with the bare origin that Android reports', () => {
  const { driver, postMessage } = connectBridge();

  postMessage(EVENT, JOB_ORIGIN);

  expect(driver.handlePageEvent).toHaveBeenCalledWith(JOB_ORIGIN, 'press');
});

test.each([
  ['from a frame without the channel key', { channelKey: 'guess' }, JOB_ORIGIN],
  ['from another origin', {}, 'https://ads.example'],
  ['from another document', { documentId: 'second' }, JOB_ORIGIN],
  ['over the size limit', { event: 'x'.repeat(2_000_000) }, JOB_ORIGIN],
])('an event %s is dropped', (_description, overrides, frameUrl) => {
  const { driver, postMessage } = connectBridge();

  postMessage({ ...EVENT, ...overrides }, frameUrl);

  expect(driver.handlePageEvent).not.toHaveBeenCalled();
});

test('text that is not JSON is dropped', () => {
  const { bridge, driver } = connectBridge();

  bridge.handleMessage('{"type":', JOB_ORIGIN);

  expect(driver.handlePageEvent).not.toHaveBeenCalled();
});

test('a call fails when the next document loads', async () => {
  const { driver, postMessage } = connectBridge();
  const result = driver.attachPage.mock.lastCall[0].callMethod(
    'inspectPage',
    [],
  );

  postMessage({ type: 'ready', documentId: 'second' });

  await expect(result).rejects.toThrow('unloaded');
});

test('an HTTP error belongs to the next document only', () => {
  const { bridge, driver, postMessage } = connectBridge();

  bridge.handleHttpError(500);
  postMessage({ type: 'ready', documentId: 'second' });
  postMessage({ type: 'ready', documentId: 'third' });

  expect(driver.attachPage.mock.calls.map(([page]) => page.httpStatus)).toEqual(
    [200, 500, 200],
  );
});
