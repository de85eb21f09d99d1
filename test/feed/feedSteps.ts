import { act, fireEvent, screen } from "@testing-library/react-native";

import { useReadEventStore } from "@/features/article/readEvents";
import { createArticle, createFakeBackend } from "@test/support";

const VIEWPORT = { width: 390, height: 700 };

/** Returns a backend whose feed is "Idea 1." to "Idea <count>.", in that order. */
export function createFeedBackend(count) {
  const backend = createFakeBackend();
  const articles = Array.from({ length: count }, (_, index) =>
    createArticle(100 + index, { title: `Idea ${index + 1}.` }),
  );
  backend.state.articles = [...articles];
  return { backend, articles };
}

/** Returns the titles of all the pager's cards, including those that are not mounted. */
export function getCardTitles() {
  const { data } = screen.getByTestId("card-pager", { includeHiddenElements: true }).props;
  return data.filter(Boolean).map((card) => card.title);
}

export async function scrollToCard(index) {
  const pager = await screen.findByTestId("card-pager");
  const { snapToInterval, data } = pager.props;
  await act(async () =>
    fireEvent.scroll(pager, {
      nativeEvent: {
        contentOffset: { x: 0, y: index * snapToInterval },
        contentSize: { ...VIEWPORT, height: data.length * snapToInterval },
        layoutMeasurement: VIEWPORT,
      },
    }),
  );
}

export async function pullToRefresh() {
  const { refreshControl } = (await screen.findByTestId("card-pager")).props;
  await act(async () => refreshControl.props.onRefresh());
}

export function getReadHistory() {
  return useReadEventStore.getState().history;
}
