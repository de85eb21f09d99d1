import pg from "pg";

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@localhost:5432/asimon";

/** Returns the address of the database `name` on the server of DEV_DATABASE_URL. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs `run` on the server's maintenance database, which can create and drop the others. */
export async function withAdminClient<Result>(
  run: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: getDatabaseUrl("postgres") });
  await client.connect();
  try {
    return await run(client);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(client: pg.Client, name: string): Promise<boolean> {
  const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [name]);
  return rowCount === 1;
}

/** Creates a UTF-8 database, empty or as a copy of `templateName`. */
export async function createDatabaseNamed(name: string, templateName = "template0"): Promise<void> {
  const [database, template] = [name, templateName].map(pg.escapeIdentifier);
  await withAdminClient((client) =>
    client.query(`CREATE DATABASE ${database} TEMPLATE ${template} ENCODING 'UTF8'`),
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await withAdminClient((client) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`),
  );
}
