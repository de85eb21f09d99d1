import { fileURLToPath } from "node:url";
import { Logger, runMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";

export const MIGRATION_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

function discardMessage(): void {}

/** Applies the job queue's migrations and ours. Returns the names of ours that were applied. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => discardMessage) });
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    direction: "up",
    migrationsTable: "migrations",
    log: discardMessage,
  });
  return migrations.map((migration) => migration.name);
}
