import { createDateFormatter } from "./dateFormatter";
import { createTranslator } from "./translator";

function createFormatter(language) {
  return createDateFormatter(createTranslator(language), () => new Date("2027-01-10T12:00:00"));
}

describe("formatRelativeTime", () => {
  it.each([
    ["2027-01-10T12:03:00", "now", "עכשיו"],
    ["2027-01-10T11:59:30", "now", "עכשיו"],
    ["2027-01-10T11:55:00", "5m", "לפני 5 דק׳"],
    ["2027-01-10T10:00:00", "2h", "לפני שעתיים"],
    ["2027-01-09T08:00:00", "Yesterday", "אתמול"],
    ["2027-01-07T08:00:00", "7 Jan", "7 בינו׳"],
    ["2026-01-07T08:00:00", "7 Jan 2026", "7 בינו׳ 2026"],
  ])("formats %s as %s", (isoDate, expectedEnglish, expectedHebrew) => {
    expect(createFormatter("en").formatRelativeTime(isoDate)).toBe(expectedEnglish);
    expect(createFormatter("he").formatRelativeTime(isoDate)).toBe(expectedHebrew);
  });
});

it("reads a date without a time as a local date", () => {
  expect(createFormatter("en").formatDay("2027-01-10")).toBe("Today");
});

it("prefixes the Hebrew month in a date", () => {
  expect(createFormatter("he").formatDate("2027-01-08")).toBe("8 בינואר");
});

it("adds the year to a month of another year", () => {
  expect(createFormatter("en").formatMonth("2026-09")).toBe("September 2026");
});
