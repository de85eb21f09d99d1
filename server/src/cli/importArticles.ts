import { importArticles } from "../features/articles/importArticles.ts";
import { runDatabaseCommand } from "./command.ts";

await runDatabaseCommand(async (database) => {
  const filePath = process.argv[2];
  if (!filePath) throw new Error("Usage: npm run import-articles -- <file>");
  console.log(`Imported ${await importArticles(database, filePath, new Date())} articles.`);
});
