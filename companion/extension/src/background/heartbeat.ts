import { HEARTBEAT_INTERVAL_MS } from '../../../../src/fillSession/driver';
import { isPaused, loadLocalItem } from '../storage';
import { outbox } from './sessionClient';
import { sessionsPromise } from './sessions';

/** An alarm wakes a stopped service worker, which a timer would not. */
export async function startHeartbeat(): Promise<void> {
  await chrome.alarms.create({
    periodInMinutes: HEARTBEAT_INTERVAL_MS / 60_000,
  });
  await outbox.sendEntries();
}

/** Retries the outbox and renews leases, until neither needs it. */
export async function runHeartbeat(): Promise<void> {
  const isOutboxEmpty = await outbox.sendEntries();
  const token = await loadLocalItem('token');
  const drivers = [...(await sessionsPromise).values()].map(
    session => session.driver,
  );
  if (!token || (isOutboxEmpty && drivers.length === 0)) {
    await chrome.alarms.clearAll();
    return;
  }
  await Promise.all(
    drivers
      .filter(driver => !isPaused(driver.getState()))
      .map(driver => driver.renewLease()),
  );
}
