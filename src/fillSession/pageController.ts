import type { FormField, PageSnapshot } from '../../fill-script/src/types';
import type { FieldEdit } from '../api/generated';
import { buildFieldMarks, buildFieldState, buildReport } from './fields';
import { FormFiller } from './formFiller';
import { PageClient, WriteRefusedError } from './pageClient';
import { classifyPage } from './pageStatus';
import type { SessionStore } from './sessionStore';
import { createTaskQueue } from './taskQueue';
import type { PageTransport } from './types';

const MAX_NAVIGATION_COUNT = 5;

/** Takes one document to its form, fills each step that it shows, and publishes what it holds. */
export class PageController {
  readonly client: PageClient;
  private readonly filler: FormFiller;
  private readonly runTask = createTaskQueue();
  /** Many forms keep showing a field's error until the next press, even after it was corrected. */
  private readonly editedFieldIds = new Set<string>();
  private isAttached = true;
  private isRefreshQueued = false;
  private hasDismissedCookieDialog = false;

  constructor(
    readonly transport: PageTransport,
    private readonly store: SessionStore,
  ) {
    this.client = new PageClient(transport, () => this.isWritable());
    this.filler = new FormFiller(
      this.client,
      store.host.api,
      store.getSession(),
    );
  }

  detachDocument(): void {
    this.isAttached = false;
  }

  /** Reads the page again and acts on it. Calls during a refresh are merged into one more. */
  scheduleRefresh(): void {
    if (this.isRefreshQueued) {
      return;
    }
    this.isRefreshQueued = true;
    this.runTask(async () => {
      this.isRefreshQueued = false;
      if (this.isCurrent()) {
        await this.refreshPage();
      }
    }).catch(error => {
      if (this.isCurrent() && !(error instanceof WriteRefusedError)) {
        this.store.recordError(error);
      }
    });
  }

  handleUserEdit(fieldId: string): void {
    this.filler.releaseField(fieldId);
    this.editedFieldIds.add(fieldId);
  }

  handleSubmitPress(): void {
    this.editedFieldIds.clear();
  }

  async overwriteField(field: FormField, edit: FieldEdit): Promise<boolean> {
    const status = await this.runTask(() =>
      this.filler.overwriteField(field, edit),
    );
    this.editedFieldIds.add(field.fieldId);
    this.scheduleRefresh();
    return status === 'filled';
  }

  private isCurrent(): boolean {
    return this.isAttached && this.store.isActive();
  }

  /** A pending press blocks writes: refilling a form that reset itself invites a second submission. */
  private isWritable(): boolean {
    return (
      this.isCurrent() &&
      this.store.isApproved(this.transport.origin) &&
      !this.store.state.lastPress?.isPending
    );
  }

  private async refreshPage(): Promise<void> {
    if (this.store.state.lastPress) {
      // Without waiting for a stable page, since the user may leave as soon as a confirmation shows.
      this.store.recordSubmitOutcome(
        await this.client.inspectPage(),
        this.transport.httpStatus,
      );
    }
    const snapshot = await this.readStablePage();
    this.store.recordSubmitOutcome(snapshot, this.transport.httpStatus);
    if (this.isWritable() && snapshot.state === 'form') {
      await this.fillStep();
    } else if (!(await this.navigateToForm(snapshot))) {
      await this.publishPage(snapshot);
    }
  }

  private async readStablePage(): Promise<PageSnapshot> {
    const snapshot = await this.client.waitForStablePage();
    if (
      !snapshot.hasCookieDialog ||
      this.hasDismissedCookieDialog ||
      !this.isWritable()
    ) {
      return snapshot;
    }
    this.hasDismissedCookieDialog = await this.client.dismissCookieDialog();
    return this.hasDismissedCookieDialog
      ? this.client.waitForStablePage()
      : snapshot;
  }

  /** Follows an embedded form or an Apply button. Returns false when it did neither. */
  private async navigateToForm({
    embeddedFormUrl,
    nextAction,
  }: PageSnapshot): Promise<boolean> {
    const { navigationCount, hasReachedForm } = this.store.state;
    // An Apply button that the user browses to from the form can belong to another job.
    const shouldPressApply = nextAction === 'apply' && !hasReachedForm;
    const canNavigate =
      this.isWritable() && navigationCount < MAX_NAVIGATION_COUNT;
    if (!canNavigate || !(embeddedFormUrl || shouldPressApply)) {
      return false;
    }
    this.store.updateState({
      navigationCount: navigationCount + 1,
      pageStatus: 'loading',
    });
    if (embeddedFormUrl) {
      this.detachDocument();
      this.transport.replaceUrl(embeddedFormUrl);
      return true;
    }
    const wasPressed = await this.client.openApplication();
    if (wasPressed) {
      this.scheduleRefresh();
    }
    return wasPressed;
  }

  private async fillStep(): Promise<void> {
    const snapshot = await this.filler.prepareStep();
    if (!this.isWritable() || !this.filler.hasFieldsToFill(snapshot)) {
      await this.publishPage(snapshot);
      return;
    }
    const { api, outbox } = this.store.host;
    this.store.updateState({ pageStatus: 'filling', hasReachedForm: true });
    // The server must have the user's edits before it resolves the same fields again.
    await outbox.sendEntries();
    const filledSnapshot = await this.filler.fillStep(snapshot);
    await this.publishPage(filledSnapshot);
    if (this.isWritable()) {
      const sessionId = this.store.getSession().id;
      this.store.setApplication(
        await api.reportFields(sessionId, buildReport(filledSnapshot)),
      );
    }
  }

  private async publishPage(snapshot: PageSnapshot): Promise<void> {
    if (!this.isCurrent()) {
      return;
    }
    const { origin, httpStatus } = this.transport;
    const fields = snapshot.fields.map(field =>
      this.describeField(field, snapshot),
    );
    this.store.updateState({
      pageStatus: classifyPage(
        snapshot,
        httpStatus,
        this.store.isApproved(origin),
      ),
      fields,
      hasCaptcha: snapshot.hasVisibleCaptcha,
      errorMessage: null,
    });
    if (this.isWritable()) {
      await this.client.markFields(buildFieldMarks(fields));
    }
  }

  private describeField(
    field: FormField,
    { values, validationErrors }: PageSnapshot,
  ) {
    const { fieldId } = field;
    const validationError = validationErrors.find(
      error => error.fieldId === fieldId,
    );
    return buildFieldState(field, {
      current: values[fieldId],
      written: this.filler.getWrittenValue(fieldId),
      employerMessage: this.editedFieldIds.has(fieldId)
        ? undefined
        : validationError?.message,
    });
  }
}
