import { defineFakeRoute, type FakeRoute } from "./route";

export const SAMPLE_SPOKEN_PARTS = {
  title: "Why bread goes stale faster in the fridge",
  teaser: "The cold does not dry it out. It makes the starch set.",
  body: "Baking loosens the starch in flour, and that is why fresh bread is soft.\n\nAs the loaf cools the starch lines up again, and it does that fastest just above freezing.",
  takeaway: "Keep bread on the counter or in the freezer.",
};

/** The fake hears the same words in every recording. */
export const speechRoutes: FakeRoute[] = [
  defineFakeRoute("post", "/speak", ({ requireViewer }) => {
    requireViewer();
    return { transcript: Object.values(SAMPLE_SPOKEN_PARTS).join(" "), parts: SAMPLE_SPOKEN_PARTS };
  }),
];
