import type { Page, Request } from '@playwright/test';

/** Chromium logs every refused or failed request, which the app handles. */
const NETWORK_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;
const IDLE_PERIOD_MS = 200;
const IDLE_TIMEOUT_MS = 5000;

/** Runs in the page. Resolves with whether nothing changed or was loading during `periodMs`. */
async function observeIdlePeriod(periodMs: number): Promise<boolean> {
  let mutationCount = 0;
  const observer = new MutationObserver(() => mutationCount++);
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  await new Promise((resolve) => setTimeout(resolve, periodMs));
  await new Promise(requestAnimationFrame);
  observer.disconnect();

  const isAnimating = document
    .getAnimations()
    .some(
      ({ playState, effect }) => playState === 'running' && effect?.getTiming().iterations === 1,
    );
  const areImagesLoaded = [...document.images].every(
    (image) => image.complete || image.loading === 'lazy',
  );
  return mutationCount === 0 && !isAnimating && areImagesLoaded;
}

export function monitorPage(page: Page) {
  const consoleErrors: string[] = [];
  page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_MESSAGE.test(message.text())) {
      consoleErrors.push(message.text());
    }
  });

  const pendingRequests = new Set<Request>();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  return {
    consoleErrors,
    /** Waits for requests, images and animations. Gives up on a screen that never stops changing. */
    async waitUntilIdle(): Promise<void> {
      const deadline = Date.now() + IDLE_TIMEOUT_MS;
      while (Date.now() < deadline) {
        const isDocumentIdle = await page.evaluate(observeIdlePeriod, IDLE_PERIOD_MS);
        if (isDocumentIdle && pendingRequests.size === 0) return;
      }
    },
  };
}
