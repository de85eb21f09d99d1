import { onlineManager } from "@tanstack/react-query";
import { render, screen, userEvent } from "@testing-library/react-native";
import { Text } from "react-native";

import { QueryState } from "./QueryState";

function renderQueryState({ isOnline = true, ...overrides }) {
  const query = {
    data: undefined,
    error: null,
    isFetching: false,
    refetch: jest.fn(),
    ...overrides,
  };
  onlineManager.setOnline(isOnline);
  render(
    <QueryState query={query} skeleton={<Text>Skeleton</Text>}>
      {(data) => <Text>{data}</Text>}
    </QueryState>,
  );
  return query;
}

it("shows the skeleton during the first request", () => {
  renderQueryState({ isFetching: true });

  expect(screen.getByText("Skeleton")).toBeOnTheScreen();
});

it("shows cached data while offline", () => {
  renderQueryState({ data: "Cached", isOnline: false });

  expect(screen.getByText("Cached")).toBeOnTheScreen();
});

it("keeps the data when a refetch fails", () => {
  renderQueryState({ data: "Cached", error: new Error("Refetch failed") });

  expect(screen.getByText("Cached")).toBeOnTheScreen();
});

it("shows the offline state when nothing is cached", () => {
  renderQueryState({ isOnline: false });

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

it("refetches when Retry is pressed", async () => {
  const query = renderQueryState({ error: new Error("Request failed") });

  await userEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});
