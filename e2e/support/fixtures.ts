import {type BrowserContext, test as base, expect, type Page} from '@playwright/test';
import {setServerClock} from '../../dev/devApi';
import type {PreviewOptions} from '../../dev/preview/previewGlobals';
import {NOW} from '../../test/factories';
import {type DevServer, startDevServer} from './devServer';
import {getApiPort} from './ports';
import type {TestUser} from './users';

/** Opens the app as on a phone of its own, signed in as `user` or freshly installed. */
export type OpenApp = (
  user?: TestUser,
  options?: PreviewOptions,
  /** Runs before the app loads, so that it can intercept the first requests. */
  preparePage?: (page: Page) => Promise<unknown>,
) => Promise<Page>;

/** Chromium logs each refused or failed request as an error, which offline tests cause on purpose. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export const test = base.extend<{server: DevServer; openApp: OpenApp}, {workerServer: DevServer}>({
  // Each worker has its own server, because tests move the server's clock.
  workerServer: [
    async ({}, provide, {parallelIndex}) => {
      const server = await startDevServer(getApiPort(parallelIndex));
      await provide(server);
      await server.stop();
    },
    {scope: 'worker', timeout: 180_000},
  ],

  async server({workerServer}, provide) {
    await setServerClock(workerServer.client, NOW);
    await provide(workerServer);
  },

  async openApp({browser, server}, provide) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await provide(async (user, options, preparePage) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      page.on('console', message => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
          errors.push(message.text());
        }
      });
      const previewOptions: PreviewOptions = {
        apiUrl: server.url,
        isMenuVisible: false,
        session: user?.session,
        journalSecret: user?.journalSecret,
        ...options,
      };
      await page.addInitScript(value => (window.previewOptions = value), previewOptions);
      await preparePage?.(page);
      await page.goto('/');
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(errors, 'errors in the browser console').toEqual([]);
  },
});

export {expect};
