import { test as baseTest, expect } from "@playwright/test";

import { startTestServer, type TestServer } from "../../server/test/support/testServer.ts";
import { launchApp, type OpenApp } from "./app.ts";

interface Fixtures {
  /** With `test.use({ runsWorker: false })`, jobs wait for `server.runJobs()`. */
  runsWorker: boolean;
  /** The real server, in this process, on a database of the test's own. */
  server: TestServer;
  /** Opens the app on a new device. Call it again for a second user. */
  openApp: OpenApp;
}

export const test = baseTest.extend<Fixtures>({
  runsWorker: [true, { option: true }],

  server: async ({ runsWorker }, provide) => {
    const server = await startTestServer({ runsWorker });
    await provide(server);
    await server.close();
  },

  openApp: async ({ browser, server }, provide) => {
    const pageErrors: Error[] = [];
    await provide((options = {}) =>
      launchApp(browser, server, options, (error) => pageErrors.push(error)),
    );
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(
      pageErrors.map((error) => error.stack ?? error.message),
      "uncaught errors",
    ).toEqual([]);
  },
});

export { expect };
