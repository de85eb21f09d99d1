import { act, fireEvent, screen } from "@testing-library/react-native";

/** Waits for the button, presses it, and flushes the promises that its handler starts. */
export async function pressButton(name: string): Promise<void> {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}
