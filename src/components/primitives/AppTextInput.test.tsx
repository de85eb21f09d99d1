import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { TEXT_LIMITS } from "@/constants";

import { AppTextInput } from "./AppTextInput";

function renderInput(props) {
  render(<AppTextInput label="Insight" limits={TEXT_LIMITS.insight} {...props} />);
}

it("says how many characters are missing", () => {
  renderInput({ value: "Walking" });

  expect(screen.getByText("Add 3 more characters")).toBeOnTheScreen();
});

it("shows no hint while the field is empty", () => {
  renderInput({ value: "" });

  expect(screen.queryByText(/more characters/)).toBeNull();
});

it("counts an emoji sequence as one character", () => {
  renderInput({ value: "a".repeat(199) + "👨‍👩‍👧‍👦" });

  expect(screen.getByText("200 / 200")).toBeOnTheScreen();
});

it("says how many characters are over the limit", () => {
  renderInput({ value: "a".repeat(205) });

  expect(screen.getByText("5 characters too many")).toBeOnTheScreen();
});

it("aligns Hebrew input to the right in the English UI", () => {
  renderInput({ value: "הליכה" });

  expect(screen.getByLabelText("Insight")).toHaveStyle({ textAlign: "right" });
});

it("shows the error as an alert", () => {
  renderInput({ value: "", error: "Write a sentence" });

  expect(screen.getByRole("alert")).toHaveTextContent("Write a sentence");
});

it("announces the error to screen readers", () => {
  renderInput({ value: "", error: "Try another name" });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Try another name");
});
