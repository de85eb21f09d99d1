import { migrateDatabase } from "../database/migrate.ts";
import { readDatabaseUrl, runCommand } from "./command.ts";

await runCommand(async () => {
  const names = await migrateDatabase(readDatabaseUrl());
  console.log(names.length > 0 ? `Applied:\n${names.join("\n")}` : "The database is up to date.");
});
