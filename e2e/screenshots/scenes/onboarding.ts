import type { Scenes } from "../scene.ts";

export const scenes: Scenes = {
  async steps({ openApp, capture, t }) {
    const { page } = await openApp({ isOnboarded: false });
    await page.getByRole("radio", { checked: true }).waitFor();
    await capture("onboarding-language");

    await page.getByRole("button", { name: t("common.continue") }).click();
    await capture("onboarding-age");

    await page.getByRole("button", { name: t("onboarding.ageDecline") }).click();
    await capture("onboarding-underage");

    await page.getByRole("button", { name: t("common.back") }).click();
    await page.getByRole("button", { name: t("onboarding.ageConfirm"), exact: true }).click();
    await capture("onboarding-topics-empty");

    for (const topicId of ["language", "nature", "health", "science"] as const) {
      await page.getByRole("checkbox", { name: t(`topics.${topicId}`) }).click();
    }
    await capture("onboarding-topics");
  },
};
