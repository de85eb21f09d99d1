import { act, fireEvent, screen } from "@testing-library/react-native";

import { updateCachedArticle } from "@/features/article/queries";
import {
  getCurrentRouteName,
  pressButton,
  renderScreen,
  SAMPLE_ARTICLES,
  SAMPLE_USERS,
} from "@test/support";

const { health } = SAMPLE_ARTICLES;
const INSIGHT_TEXT = "A short walk after a meal counts too.";

async function openArticle() {
  await renderScreen("Article", { articleId: health.id }, { user: SAMPLE_USERS.member });
  await screen.findByTestId("article-content");
}

/** Makes the article screen throw while rendering. React logs each error that it catches. */
async function corruptCachedArticle() {
  const errorSpy = jest.spyOn(console, "error").mockImplementation(() => undefined);
  await act(async () => updateCachedArticle(health.id, { sections: null }));
  await screen.findByText("This screen ran into a problem");
  errorSpy.mockRestore();
}

it("goes back from a screen that has thrown", async () => {
  await openArticle();
  await corruptCachedArticle();

  await pressButton("Back");

  expect(getCurrentRouteName()).toBe("Feed");
});

it("restores the screen with its typed text on Retry", async () => {
  await openArticle();
  fireEvent.changeText(screen.getByDisplayValue(""), INSIGHT_TEXT);
  await corruptCachedArticle();

  await pressButton("Retry");

  expect(await screen.findByDisplayValue(INSIGHT_TEXT)).toBeOnTheScreen();
});
