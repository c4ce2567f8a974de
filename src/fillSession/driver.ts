import type { PageEvent } from '../../fill-script/src/types';
import type { FieldEdit } from '../api/generated';
import { groupFields } from './fields';
import { listJobOrigins } from './origins';
import { PageController } from './pageController';
import { pageEventSchema } from './pageSchemas';
import {
  INITIAL_STATE,
  SessionStore,
  type FillSessionHost,
} from './sessionStore';
import type { FillSessionState, PageTransport } from './types';

/** How often a host calls `renewLease` and retries its outbox. */
export const HEARTBEAT_INTERVAL_MS = 30_000;

/**
 * Runs one application in a browser that the user controls: the phone's web view or a tab of the
 * extension. It fills the form and records what the user does with it. It never submits.
 */
export class FillSessionDriver {
  private readonly store: SessionStore;
  private page: PageController | null = null;
  private revealedFieldId: string | null = null;

  constructor(
    private readonly host: FillSessionHost,
    savedState = INITIAL_STATE,
  ) {
    this.store = new SessionStore(host, savedState);
  }

  getState(): FillSessionState {
    return this.store.state;
  }

  async openSession(jobId: string): Promise<void> {
    const { api, outbox } = this.host;
    this.store.updateState(INITIAL_STATE);
    try {
      // An earlier session's press or confirmation decides whether this one may open.
      await outbox.sendEntries();
      const session = await api.openSession(jobId);
      if (this.store.state.status === 'ended') {
        await outbox.addEntries(session.id, [{ type: 'close' }]);
        return;
      }
      const { job, possiblySent } = session.application;
      this.store.updateState({
        session,
        status: possiblySent ? 'possiblySent' : 'active',
        approvedOrigins: listJobOrigins(job.applyUrl),
      });
    } catch (error) {
      if (this.store.state.status !== 'ended') {
        this.store.recordError(error, 'failed');
      }
    }
  }

  async closeSession(): Promise<void> {
    this.store.updateState({ status: 'ended' });
    if (this.store.state.session) {
      await this.store.enqueueRequests({ type: 'close' });
    }
  }

  /** A network failure is ignored here: the lease outlasts many heartbeats. */
  async renewLease(): Promise<void> {
    const holdsLease = () =>
      ['active', 'possiblySent'].includes(this.store.state.status);
    if (holdsLease()) {
      await this.host.api
        .renewSession(this.store.getSession().id)
        .catch(error => holdsLease() && this.store.applyConflict(error));
    }
  }

  /** Call for each new top-level document, once the fill script runs in it. */
  attachPage(transport: PageTransport): void {
    this.page?.detachDocument();
    this.page = new PageController(transport, this.store);
    this.store.updateState({
      pageOrigin: transport.origin,
      pageStatus: 'loading',
      fields: [],
    });
    this.store.resetKnownErrors();
    this.refreshPage();
  }

  detachPage(): void {
    this.page?.detachDocument();
    this.page = null;
    this.store.updateState({
      pageOrigin: null,
      pageStatus: 'loading',
      fields: [],
    });
  }

  /** `origin` is the sender's, as the browser reports it. `data` is untrusted. */
  handlePageEvent(origin: string, data: unknown): void {
    const { data: event } = pageEventSchema.safeParse(data);
    if (!event || !this.store.isActive()) {
      return;
    }
    if (event.type !== 'page_changed') {
      this.handleUserEvent(origin, event);
    } else if (this.page) {
      this.store.recordSubmitOutcome(
        event.snapshot,
        this.page.transport.httpStatus,
      );
      this.page.scheduleRefresh();
    }
  }

  refreshPage(): void {
    this.store.updateState({ errorMessage: null });
    this.page?.scheduleRefresh();
  }

  approveOrigin(origin: string): void {
    this.store.updateState({
      approvedOrigins: [
        ...new Set([...this.store.state.approvedOrigins, origin]),
      ],
    });
    this.refreshPage();
  }

  revokeOrigins(): void {
    this.store.updateState({ approvedOrigins: [] });
  }

  async revealField(fieldId: string): Promise<void> {
    this.revealedFieldId = fieldId;
    // Scrolling fails only when the document has gone, and then there is nothing to show.
    await this.page?.client.revealField(fieldId).catch(() => undefined);
  }

  async revealNextMissingField(): Promise<void> {
    const { missingFields } = groupFields(this.store.state.fields);
    const index = missingFields.findIndex(
      field => field.fieldId === this.revealedFieldId,
    );
    const nextField = missingFields[index + 1] ?? missingFields[0];
    if (nextField) {
      await this.revealField(nextField.fieldId);
    }
  }

  /** Stores an answer from the host's editor and writes it. False when the page did not accept it. */
  async editField(edit: FieldEdit): Promise<boolean> {
    const { api, outbox } = this.host;
    await outbox.sendEntries();
    this.store.setApplication(
      await api.updateField(this.store.getSession().application.id, edit),
    );
    const field = this.store.state.fields.find(
      ({ fieldId }) => fieldId === edit.fieldId,
    );
    return field && this.page ? this.page.overwriteField(field, edit) : false;
  }

  /** The user says that the application reached the employer. */
  async markSent(): Promise<void> {
    await this.host.outbox.sendEntries();
    await this.host.api.markSent(this.store.getSession().application.id);
    this.store.updateState({ status: 'submitted', lastPress: null });
  }

  /** The user says that a press with no confirmation sent nothing, so filling continues. */
  markNotSent(): void {
    if (this.store.state.status === 'possiblySent') {
      this.store.updateState({ status: 'active' });
    }
    this.store.recordRejection();
    this.refreshPage();
  }

  private handleUserEvent(
    origin: string,
    event: Exclude<PageEvent, { type: 'page_changed' }>,
  ): void {
    if (!this.store.isApproved(origin)) {
      return;
    }
    switch (event.type) {
      case 'field_edited':
        this.store.enqueueRequests({
          type: 'report',
          fields: [{ ...event.field, value: event.value, editedByUser: true }],
        });
        this.page?.handleUserEdit(event.field.fieldId);
        this.page?.scheduleRefresh();
        break;
      case 'submit_pressed':
        this.store.recordPress(event.snapshot, event.isAmbiguous);
        this.page?.handleSubmitPress();
        break;
      case 'submit_rejected':
        this.store.resetKnownErrors();
        this.page?.scheduleRefresh();
        break;
    }
  }
}
