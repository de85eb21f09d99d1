import path from "node:path";
import { fileURLToPath } from "node:url";
import { UI_LANGUAGES } from "../constants.ts";
import { writeModels } from "../features/contentCheck/classifier/modelFile.ts";
import { trainModels } from "../features/contentCheck/classifier/training.ts";
import { readLabelledRows } from "../features/contentCheck/labelledRows.ts";
import { runCommand } from "./command.ts";

const PROJECT_ROWS_DIRECTORY = fileURLToPath(new URL("../../training/train", import.meta.url));

await runCommand(async () => {
  const directory = process.argv[2];
  if (!directory) throw new Error("Usage: npm run train-moderation -- <directory>");
  // npm runs scripts in server/ and sets INIT_CWD to the directory of the caller.
  const rows = [
    ...readLabelledRows(path.resolve(process.env.INIT_CWD ?? "", directory)),
    ...readLabelledRows(PROJECT_ROWS_DIRECTORY),
  ];
  // Train every language before writing any, so that a failure leaves the weights consistent.
  const results = UI_LANGUAGES.map((language) => ({
    language,
    models: trainModels(rows, language),
  }));
  for (const { language, models } of results) writeModels(language, models);
  console.log(`Trained on ${rows.length} rows and wrote the weights to server/weights/.`);
});
