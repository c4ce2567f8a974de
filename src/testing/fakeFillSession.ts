import type {
  FillValues,
  FormField,
  PageSnapshot,
} from '../../fill-script/src/types';
import type { ApiError } from '../api/errors';
import type { SessionValue } from '../api/generated';
import { FillSessionDriver } from '../fillSession/driver';
import { Outbox, type OutboxEntry } from '../fillSession/outbox';
import type { PageMethod, PageTransport } from '../fillSession/types';

export const JOB_ORIGIN = 'https://careers.halden.example';
export const OFFLINE_ERROR: ApiError = {
  status: null,
  code: 'offline',
  message: 'Offline',
};
export const FIRST_NAME = buildField('first_name', { fieldKind: 'first_name' });
export const CONFIRMATION_PAGE: Partial<PageSnapshot> = {
  state: 'confirmation',
  fields: [],
  nextAction: 'none',
  confirmationMessages: ['Thank you for applying'],
};

export function buildField(
  fieldId: string,
  overrides: Partial<FormField> = {},
): FormField {
  return {
    fieldId,
    label: fieldId,
    controlType: 'text',
    required: true,
    fieldKind: 'question',
    ...overrides,
  };
}

export function buildSnapshot(
  overrides: Partial<PageSnapshot> = {},
): PageSnapshot {
  return {
    url: `${JOB_ORIGIN}/jobs/1`,
    state: 'form',
    fields: [FIRST_NAME],
    values: {},
    hasVisibleCaptcha: false,
    hasCookieDialog: false,
    hasRepeatedSection: false,
    embeddedFormUrl: null,
    nextAction: 'submit',
    validationErrors: [],
    asksForEmailedCode: false,
    confirmationMessages: [],
    ...overrides,
  };
}

export function buildFillSession(applicationOverrides = {}) {
  const job = {
    title: 'Product Designer',
    company: 'Halden Freight',
    applyUrl: `${JOB_ORIGIN}/jobs/1`,
  };
  return {
    id: 'session-1',
    application: {
      id: 'application-1',
      jobId: 'job-1',
      job,
      fields: [],
      ...applicationOverrides,
    },
    entryCounts: { work: 0, education: 0 },
  };
}

/** The fakes never wait on a timer, so one macrotask lets the driver finish its work. */
export function waitUntilIdle(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve));
}

/** A document whose fill script accepts every value. */
export class FakePage implements PageTransport {
  readonly calls: { method: PageMethod; args: unknown[] }[] = [];
  readonly replaceUrl = jest.fn();
  httpStatus = 200;
  snapshot: PageSnapshot;

  constructor(
    overrides: Partial<PageSnapshot> = {},
    readonly origin = JOB_ORIGIN,
  ) {
    this.snapshot = buildSnapshot(overrides);
  }

  listArguments(method: PageMethod): unknown[][] {
    return this.calls
      .filter(call => call.method === method)
      .map(call => call.args);
  }

  async callMethod(method: PageMethod, args: unknown[]): Promise<unknown> {
    this.calls.push({ method, args });
    switch (method) {
      case 'inspectPage':
      case 'waitForStablePage':
        return this.snapshot;
      case 'fillForm':
        return this.fillForm(args[0] as FillValues);
      case 'addEntries':
        return args[0];
      case 'attachFile':
        this.snapshot.values[args[0] as string] = {
          value: 'resume.pdf',
          origin: 'script',
        };
        return 'filled';
      default:
        return method === 'openApplication';
    }
  }

  private fillForm(values: FillValues) {
    const fields = this.snapshot.fields.filter(
      field => values[field.fieldId] && field.controlType !== 'file',
    );
    for (const { fieldId } of fields) {
      this.snapshot.values[fieldId] = {
        value: values[fieldId].value,
        origin: 'script',
      };
    }
    return Object.fromEntries(fields.map(({ fieldId }) => [fieldId, 'filled']));
  }
}

export function createFakeApi(values: Record<string, SessionValue> = {}) {
  const session = buildFillSession();
  return {
    openSession: jest.fn().mockResolvedValue(session),
    renewSession: jest.fn().mockResolvedValue(null),
    closeSession: jest.fn(),
    resolveValues: jest.fn().mockResolvedValue({
      values: {
        first_name: { value: 'Maya', source: 'profile', evidence: [] },
        ...values,
      },
    }),
    reportFields: jest.fn().mockResolvedValue(session.application),
    recordEvent: jest.fn(),
    getFile: jest.fn(),
    updateField: jest.fn().mockResolvedValue(session.application),
    markSent: jest.fn(),
  };
}

export function createOutboxStorage() {
  let storedEntries: OutboxEntry[] = [];
  return {
    loadEntries: async () => storedEntries,
    async saveEntries(entries: OutboxEntry[]) {
      storedEntries = entries;
    },
  };
}

export function createTestDriver(api = createFakeApi()) {
  return new FillSessionDriver({
    api,
    outbox: new Outbox(createOutboxStorage(), api),
    onStateChange() {},
  });
}

/** Opens a session and lets the driver work on `page`. */
export async function startSession(
  page = new FakePage(),
  api = createFakeApi(),
) {
  const driver = createTestDriver(api);

  function loadPage(nextPage: FakePage) {
    driver.attachPage(nextPage);
    return waitUntilIdle();
  }

  await driver.openSession('job-1');
  await loadPage(page);
  return {
    driver,
    api,
    page,
    loadPage,
    listEvents: () => api.recordEvent.mock.calls.map(([, type]) => type),
    pressSubmit() {
      driver.handlePageEvent(page.origin, {
        type: 'submit_pressed',
        isAmbiguous: false,
        snapshot: page.snapshot,
      });
      return waitUntilIdle();
    },
  };
}
