import { hash, randomBytes } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import sql, { raw } from "sql-template-tag";
import {
  createDatabaseNamed,
  dropDatabase,
  getDatabaseUrl,
  hasDatabase,
  withAdminClient,
} from "../../dev/databases.ts";
import type { Queryable } from "../../src/database/database.ts";
import { MIGRATION_DIRECTORY, migrateDatabase } from "../../src/database/migrate.ts";

function createRandomName() {
  return `asimon_test_${randomBytes(6).toString("hex")}`;
}

/** Returns the name of a migrated database, which is created once for each set of migrations. */
async function prepareTemplate() {
  const fileNames = (await readdir(MIGRATION_DIRECTORY)).sort();
  const migrations = await Promise.all(
    fileNames.map((name) => readFile(join(MIGRATION_DIRECTORY, name))),
  );
  const templateName = `asimon_template_${hash("sha256", Buffer.concat(migrations)).slice(0, 12)}`;

  return withAdminClient(async (client) => {
    // Test files run in parallel; the lock is released when the client disconnects.
    await client.query("SELECT pg_advisory_lock(hashtext($1))", [templateName]);
    if (await hasDatabase(client, templateName)) return templateName;
    const name = createRandomName();
    await createDatabaseNamed(name);
    await migrateDatabase(getDatabaseUrl(name));
    await client.query(`ALTER DATABASE ${name} RENAME TO ${templateName}`);
    return templateName;
  });
}

export async function createTestDatabase() {
  const name = createRandomName();
  await createDatabaseNamed(name, await prepareTemplate());
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}

export async function listTableNames(database: Queryable) {
  const tables = await database.queryRows<{ name: string }>(sql`
    SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`);
  return tables.map((table) => table.name);
}

/** Deletes every row and job in one statement, so that foreign keys are checked only at its end. */
export async function clearDatabase(database: Queryable) {
  const deletions = (await listTableNames(database)).map(
    (name) => `deleted_${name} AS (DELETE FROM ${name})`,
  );
  await database.execute(
    sql`WITH ${raw(deletions.join())} DELETE FROM graphile_worker._private_jobs`,
  );
}
