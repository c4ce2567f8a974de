import type { Job } from '../../../../src/api/generated';
import { INITIAL_STATE } from '../../../../src/fillSession/sessionStore';
import { postRequest } from '../api';
import {
  ensureTabRecordKey,
  listRecordedTabIds,
  loadTabRecord,
} from '../tabRecords';
import { describeJobLink } from './jobLink';
import { TabSession } from './tabSession';

async function restoreSessions(): Promise<Map<number, TabSession>> {
  const sessions = new Map<number, TabSession>();
  for (const tabId of await listRecordedTabIds()) {
    const record = await loadTabRecord(tabId);
    if (record) {
      sessions.set(tabId, new TabSession(tabId, record));
    }
  }
  return sessions;
}

/** The sessions by tab ID, restored each time the service worker starts. */
export const sessionsPromise = restoreSessions();

export async function findSession(
  tabId: number,
): Promise<TabSession | undefined> {
  return (await sessionsPromise).get(tabId);
}

export async function endSession(tabId: number): Promise<void> {
  const sessions = await sessionsPromise;
  const session = sessions.get(tabId);
  sessions.delete(tabId);
  await session?.driver.closeSession();
}

export async function startSession(tabId: number): Promise<void> {
  const link = await describeJobLink(tabId);
  const job = await postRequest<Job>('/jobs/links', link);
  await endSession(tabId);
  await ensureTabRecordKey();
  const session = new TabSession(tabId, {
    postingUrl: link.url,
    state: INITIAL_STATE,
  });
  (await sessionsPromise).set(tabId, session);
  await session.driver.openSession(job.id);
  await session.followTab();
}
