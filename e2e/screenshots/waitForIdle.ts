import { expect } from "@playwright/test";

import type { TestApp } from "../support/app.ts";

const IDLE_PERIOD_MS = 150;
// A spinner or a recording meter changes the DOM continuously.
const MAX_WAIT_MS = 1200;

/** Waits until requests have finished, fonts have loaded and the DOM has stopped changing. */
export async function waitForIdle(app: TestApp): Promise<void> {
  do {
    await expect.poll(app.getPendingRequestCount).toBe(0);
    await app.page.evaluate(
      async ({ idlePeriodMs, maxWaitMs }) => {
        await document.fonts.ready;
        const deadline = performance.now() + maxWaitMs;
        let hasChanged = false;
        const observer = new MutationObserver(() => (hasChanged = true));
        observer.observe(document, { subtree: true, childList: true, attributes: true });
        do {
          hasChanged = false;
          await new Promise((resolve) => setTimeout(resolve, idlePeriodMs));
          await new Promise(requestAnimationFrame);
        } while (hasChanged && performance.now() < deadline);
        observer.disconnect();
      },
      { idlePeriodMs: IDLE_PERIOD_MS, maxWaitMs: MAX_WAIT_MS },
    );
  } while (app.getPendingRequestCount() > 0);
}
