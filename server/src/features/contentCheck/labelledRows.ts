import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import { RULE_IDS, UI_LANGUAGES } from "../../constants.ts";

const labelledRowSchema = z.object({
  text: z.string(),
  language: z.enum(UI_LANGUAGES),
  expected: z.enum(["flag", "pass"]),
  rule: z.enum(RULE_IDS).nullable().default(null),
  source: z.string().default("unknown"),
});

export type LabelledRow = z.infer<typeof labelledRowSchema>;

function parseRow(line: string, location: string): LabelledRow {
  let value: unknown;
  try {
    value = JSON.parse(line);
  } catch (error) {
    throw new Error(`${location}: line is not valid JSON`, { cause: error });
  }
  const result = labelledRowSchema.safeParse(value);
  if (result.success) return result.data;
  const issues = result.error.issues.map(
    (issue) => `${issue.path.join(".") || "row"}: ${issue.message}`,
  );
  throw new Error(`${location}: ${issues.join("; ")}`);
}

function readRowFile(filePath: string): LabelledRow[] {
  return readFileSync(filePath, "utf8")
    .split("\n")
    .map((line) => line.trim()) // Also removes a byte-order mark and a carriage return.
    .flatMap((line, index) => (line ? [parseRow(line, `${filePath}:${index + 1}`)] : []));
}

/** Reads the .jsonl files directly inside `directory`, in name order. */
export function readLabelledRows(directory: string): LabelledRow[] {
  const rows = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".jsonl"))
    .sort()
    .flatMap((fileName) => readRowFile(path.join(directory, fileName)));
  if (rows.length === 0) throw new Error(`${directory}: directory has no rows in .jsonl files`);
  return rows;
}
