import { test as baseTest, expect } from '@playwright/test';

/** Chromium logs every failed request, and tests fail some on purpose. */
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

/** Playwright's `test`, which also fails on any console error or warning. */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const problems = [];
    context.on('weberror', (webError) => problems.push(webError.error().message));
    context.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !FAILED_REQUEST_PATTERN.test(message.text())) problems.push(message.text());
    });

    await runTest(context);
    expect(problems).toEqual([]);
  },
});

export { expect };
