import { defineMessages } from "../defineMessages";

export const dates = defineMessages({
  en: {
    now: "now",
    minutesAgo: { one: "1m", other: "{{count}}m" },
    hoursAgo: { one: "1h", other: "{{count}}h" },
    today: "Today",
    yesterday: "Yesterday",
  },
  he: {
    now: "עכשיו",
    minutesAgo: { one: "לפני דקה", two: "לפני 2 דק׳", other: "לפני {{count}} דק׳" },
    hoursAgo: { one: "לפני שעה", two: "לפני שעתיים", other: "לפני {{count}} שע׳" },
    today: "היום",
    yesterday: "אתמול",
  },
});
