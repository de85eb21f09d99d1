import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { enUS } from "date-fns/locale/en-US";
import { he } from "date-fns/locale/he";
import { parseISO } from "date-fns/parseISO";
import { useMemo } from "react";

import { useTranslation } from "./I18nProvider";
import type { Translator } from "./translator";
import { useCurrentMinute } from "./useCurrentMinute";

/** Each function takes an ISO 8601 timestamp, a local "YYYY-MM-DD" date or a "YYYY-MM" month. */
export interface DateFormatter {
  /** "now", "5m" or "2h" within 24 hours, then as `formatDay`. */
  formatRelativeTime: (isoDate: string) => string;
  /** "Today", "Yesterday", "7 Jan" or "7 Jan 2025". */
  formatDay: (isoDate: string) => string;
  /** As `formatDay`, without the year: for a list under month headings. */
  formatDayOfYear: (isoDate: string) => string;
  /** "8 January" or "8 January 2025". */
  formatDate: (isoDate: string) => string;
  /** "January" or "January 2025". */
  formatMonth: (isoDate: string) => string;
}

const LOCALES = { en: enUS, he };
const PATTERNS = {
  en: { day: "d MMM", date: "d MMMM", month: "LLLL" },
  he: { day: "d בMMM", date: "d בMMMM", month: "LLLL" },
};
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function createDateFormatter(
  { language, t }: Translator,
  getNow: () => Date = () => new Date(),
): DateFormatter {
  const patterns = PATTERNS[language];

  function formatWithPattern(isoDate: string, pattern: string): string {
    const date = parseISO(isoDate);
    const fullPattern = isSameYear(date, getNow()) ? pattern : `${pattern} yyyy`;
    return format(date, fullPattern, { locale: LOCALES[language] });
  }

  function findDayName(isoDate: string): string | undefined {
    const dayCount = differenceInCalendarDays(getNow(), parseISO(isoDate));
    if (dayCount === 0) return t("dates.today");
    return dayCount === 1 ? t("dates.yesterday") : undefined;
  }

  function formatDay(isoDate: string): string {
    return findDayName(isoDate) ?? formatWithPattern(isoDate, patterns.day);
  }

  function formatRelativeTime(isoDate: string): string {
    const minuteCount = differenceInMinutes(getNow(), parseISO(isoDate));
    if (minuteCount < 1) return t("dates.now");
    if (minuteCount < MINUTES_PER_HOUR) return t("dates.minutesAgo", { count: minuteCount });
    if (minuteCount < MINUTES_PER_DAY) {
      return t("dates.hoursAgo", { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
    }
    return formatDay(isoDate);
  }

  return {
    formatRelativeTime,
    formatDay,
    formatDayOfYear: (isoDate) =>
      findDayName(isoDate) ??
      format(parseISO(isoDate), patterns.day, { locale: LOCALES[language] }),
    formatDate: (isoDate) => formatWithPattern(isoDate, patterns.date),
    formatMonth: (isoDate) => formatWithPattern(isoDate, patterns.month),
  };
}

/** Renders the caller again each minute, so that "now" and "Today" do not go stale. */
export function useDateFormatter(): DateFormatter {
  const translator = useTranslation();
  useCurrentMinute();
  return useMemo(() => createDateFormatter(translator), [translator]);
}
