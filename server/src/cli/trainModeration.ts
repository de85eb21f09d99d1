import { fileURLToPath } from "node:url";
import { UI_LANGUAGES } from "../constants.ts";
import { writeModels } from "../features/contentCheck/classifier/modelFile.ts";
import { trainModels } from "../features/contentCheck/classifier/training.ts";
import { readLabelledRows } from "../features/contentCheck/labelledRows.ts";
import { readPathArgument, runCommand } from "./command.ts";

const PROJECT_ROWS_DIRECTORY = fileURLToPath(new URL("../../training/train", import.meta.url));

await runCommand(async () => {
  const directory = readPathArgument("npm run train-moderation -- <directory>");
  const rows = [...readLabelledRows(directory), ...readLabelledRows(PROJECT_ROWS_DIRECTORY)];
  // Train every language before writing any, so that a failure leaves the weights consistent.
  const results = UI_LANGUAGES.map((language) => ({
    language,
    models: trainModels(rows, language),
  }));
  for (const { language, models } of results) writeModels(language, models);
  console.log(`Trained on ${rows.length} rows and wrote the weights to server/weights/.`);
});
