import { grantModeratorRole } from "../features/moderation/queries.ts";
import { readEmailArgument, runDatabaseCommand } from "./command.ts";

await runDatabaseCommand(async (database) => {
  const email = readEmailArgument("npm run grant-moderator -- <email>");
  if (!(await grantModeratorRole(database, email))) {
    throw new Error(
      `No account has the email ${email}. Sign in with it once, then run this again.`,
    );
  }
  console.log(`${email} is now a moderator.`);
});
