import { isApiError } from '../api/errors';
import type { ReportedField, SessionEvent } from '../api/generated';
import { createTaskQueue } from './taskQueue';
import type { FillSessionApi } from './types';

export type OutboxRequest =
  | { type: 'report'; fields: ReportedField[] }
  | { type: SessionEvent['type'] }
  | { type: 'close' };

export type OutboxEntry = OutboxRequest & { sessionId: string };

export interface OutboxStorage {
  loadEntries(): Promise<OutboxEntry[]>;
  saveEntries(entries: OutboxEntry[]): Promise<void>;
}

/** After a 401, the user's next sign-in can still deliver the entry. */
const RETRYABLE_STATUSES = [401, 429];

function isRetryable(error: unknown, entry: OutboxEntry): boolean {
  if (
    !isApiError(error) ||
    error.status === null ||
    RETRYABLE_STATUSES.includes(error.status)
  ) {
    return true;
  }
  // A report that the server cannot process must not block the press that follows it.
  return error.status >= 500 && entry.type !== 'report';
}

/**
 * Requests that must reach the server, in order, even after a network failure or a restart.
 * An entry is stored before it is sent, and the host calls `sendEntries` again to retry.
 */
export class Outbox {
  private readonly runStorageTask = createTaskQueue();
  private readonly runSendTask = createTaskQueue();

  constructor(
    private readonly storage: OutboxStorage,
    private readonly api: FillSessionApi,
  ) {}

  async addEntries(
    sessionId: string,
    requests: OutboxRequest[],
  ): Promise<void> {
    const newEntries = requests.map(request => ({ ...request, sessionId }));
    await this.updateEntries(entries => [...entries, ...newEntries]);
    await this.sendEntries();
  }

  /** Resolves to true when the outbox is empty, and to false when an entry needs a retry. */
  sendEntries(): Promise<boolean> {
    return this.runSendTask(async () => {
      for (;;) {
        const [entry] = await this.runStorageTask(() =>
          this.storage.loadEntries(),
        );
        if (!entry) {
          return true;
        }
        try {
          await this.sendEntry(entry);
        } catch (error) {
          if (isRetryable(error, entry)) {
            return false;
          }
        }
        await this.updateEntries(entries => entries.slice(1));
      }
    });
  }

  private sendEntry(entry: OutboxEntry): Promise<unknown> {
    switch (entry.type) {
      case 'report':
        return this.api.reportFields(entry.sessionId, entry.fields);
      case 'close':
        return this.api.closeSession(entry.sessionId);
      default:
        return this.api.recordEvent(entry.sessionId, entry.type);
    }
  }

  private updateEntries(
    update: (entries: OutboxEntry[]) => OutboxEntry[],
  ): Promise<void> {
    return this.runStorageTask(async () =>
      this.storage.saveEntries(update(await this.storage.loadEntries())),
    );
  }
}
