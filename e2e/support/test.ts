import { test as baseTest, expect } from '@playwright/test';

/** Chromium logs every failed request and every socket closed early, and tests cause both. */
const NETWORK_LOG_PATTERN = /^Failed to load resource|closed before the connection is established/;

/** Returns an array that collects the errors and warnings of `context`. */
function collectProblems(context) {
  const problems = [];
  context.on('weberror', (webError) => problems.push(webError.error().message));
  context.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) problems.push(message.text());
  });
  return problems;
}

/** Playwright's `test`, which also fails on any console error or warning. */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const problems = collectProblems(context);
    await runTest(context);
    expect(problems).toEqual([]);
  },

  /** Another device: a page that shares no storage with `page`. */
  secondPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    const problems = collectProblems(context);
    await runTest(await context.newPage());
    await context.close();
    expect(problems).toEqual([]);
  },
});

export { expect };

/** For `toBeInViewport`. Chromium computes the ratio in single precision, so 1 can be 0.9999999. */
export const FULLY_VISIBLE = { ratio: 0.9999 };
