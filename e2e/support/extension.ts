import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import type { BrowserContext, Page } from '@playwright/test';

import type { ApiUser } from './apiUser';
import { environment } from './environment';
import { expect, test as base } from './fixtures';

/** The built extension in a Chromium profile of its own. */
export class Extension {
  constructor(
    readonly context: BrowserContext,
    private readonly id: string,
    /** The tab in which the user browses. */
    readonly tab: Page,
  ) {}

  /**
   * Presses the toolbar button, which grants `activeTab`. Playwright cannot control the bubble
   * that opens, so this returns the same page in a background tab.
   */
  async openPopup(): Promise<Page> {
    const popup = await this.context.newPage();
    await this.tab.bringToFront();
    const session = await this.context.browser()!.newBrowserCDPSession();
    const { targetInfos } = await session.send('Target.getTargets', {
      filter: [{ type: 'tab' }],
    });
    const { targetId } = targetInfos.find(
      target => target.url === this.tab.url(),
    )!;
    await session.send('Extensions.triggerAction', { id: this.id, targetId });
    await popup.goto(`chrome-extension://${this.id}/popup.html`);
    return popup;
  }

  /** Opens `url` and signs in with the password. Returns the popup. */
  async signInAt(
    url: string,
    user: Pick<ApiUser, 'email' | 'password'>,
  ): Promise<Page> {
    await this.tab.goto(url);
    const popup = await this.openPopup();
    await popup.getByLabel('E-mail').fill(user.email);
    await popup.getByLabel('Password').fill(user.password);
    await popup.getByRole('button', { name: 'Sign in' }).click();
    return popup;
  }

  async autofillPage(url: string, user: ApiUser): Promise<Page> {
    const popup = await this.signInAt(url, user);
    await popup.getByRole('button', { name: 'Autofill this page' }).click();
    return popup;
  }

  async stopServiceWorker(): Promise<void> {
    const session = await this.context.newCDPSession(this.tab);
    let hasStopped = false;
    session.on('ServiceWorker.workerVersionUpdated', ({ versions }) => {
      hasStopped ||= versions.some(
        version => version.runningStatus === 'stopped',
      );
    });
    await session.send('ServiceWorker.enable');
    await session.send('ServiceWorker.stopAllWorkers');
    await expect.poll(() => hasStopped).toBe(true);
  }
}

export const test = base.extend<
  { extension: Extension },
  { extensionDirectory: string }
>({
  extensionDirectory: [
    async ({}, provideValue, { project, workerIndex }) => {
      const directory = path.join(
        project.outputDir,
        `extension-${workerIndex}`,
      );
      await promisify(execFile)(
        'npx',
        ['tsx', 'companion/extension/build.ts', '--outdir', directory],
        {
          cwd: path.resolve(__dirname, '../..'),
          env: { ...process.env, API_URL: environment.API_URL },
        },
      );
      await provideValue(directory);
    },
    { scope: 'worker' },
  ],

  extension: async (
    { playwright, launchOptions, extensionDirectory },
    provideValue,
  ) => {
    const context = await playwright.chromium.launchPersistentContext('', {
      ...launchOptions,
      args: [...launchOptions.args!, '--enable-unsafe-extension-debugging'],
      ignoreDefaultArgs: ['--disable-extensions'],
    });
    const session = await context.browser()!.newBrowserCDPSession();
    const { id } = await session.send('Extensions.loadUnpacked', {
      path: extensionDirectory,
    });
    await provideValue(new Extension(context, id, context.pages()[0]));
    await context.close();
  },
});
