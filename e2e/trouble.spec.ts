import { peakOf, RATE } from '../testing/audio';
import { programLog, rowsWith } from '../testing/logs';
import { ownerOf } from './support/owner';
import { expect, test } from './support/test';

const ROWS = rowsWith({ logs: [programLog('2027-01-01')] });

/** Runs in the page: makes one database call fail until `window.mended` is set. */
function breakDatabase(method) {
  const real = IDBObjectStore.prototype[method];
  IDBObjectStore.prototype[method] = function (...args) {
    if (!window.mended) {
      throw new DOMException('No room', 'QuotaExceededError');
    }
    return real.apply(this, args);
  };
}

const mend = page => page.evaluate(() => (window.mended = true));

test('a failed read offers Try again, and loses nothing', async ({
  owner,
  page,
}) => {
  await owner.install(ROWS);
  await page.addInitScript(breakDatabase, 'get');
  await page.goto('.');
  await owner.press('Try again');
  await expect(owner.text('Your record did not open')).toBeVisible();
  expect(await owner.rows()).toEqual(ROWS);
  await mend(page);
  await owner.press('Try again');
  await expect(owner.text('1 of 5 days done')).toBeVisible();
});

test('a failed write is shown until it has gone through', async ({
  owner,
  page,
}) => {
  await owner.open();
  await page.evaluate(breakDatabase, 'put');
  await owner.press('Train day 1');
  await owner.finishAndSave();
  await expect(owner.text('not saved yet')).toBeVisible();
  await mend(page);
  await expect(owner.text('not saved yet')).toBeHidden();
  expect(await owner.storedLogs()).toHaveLength(1);
});

test('damage is told once', async ({ owner, page }) => {
  await owner.install({ ...ROWS, 'logs/2': '{"version":1,"da' });
  await page.goto('.');
  await owner.press('OK');
  await expect(owner.text('damaged')).toBeHidden();
  await owner.restart();
  await expect(owner.text('1 of 5 days done')).toBeVisible();
  await expect(owner.text('damaged')).toBeHidden();
});

test('a newer format asks for an update, and is left as it is', async ({
  owner,
  page,
}) => {
  const rows = { ...ROWS, settings: '{"version":2,"data":{}}' };
  await owner.install(rows);
  await page.goto('.');
  await expect(owner.text('Please update the app')).toBeVisible();
  expect(await owner.rows()).toEqual(rows);
});

test('two browser tabs do not overwrite each other’s logs', async ({
  owner,
  context,
}) => {
  await owner.open();
  const other = ownerOf(await context.newPage());
  await other.page.goto('.');
  await expect(other.byId('streak')).toHaveText('0');
  await owner.press('Train day 1');
  await owner.finishAndSave();
  await expect(other.byId('streak')).toHaveText('1');
  await other.press('Repeat day 1');
  await other.finishAndSave();
  await expect.poll(other.storedLogs).toHaveLength(2);
});

test('an error while drawing stops the sound, and shows a way back', async ({
  owner,
  page,
  microphone,
  complaints,
}) => {
  await owner.open();
  await owner.goTo('Whistle');
  await owner.toggle('Tap to toggle').click();
  const samples = await microphone.record(async () => {
    await owner.tap('Play whistle');
    await microphone.listen(0.2);
    await page.evaluate(() => {
      const { log } = Math;
      Math.log = value => (window.mended ? log(value) : value.cannot.be.drawn);
    });
    await owner.press('Raise frequency');
    await expect(owner.text('Something went wrong')).toBeVisible();
  }, 0.5);
  expect(peakOf(samples)).toBeGreaterThan(0.4);
  expect(peakOf(samples.subarray(-RATE / 4))).toBe(0);
  await mend(page);
  await owner.press('Back to Home');
  await expect(owner.byId('streak')).toBeVisible();
  expect(complaints.splice(0)).toEqual([expect.stringMatching('TypeError')]);
});
