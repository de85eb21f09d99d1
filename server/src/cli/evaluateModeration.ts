import { contentCheck } from "../features/contentCheck/contentCheck.ts";
import { evaluateContentCheck } from "../features/contentCheck/evaluation.ts";
import { readLabelledRows } from "../features/contentCheck/labelledRows.ts";
import { readPathArgument, runCommand } from "./command.ts";

await runCommand(async () => {
  const directory = readPathArgument("npm run evaluate-moderation -- <directory>");
  const { groups, summary } = evaluateContentCheck(contentCheck, readLabelledRows(directory));
  console.table(groups);
  console.log(JSON.stringify(summary));
});
