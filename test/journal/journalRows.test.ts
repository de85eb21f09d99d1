import { createJournalRows } from "@/features/journal/journalRows";

const TODAY = "2027-01-10";

function createMonth(month, count = 1) {
  return { month, ideaCount: count, topics: [{ topicId: "nature", count }] };
}

function createQueued(id, fields = {}) {
  return { id, localDate: TODAY, topicId: "health", status: "queued", ...fields };
}

const PAGE = { items: [{ id: "stored", localDate: TODAY }], months: [createMonth("2027-01")] };

const getKeys = (rows) => rows.map((row) => row.key);

it("has no rows without entries", () => {
  expect(createJournalRows([{ items: [], months: [] }], [], TODAY)).toEqual([]);
});

it("summarizes once a month that spans two pages", () => {
  const secondPage = {
    items: [
      { id: "early", localDate: "2027-01-01" },
      { id: "december", localDate: "2026-12-31" },
    ],
    months: [createMonth("2027-01"), createMonth("2026-12")],
  };

  const rows = createJournalRows([PAGE, secondPage], [], TODAY);

  expect(getKeys(rows)).toEqual(["2027-01", "stored", "early", "2026-12", "december"]);
});

it("starts with the current month when it has no entry", () => {
  const rows = createJournalRows([PAGE], [], "2027-03-01");

  expect(rows[0].month).toEqual({ month: "2027-03", ideaCount: 0, topics: [] });
});

it("lists queued insights first, newest on top", () => {
  const rows = createJournalRows([PAGE], [createQueued("new"), createQueued("old")], TODAY);

  expect(getKeys(rows)).toEqual(["2027-01", "new", "old", "stored"]);
});

it("lists a queued insight under the month in which it was written", () => {
  const queued = createQueued("queued", { localDate: "2026-12-31" });

  const rows = createJournalRows([PAGE], [queued], TODAY);

  expect(getKeys(rows)).toEqual(["2027-01", "stored", "2026-12", "queued"]);
});

it("counts queued insights by topic, largest first", () => {
  const rows = createJournalRows([PAGE], [createQueued("new"), createQueued("old")], TODAY);

  expect(rows[0].month).toMatchObject({
    ideaCount: 3,
    topics: [
      { topicId: "health", count: 2 },
      { topicId: "nature", count: 1 },
    ],
  });
});

it("ignores a queued insight that the server already has", () => {
  expect(createJournalRows([PAGE], [createQueued("stored")], TODAY)).toEqual(
    createJournalRows([PAGE], [], TODAY),
  );
});

it("lists a refused insight without counting it", () => {
  const rows = createJournalRows([PAGE], [createQueued("refused", { status: "refused" })], TODAY);

  expect(rows).toMatchObject([{ month: { ideaCount: 1 } }, { key: "refused" }, { key: "stored" }]);
});
