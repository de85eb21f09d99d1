// Creates and migrates the dev database, loads the sample data once, and prints the test logins.
import sql from "sql-template-tag";
import { runCommand } from "../src/cli/command.ts";
import { systemClock } from "../src/clock.ts";
import { createDatabase } from "../src/database/database.ts";
import { migrateDatabase } from "../src/database/migrate.ts";
import { createPhotoStorage } from "../src/integrations/photos/photoStorage.ts";
import { createLogger } from "../src/logger.ts";
import {
  createDatabaseNamed,
  DEV_DATABASE_URL,
  hasDatabase,
  withAdminClient,
} from "./databases.ts";
import { DEV_PHOTO_DIRECTORY } from "./photoDirectory.ts";
import { loadSampleData } from "./sampleData/loadSampleData.ts";
import { getMemberEmail, MEMBERS, type MemberKey } from "./sampleData/members.ts";

const TEST_LOGINS: [MemberKey, description: string][] = [
  ["dana", "reader with a journal, notifications and an article"],
  ["maya", "writer with followers"],
  ["noa", "Hebrew reader and writer"],
  ["rex", "member with flagged posts, a removal and an appeal"],
  ["moderator", "moderator"],
];

async function createDatabaseIfMissing(): Promise<void> {
  if (!URL.canParse(DEV_DATABASE_URL)) {
    throw new Error("DATABASE_URL must have the form postgres://user:password@host:port/database");
  }
  const { host, pathname } = new URL(DEV_DATABASE_URL);
  const name = decodeURIComponent(pathname.slice(1));
  const isPresent = await withAdminClient((client) => hasDatabase(client, name)).catch((cause) => {
    const advice = "start it, or set DATABASE_URL to its address and credentials";
    throw new Error(`Cannot connect to PostgreSQL at ${host}: ${advice}. Cause`, { cause });
  });
  if (!isPresent) await createDatabaseNamed(name);
}

async function loadSampleDataOnce(): Promise<void> {
  const database = createDatabase(DEV_DATABASE_URL, createLogger());
  // The team account, which owns the starter articles, has no email.
  const member = await database.queryRow(sql`SELECT id FROM users WHERE email IS NOT NULL LIMIT 1`);
  if (!member) {
    const photoStorage = createPhotoStorage(DEV_PHOTO_DIRECTORY);
    await loadSampleData({ database, photoStorage, clock: systemClock });
    console.log("Loaded the starter articles and the sample data.");
  }
  await database.pool.end();
}

function printTestLogins(): void {
  console.log("\nTest logins (any other address creates an account; each code is printed here)");
  for (const [key, description] of TEST_LOGINS) {
    console.log(`  ${getMemberEmail(key).padEnd(24)}${description}: ${MEMBERS[key].displayName}`);
  }
}

await runCommand(async () => {
  await createDatabaseIfMissing();
  await migrateDatabase(DEV_DATABASE_URL);
  await loadSampleDataOnce();
  printTestLogins();
});
