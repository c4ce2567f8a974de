import { test as base, type Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import path from 'node:path';
import type {
  FieldValue,
  FillOptions,
  FillScript,
  PageEvent,
} from '../../src/types';

declare global {
  interface Window {
    FillScript: FillScript;
    pageEvents: PageEvent[];
  }
}

export const SCRIPT_PATH = path.join(__dirname, '../../dist/fill-script.js');
const PAGE_URL = 'https://employer.test/apply';

let reactBundle: string | undefined;

/** A page that serves fixture markup, with the fill script injected at its start. */
export class EmployerPage {
  private markup = '';

  constructor(readonly page: Page) {}

  async start() {
    await this.page.addInitScript({ path: SCRIPT_PATH });
    await this.page.route('**/*', route =>
      route.fulfill({
        contentType: 'text/html; charset=utf-8',
        body:
          route.request().url() === PAGE_URL
            ? `<!doctype html>${this.markup}`
            : '',
      }),
    );
  }

  async open(markup: string) {
    this.markup = markup;
    await this.page.goto(PAGE_URL);
  }

  openForm(fieldMarkup: string) {
    return this.open(
      `<form>${fieldMarkup}<button>Submit application</button></form>`,
    );
  }

  /** Renders a component that reactForms.tsx registers under `formName`. */
  async openReactForm(formName: string) {
    reactBundle ??= buildSync({
      entryPoints: [path.join(__dirname, 'reactForms.tsx')],
      bundle: true,
      minify: true,
      tsconfigRaw: { compilerOptions: { jsx: 'react-jsx' } },
      write: false,
    }).outputFiles[0].text;
    await this.open(`<div id="root" data-form="${formName}"></div>`);
    await this.page.addScriptTag({ content: reactBundle });
    await this.page.locator('form').waitFor();
  }

  call<Method extends keyof FillScript>(
    method: Method,
    ...args: Parameters<FillScript[Method]>
  ) {
    return this.page.evaluate<Awaited<ReturnType<FillScript[Method]>>>(
      `FillScript.${method}(...${JSON.stringify(args)})`,
    );
  }

  async scanKinds() {
    return (await this.call('scanForm')).map(field => field.fieldKind);
  }

  async findFieldId(label: string) {
    const fields = await this.call('scanForm');
    const field = fields.find(candidate => candidate.label === label);
    if (!field) {
      throw new Error(
        `No field has the label "${label}": ${JSON.stringify(fields)}`,
      );
    }
    return field.fieldId;
  }

  /** Fills fields by label and returns their statuses in the same order. */
  async fill(
    valuesByLabel: Record<string, FieldValue>,
    options: FillOptions = {},
  ) {
    const entries = [];
    for (const [label, value] of Object.entries(valuesByLabel)) {
      entries.push([await this.findFieldId(label), { value }]);
    }
    return Object.values(
      await this.call('fillForm', Object.fromEntries(entries), options),
    );
  }

  async attachResume(label: string, chunks = [Buffer.from('%PDF-1.7')]) {
    for (const chunk of chunks) {
      await this.call('appendFileChunk', 'resume', chunk.toString('base64'));
    }
    return this.call('attachFile', await this.findFieldId(label), {
      fileKey: 'resume',
      fileName: 'resume.pdf',
      mimeType: 'application/pdf',
    });
  }

  /** Returns what the employer would receive from the form. */
  readPayload() {
    return this.page.evaluate(() =>
      Object.fromEntries(new FormData(document.forms[0])),
    );
  }

  async readReactState() {
    return JSON.parse(
      (await this.page.locator('form').getAttribute('data-state')) ?? '',
    );
  }

  watch() {
    return this.page.evaluate(() => {
      window.pageEvents = [];
      window.FillScript.watchPage(event => window.pageEvents.push(event));
    });
  }

  async listEvents(type: PageEvent['type']) {
    const events = await this.page.evaluate(() => window.pageEvents);
    return events.filter(event => event.type === type);
  }
}

// Tests share one tab, because a new document resets the script and costs far less.
export const test = base.extend<object, { employer: EmployerPage }>({
  employer: [
    async ({ browser }, provide) => {
      const employer = new EmployerPage(await browser.newPage());
      await employer.start();
      await provide(employer);
    },
    { scope: 'worker' },
  ],
});

export { expect } from '@playwright/test';
