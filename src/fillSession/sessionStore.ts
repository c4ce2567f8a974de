import type { PageSnapshot } from '../../fill-script/src/types';
import { getErrorMessage, isApiError } from '../api/errors';
import type { ApplicationDetail, FillSession } from '../api/generated';
import { buildReport } from './fields';
import type { Outbox, OutboxRequest } from './outbox';
import { classifySubmitOutcome, describePress } from './submitOutcome';
import type { FillSessionApi, FillSessionState, SessionStatus } from './types';

export interface FillSessionHost {
  api: FillSessionApi;
  outbox: Outbox;
  onStateChange(state: FillSessionState): void;
}

export const INITIAL_STATE: FillSessionState = {
  status: 'opening',
  session: null,
  approvedOrigins: [],
  pageOrigin: null,
  pageStatus: 'loading',
  fields: [],
  hasCaptcha: false,
  navigationCount: 0,
  hasReachedForm: false,
  lastPress: null,
  confirmationMessage: null,
  errorMessage: null,
};

const STATUS_BY_ERROR_CODE: Partial<Record<string, SessionStatus>> = {
  already_submitted: 'alreadySent',
  being_submitted: 'beingSent',
  job_closed: 'jobClosed',
};

/** The state of a fill session, and the transitions that the server must also record. */
export class SessionStore {
  constructor(
    readonly host: FillSessionHost,
    public state: FillSessionState,
  ) {}

  getSession(): FillSession {
    if (!this.state.session) {
      throw new Error(
        `No fill session is open in status "${this.state.status}"`,
      );
    }
    return this.state.session;
  }

  isActive(): boolean {
    return this.state.status === 'active';
  }

  isApproved(origin: string): boolean {
    return this.state.approvedOrigins.includes(origin);
  }

  updateState(changes: Partial<FillSessionState>): void {
    this.state = { ...this.state, ...changes };
    this.host.onStateChange(this.state);
  }

  setApplication(application: ApplicationDetail): void {
    this.updateState({ session: { ...this.getSession(), application } });
  }

  /** Applies a 409 that forbids submitting this form. Returns false for any other error. */
  applyConflict(error: unknown): boolean {
    const status = isApiError(error)
      ? STATUS_BY_ERROR_CODE[error.code]
      : undefined;
    if (status) {
      this.updateState({ status });
    }
    return status !== undefined;
  }

  recordError(error: unknown, status = this.state.status): void {
    if (!this.applyConflict(error)) {
      this.updateState({ status, errorMessage: getErrorMessage(error) });
    }
  }

  enqueueRequests(...requests: OutboxRequest[]): Promise<void> {
    return this.host.outbox.addEntries(this.getSession().id, requests);
  }

  recordPress(snapshot: PageSnapshot, isAmbiguous: boolean): void {
    this.enqueueRequests(
      { type: 'report', fields: buildReport(snapshot) },
      { type: 'submit_pressed' },
    );
    this.updateState({ lastPress: describePress(snapshot, isAmbiguous) });
  }

  /** After the form has validated again, an error counts even if the press already saw its text. */
  resetKnownErrors(): void {
    const { lastPress } = this.state;
    this.updateState({
      lastPress: lastPress && { ...lastPress, errorKeys: [] },
    });
  }

  recordRejection(): void {
    const { lastPress } = this.state;
    if (lastPress?.isPending) {
      this.enqueueRequests({ type: 'submit_rejected' });
      this.updateState({ lastPress: { ...lastPress, isPending: false } });
    }
  }

  /** Records what `snapshot` proves about the last press. Without a press it proves nothing. */
  recordSubmitOutcome(snapshot: PageSnapshot, httpStatus: number): void {
    const { lastPress } = this.state;
    if (!lastPress || !this.isActive()) {
      return;
    }
    const outcome = classifySubmitOutcome(lastPress, snapshot, httpStatus);
    if (outcome.type === 'rejected') {
      this.recordRejection();
    } else if (outcome.type === 'confirmed') {
      this.enqueueRequests({ type: 'confirmed' });
      this.updateState({
        status: 'submitted',
        lastPress: null,
        confirmationMessage: outcome.message,
      });
    }
  }
}
