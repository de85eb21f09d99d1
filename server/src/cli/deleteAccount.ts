import { deleteAccount, findActiveUserId } from "../features/account/deletion.ts";
import { readEmailArgument, runDatabaseCommand } from "./command.ts";

await runDatabaseCommand(async (database) => {
  const email = readEmailArgument("npm run delete-account -- <email>");
  const userId = await findActiveUserId(database, email);
  if (!userId) throw new Error(`No active account has the email ${email}.`);
  await deleteAccount(database, userId, new Date());
  console.log(`The account of ${email} is deleted, and will be purged after its restore period.`);
});
