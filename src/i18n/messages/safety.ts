import { defineMessages } from "../defineMessages";

export const safety = defineMessages({
  en: { report: { action: "Report" }, appeal: { action: "Appeal" } },
  he: { report: { action: "דיווח" }, appeal: { action: "ערעור" } },
});
