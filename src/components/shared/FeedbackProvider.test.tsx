import { act, renderHook, screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { useConfirmation } from "./ConfirmationProvider";
import { FeedbackProvider } from "./FeedbackProvider";
import { useSnackbar } from "./SnackbarProvider";

// Paper animates the dialog and the snackbar on timers.
jest.useFakeTimers();

function renderFeedbackHook(useHook) {
  return renderHook(useHook, { wrapper: FeedbackProvider }).result.current;
}

function openDialog(requestConfirmation) {
  let result;
  act(() => {
    result = requestConfirmation({ title: "Delete this draft?", confirmLabel: "Delete" });
  });
  return result;
}

describe("useConfirmation", () => {
  it.each([
    ["Delete", true],
    ["Cancel", false],
  ])("resolves a press on %s to %s", async (name, expected) => {
    const result = openDialog(renderFeedbackHook(useConfirmation));

    await userEvent.press(screen.getByRole("button", { name }));

    await expect(result).resolves.toBe(expected);
  });

  it("cancels the open request when another one is made", async () => {
    const requestConfirmation = renderFeedbackHook(useConfirmation);
    const firstResult = openDialog(requestConfirmation);

    openDialog(requestConfirmation);

    await expect(firstResult).resolves.toBe(false);
  });
});

describe("useSnackbar", () => {
  it("replaces the previous message", () => {
    const showSnackbar = renderFeedbackHook(useSnackbar);
    act(() => showSnackbar("Copied"));

    act(() => showSnackbar("Saved"));

    expect(screen.getByRole("status")).toHaveTextContent("Saved");
  });

  it("announces the message to screen readers", () => {
    const showSnackbar = renderFeedbackHook(useSnackbar);

    act(() => showSnackbar("Link copied"));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Link copied");
  });
});
