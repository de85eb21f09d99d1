import { afterAll, beforeEach } from "vitest";
import { clearDatabase } from "./testDatabase.ts";
import { startTestServer, type TestServerOptions } from "./testServer.ts";

/** Starts one server for the test file. Each test gets empty tables and the initial services. */
export async function useTestServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  const initialServices = { ...server.services };
  beforeEach(async () => {
    Object.assign(server.services, initialServices);
    server.clock.reset();
    server.mailServer.mails.length = 0;
    server.logLines.length = 0;
    await clearDatabase(server.database);
  });
  afterAll(() => server.close());
  return server;
}
