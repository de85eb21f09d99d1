import { render, screen, userEvent } from "@testing-library/react-native";

import { AppButton } from "./AppButton";

it("calls onPress without the press event", async () => {
  const onPress = jest.fn();
  render(<AppButton label="Send" onPress={onPress} />);

  await userEvent.press(screen.getByRole("button", { name: "Send" }));

  expect(onPress).toHaveBeenCalledWith();
});

it.each(["loading", "disabled"])("ignores a press while %s", async (propName) => {
  const onPress = jest.fn();
  render(<AppButton label="Send" onPress={onPress} {...{ [propName]: true }} />);

  await userEvent.press(screen.getByRole("button", { name: "Send" }));

  expect(onPress).not.toHaveBeenCalled();
});
