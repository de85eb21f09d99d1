import { importArticles } from "../features/articles/importArticles.ts";
import { readPathArgument, runDatabaseCommand } from "./command.ts";

await runDatabaseCommand(async (database) => {
  const filePath = readPathArgument("npm run import-articles -- <file>");
  const articleCount = await importArticles(database, filePath, new Date());
  console.log(`Imported ${articleCount} ${articleCount === 1 ? "article" : "articles"}.`);
});
