import { test as baseTest, expect } from '@playwright/test';

/** Fails a test if its page logs an error or sends a request beyond the preview server. */
export const test = baseTest.extend({
  async page({ page, baseURL }, runTest) {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => message.type() === 'error' && problems.push(message.text()));
    page.on('request', request => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(baseURL)) {
        problems.push(`Request to ${url}`);
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };
