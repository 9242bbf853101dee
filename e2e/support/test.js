const {test: baseTest, expect} = require('@playwright/test');

const test = baseTest.extend({
  /** Fails the test on any console error or uncaught exception. */
  browserErrors: [
    async ({page}, provideFixture) => {
      const errors = [];
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      page.on('console', message => {
        if (message.type() === 'error') {
          errors.push(message.text());
        }
      });
      await provideFixture(errors);
      expect(errors, 'browser errors').toEqual([]);
    },
    {auto: true},
  ],

  /** The top sheet or page. `page.getByText` also matches covered screens. */
  topScreen: async ({page}, provideFixture) => {
    await provideFixture(page.locator('[data-top-screen=true]'));
  },

  /** Counts each touch, click or drag. `fill` and scrolling are not counted. */
  tapCounter: async ({page}, provideFixture) => {
    // Session storage keeps the count across reloads.
    await page.addInitScript(() => {
      const countTap = () => {
        sessionStorage.tapCount = Number(sessionStorage.tapCount ?? 0) + 1;
      };
      window.addEventListener('pointerdown', countTap, true);
    });
    await provideFixture({
      getCount: () => page.evaluate(() => Number(sessionStorage.tapCount ?? 0)),
      resetCount: () =>
        page.evaluate(() => sessionStorage.removeItem('tapCount')),
    });
  },
});

module.exports = {test, expect};
