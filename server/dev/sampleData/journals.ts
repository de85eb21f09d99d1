import type { MemberKey } from "./members.ts";

type JournalEntry = [ageDays: number, starterArticleId: string, text: string];

/** Insights on starter articles. Each journal has entries older than 90 days, which resurface. */
// prettier-ignore
export const JOURNALS: { author: MemberKey; entries: JournalEntry[] }[] = [
  {
    author: "dana",
    entries: [
      [128, "06dbe2a7-3425-48b2-bca3-93e59bd7231b", "I can replace every part of a garden and it stays the same garden."],
      [97, "f2bd34cf-a75f-4834-9840-51951c13b240", "I compare myself with the people who are easiest to notice."],
      [71, "f0486a8b-bd29-4751-b6ef-eb4e7dbd4402", "A mistake that enough people share stops being one."],
      [58, "58f72387-709d-47bb-aab0-51a19c4b48b3", "Whatever I make room for, I will get more of."],
      [40, "8ee51070-9359-4337-a270-5b82283cde63", "Even noon is something that people had to agree on."],
      [33, "96071d3d-7fee-4ca9-9e14-8939e521fdff", "Being unpredictable can be a way of protecting what matters."],
      [24, "5efa3be0-1efa-4e7c-95e7-b87939ddce30", "Stale is not the same as dry, and my fridge makes it worse."],
      [5, "f2dc8249-9040-47ad-9d50-a0f529b6c05f", "After a terrible day, the next would have been better anyway."],
      [4, "59292f0e-1c5c-4fce-8a3d-b2bc8d6f3753", "My skin measures how fast heat leaves, not how cold things are."],
      [1, "2b7a35d9-c1de-40e6-a0f8-07520004ed91", "The effort of recalling is the part that does the work."],
      [0, "17dbee40-0ed5-4710-a357-84e7a1de6f6d", "Coffee lends me an afternoon and collects at night."],
    ],
  },
  {
    author: "noa",
    entries: [
      [112, "0d7d993f-feef-44a9-928a-73bb994935e2", "זה שהנחל היה יבש בכל הטיולים הקודמים לא מבטיח כלום על מחר."],
      [64, "071ab109-10cd-4e55-b300-62bb150fa2bb", "רשימת הקניות שלי תספר עליי יותר מהיומן."],
      [37, "30b085f6-c016-4ebc-a520-aef2155ab0e0", "לפעמים זה נהיה גרוע יותר רגע לפני שזה מסתדר."],
      [29, "74ba49e5-af12-4df6-9c58-64a152a6ae6c", "לא צריך את המקום הכי טוב, רק את המקום שכולם יחשבו עליו."],
      [4, "75f43a6b-d2e1-40d9-b917-5d9a2eaa678c", "אפשר ליפול כל הזמן ועדיין להישאר במסלול."],
      [1, "e78b7961-1f04-4ad1-b78d-fab9a2658f47", "הפעם הקודמת יודעת יותר טוב ממני כמה זמן זה ייקח."],
      [0, "65d8fef9-1345-4a2e-8f08-bc572540a37f", "צמרמורת היא לא תקלה, היא הגוף שמדליק חימום."],
    ],
  },
];
