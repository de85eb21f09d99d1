import path from "node:path";
import { contentCheck } from "../features/contentCheck/contentCheck.ts";
import { evaluateContentCheck } from "../features/contentCheck/evaluation.ts";
import { readLabelledRows } from "../features/contentCheck/labelledRows.ts";
import { runCommand } from "./command.ts";

await runCommand(async () => {
  const directory = process.argv[2];
  if (!directory) throw new Error("Usage: npm run evaluate-moderation -- <directory>");
  // npm runs scripts in server/ and sets INIT_CWD to the directory of the caller.
  const { groups, summary } = evaluateContentCheck(
    contentCheck,
    readLabelledRows(path.resolve(process.env.INIT_CWD ?? "", directory)),
  );
  console.table(groups);
  console.log(JSON.stringify(summary));
});
