// Dev entry: the real server with a local SMTP server and a stand-in for Google.
import { runCommand } from "../src/cli/command.ts";
import { environmentSchema, parseEnvironment } from "../src/config.ts";
import { createGoogleVerifier } from "../src/integrations/google/googleVerifier.ts";
import { createLogger } from "../src/logger.ts";
import { startServer } from "../src/server.ts";
import { createServices } from "../src/services.ts";
import { DEV_DATABASE_URL } from "./databases.ts";
import { createDevRouter } from "./devRouter.ts";
import { startGoogleIssuer } from "./googleIssuer.ts";
import { startMailServer } from "./mailServer.ts";
import { DEV_PHOTO_DIRECTORY } from "./photoDirectory.ts";

await runCommand(async () => {
  const googleIssuer = await startGoogleIssuer();
  const mailServer = await startMailServer({
    onMail: ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`),
  });
  const config = parseEnvironment(environmentSchema, {
    MAIL_FROM: "Asimon <hello@asimon.example>",
    PUBLIC_URL: "http://localhost:3000",
    // Phones connect over the local network.
    HOST: "0.0.0.0",
    RATE_LIMIT_MULTIPLIER: "10",
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
    SMTP_URL: mailServer.url,
    PHOTO_DIRECTORY: DEV_PHOTO_DIRECTORY,
  });
  // Request logs would bury the sign-in codes.
  const logger = createLogger().child({}, { level: "warn" });
  const services = await createServices(config, logger);
  // With GOOGLE_CLIENT_IDS set, phones sign in with Google itself.
  services.googleVerifier ??= createGoogleVerifier({
    clientIds: [googleIssuer.clientId],
    keySetUrl: googleIssuer.keySetUrl,
  });

  const { port } = await startServer(services, { middleware: [createDevRouter(googleIssuer)] });
  console.log(`The API is listening on port ${port}.`);
});
