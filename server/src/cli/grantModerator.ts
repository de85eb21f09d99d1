import { emailSchema } from "../features/auth/schemas.ts";
import { grantModeratorRole } from "../features/moderation/queries.ts";
import { runDatabaseCommand } from "./command.ts";

await runDatabaseCommand(async (database) => {
  const email = emailSchema.safeParse(process.argv[2]).data;
  if (!email) throw new Error("Usage: npm run grant-moderator -- <email>");
  if (!(await grantModeratorRole(database, email))) {
    throw new Error(
      `No account has the email ${email}. Sign in with it once, then run this again.`,
    );
  }
  console.log(`${email} is now a moderator.`);
});
