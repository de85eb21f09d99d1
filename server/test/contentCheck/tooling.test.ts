import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { describe, expect, it, onTestFinished } from "vitest";
import { extractFeatures } from "../../src/features/contentCheck/classifier/features.ts";
import { scoreFeatures } from "../../src/features/contentCheck/classifier/linearModel.ts";
import { trainModels } from "../../src/features/contentCheck/classifier/training.ts";
import { contentCheck } from "../../src/features/contentCheck/contentCheck.ts";
import { evaluateContentCheck } from "../../src/features/contentCheck/evaluation.ts";
import { readLabelledRows } from "../../src/features/contentCheck/labelledRows.ts";
import { tokenizeText } from "../../src/features/contentCheck/tokenizer.ts";

function createRow(overrides = {}) {
  return {
    text: "Thanks!",
    language: "en",
    expected: "pass",
    rule: null,
    source: "test",
    ...overrides,
  };
}

function createRowDirectory(fileContent) {
  const directory = mkdtempSync(path.join(tmpdir(), "labelled-rows-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(path.join(directory, "rows.jsonl"), fileContent);
  return directory;
}

describe("readLabelledRows", () => {
  const line = JSON.stringify(createRow());

  it("reads a file with a byte-order mark, CRLF and blank lines", () => {
    const directory = createRowDirectory(`\uFEFF${line}\r\n\r\n${line}\r\n`);
    expect(readLabelledRows(directory)).toEqual([createRow(), createRow()]);
  });

  it("names the file and line of invalid JSON", () => {
    const directory = createRowDirectory(`${line}\n\n{"text":`);
    expect(() => readLabelledRows(directory)).toThrow("rows.jsonl:3: line is not valid JSON");
  });

  it("names the file, line and field of an invalid value", () => {
    const directory = createRowDirectory(JSON.stringify(createRow({ expected: "maybe" })));
    expect(() => readLabelledRows(directory)).toThrow("rows.jsonl:1: expected:");
  });

  it("refuses a directory with no rows", () => {
    expect(() => readLabelledRows(createRowDirectory(""))).toThrow("directory has no rows");
  });
});

describe("evaluateContentCheck", () => {
  it("computes recall and the false-flag rate of each language", () => {
    const { summary } = evaluateContentCheck(contentCheck, [
      createRow({ expected: "flag", text: "I will kill you" }),
      createRow({ expected: "flag" }),
      createRow(),
      createRow({ language: "he", text: "אתה מפגר" }),
    ]);
    expect(summary).toEqual({
      en: { recall: 0.5, falseFlagRate: 0 },
      he: { recall: null, falseFlagRate: 1 },
    });
  });

  it("scores offTopic rows as articles, outside the summary", () => {
    const text = "The opposition leads the polls before Tuesday's election.";
    const { groups, summary } = evaluateContentCheck(contentCheck, [
      createRow({ expected: "flag", rule: "offTopic", text }),
    ]);
    expect(groups).toMatchObject([{ group: "offTopic, as articles", recall: 1 }]);
    expect(summary.en.recall).toBeNull();
  });
});

describe("trainModels", () => {
  const rows = [
    createRow({ expected: "flag", rule: "advertising", text: "bargain watches" }),
    createRow({ text: "migrating birds" }),
  ];

  it("scores words of flagged rows above words of passed rows", () => {
    const { violation } = trainModels(rows, "en");
    const scoreText = (text) => scoreFeatures(violation, extractFeatures(tokenizeText(text), "en"));
    expect(scoreText("bargains")).toBeGreaterThan(scoreText("bird"));
  });

  it("produces the same weights from the same rows", () => {
    expect(trainModels(rows, "en").rules).toEqual(trainModels(rows, "en").rules);
  });

  it("refuses a language with no flagged row", () => {
    expect(() => trainModels([createRow()], "en")).toThrow('both "flag" and "pass" rows');
  });
});
