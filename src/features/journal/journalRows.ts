import type { Schemas } from "@/api";
import type { RuleId, TopicId } from "@/constants";
import type { PostStatus, WriteStatus } from "@/features/writeQueue/postStatus";
import type { QueuedInsight } from "@/features/writeQueue/writeQueueStore";

/** A stored or queued insight of the viewer. */
export interface JournalEntry {
  id: string;
  articleId: string;
  topicId: TopicId;
  text: string;
  localDate: string;
  status: PostStatus;
  removalRuleId?: RuleId | null;
  /** Null when the article is hidden or deleted. An entry added on the device has only its title. */
  article: { title: string; language?: string; url?: string } | null;
  queued?: QueuedInsight;
}

export type JournalMonth = Schemas["JournalMonth"];

export interface JournalContent {
  items: JournalEntry[];
  months: JournalMonth[];
}

export type JournalRow =
  | { type: "month"; key: string; month: JournalMonth }
  | { type: "entry"; key: string; entry: JournalEntry };

function toMonthKey(localDate: string): string {
  return localDate.slice(0, "YYYY-MM".length);
}

function getMonth(months: JournalMonth[], monthKey: string): JournalMonth {
  return (
    months.find(({ month }) => month === monthKey) ?? { month: monthKey, ideaCount: 0, topics: [] }
  );
}

function countIdea({ month, ideaCount, topics }: JournalMonth, topicId: TopicId): JournalMonth {
  const count = (topics.find((topic) => topic.topicId === topicId)?.count ?? 0) + 1;
  const otherTopics = topics.filter((topic) => topic.topicId !== topicId);
  return {
    month,
    ideaCount: ideaCount + 1,
    // The server's order, so that the bar does not change when its counts replace these.
    topics: [...otherTopics, { topicId, count }].sort(
      (a, b) => b.count - a.count || a.topicId.localeCompare(b.topicId),
    ),
  };
}

/** Adds `entry` as the newest of its day and counts it, unless `content` already has it. */
export function addEntry(content: JournalContent, entry: JournalEntry): JournalContent {
  const { items, months } = content;
  if (items.some(({ id }) => id === entry.id)) return { items, months };

  const newerItems = items.filter(({ localDate }) => localDate > entry.localDate);
  const month = getMonth(months, toMonthKey(entry.localDate));
  return {
    items: [...newerItems, entry, ...items.slice(newerItems.length)],
    months:
      entry.status === "refused"
        ? months
        : [countIdea(month, entry.topicId), ...months.filter((other) => other !== month)],
  };
}

function toEntry(queued: QueuedInsight & { status: WriteStatus }): JournalEntry {
  return { ...queued, article: { title: queued.articleTitle }, queued };
}

/**
 * Lists each month's summary before its entries. A journal that has entries always starts with
 * the month of `today`. `queuedInsights` are newest first.
 */
export function createJournalRows(
  pages: JournalContent[],
  queuedInsights: (QueuedInsight & { status: WriteStatus })[],
  today: string,
): JournalRow[] {
  const { items, months } = queuedInsights.map(toEntry).reduceRight(addEntry, {
    items: pages.flatMap((page) => page.items),
    months: pages.flatMap((page) => page.months),
  });
  const rows: JournalRow[] = [];
  let lastMonthKey: string | undefined;

  function startMonth(monthKey: string): void {
    if (monthKey === lastMonthKey) return;
    rows.push({ type: "month", key: monthKey, month: getMonth(months, monthKey) });
    lastMonthKey = monthKey;
  }

  if (items[0] && items[0].localDate < today) startMonth(toMonthKey(today));
  for (const entry of items) {
    startMonth(toMonthKey(entry.localDate));
    rows.push({ type: "entry", key: entry.id, entry });
  }
  return rows;
}
