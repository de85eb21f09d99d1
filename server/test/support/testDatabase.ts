import { hash, randomBytes } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import type pg from "pg";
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

const TEMPLATE_PREFIX = "asimon_template_";

function createRandomName() {
  return `asimon_test_${randomBytes(6).toString("hex")}`;
}

async function getTemplateName() {
  const fileNames = (await readdir(MIGRATION_DIRECTORY)).sort();
  const migrations = await Promise.all(
    fileNames.map((name) => readFile(join(MIGRATION_DIRECTORY, name))),
  );
  return `${TEMPLATE_PREFIX}${hash("sha256", Buffer.concat(migrations)).slice(0, 12)}`;
}

/** Creates a migrated database named `templateName`, and drops the templates of other migrations. */
async function replaceTemplate(client: pg.Client, templateName: string) {
  const { rows } = await client.query(
    "SELECT datname AS name FROM pg_database WHERE starts_with(datname, $1)",
    [TEMPLATE_PREFIX],
  );
  for (const staleTemplate of rows) await dropDatabase(staleTemplate.name);

  // The template gets its name last, so that an interrupted migration leaves none.
  const name = createRandomName();
  await createDatabaseNamed(name);
  await migrateDatabase(getDatabaseUrl(name));
  await client.query(`ALTER DATABASE ${name} RENAME TO ${templateName}`);
}

/** Copies a template that is migrated once for each set of migrations. */
export async function createTestDatabase() {
  const name = createRandomName();
  const templateName = await getTemplateName();
  await withAdminClient(async (client) => {
    // Test files run in parallel; the lock is released when the client disconnects.
    await client.query("SELECT pg_advisory_lock(hashtext($1))", [TEMPLATE_PREFIX]);
    if (!(await hasDatabase(client, templateName))) await replaceTemplate(client, templateName);
    await createDatabaseNamed(name, templateName);
  });
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}

async function listTableNames(database: Queryable) {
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
