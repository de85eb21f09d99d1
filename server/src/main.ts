import { runCommand } from "./cli/command.ts";
import { environmentSchema, parseEnvironment } from "./config.ts";
import { createLogger } from "./logger.ts";
import { startServer } from "./server.ts";
import { createServices } from "./services.ts";

await runCommand(async () => {
  const config = parseEnvironment(environmentSchema, process.env);
  const logger = createLogger();
  // graphile-worker does not await the query that records a job's result. When a database outage
  // fails that query the process must go on; unlockAbandonedJobs runs the job again.
  process.on("unhandledRejection", (err) => logger.error({ err }, "unhandled rejection"));
  const server = await startServer(await createServices(config, logger));
  logger.info({ host: config.HOST, port: server.port }, "listening");

  const signal = await new Promise<NodeJS.Signals>((resolve) => {
    process.once("SIGTERM", resolve).once("SIGINT", resolve);
  });
  logger.info({ signal }, "shutting down");
  await server.close();
});
