const { existsSync } = require('node:fs');
const { chromium } = require('@playwright/test');
const which = require('which');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** CHROME_PATH, else a Chromium or Chrome on PATH, else Playwright's own. */
exports.findBrowser = () =>
  process.env.CHROME_PATH ||
  [
    ...NAMES.map(name => which.sync(name, { nothrow: true })),
    chromium.executablePath(),
  ].find(path => path && existsSync(path));
