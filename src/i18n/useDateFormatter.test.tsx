import { act, renderHook } from "@testing-library/react-native";

import { useDateFormatter } from "./dateFormatter";
import { I18nProvider } from "./I18nProvider";

function EnglishProvider({ children }) {
  return <I18nProvider language="en">{children}</I18nProvider>;
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-10T23:58:00") }));
afterEach(() => jest.useRealTimers());

it.each([
  ["formatRelativeTime", "5m"],
  ["formatDay", "Yesterday"],
])("renders %s again as time passes", (name, expectedText) => {
  const { result } = renderHook(() => useDateFormatter()[name]("2027-01-10T23:58:00"), {
    wrapper: EnglishProvider,
  });

  act(() => jest.advanceTimersByTime(5 * 60_000));

  expect(result.current).toBe(expectedText);
});
