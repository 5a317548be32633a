import { expect, test } from './support/test';

const frequency = owner => owner.field('Frequency in hertz');

test.beforeEach(async ({ owner }) => {
  await owner.open();
  await owner.goTo('Whistle');
});

test('a first visit shows steady, 2,000 Hz, 200/200 and hold', async ({
  owner,
}) => {
  await expect(frequency(owner)).toHaveValue('2,000');
  await expect(owner.radio('Steady')).toBeChecked();
  await expect(owner.toggle('Tap to toggle')).not.toBeChecked();
  await owner.radio('Pulse').click();
  await expect(owner.text('200 ms')).toHaveCount(2);
});

test('typed frequencies are read as people write them', async ({ owner }) => {
  await owner.typeFrequency('50');
  await expect(frequency(owner)).toHaveValue('100');
  await expect(owner.byId('frequency-hint')).toContainText('100 to 23,000');

  for (const [typed, shown, banners] of [
    ['23,000', '23,000', 1],
    ['15k', '15,000', 0],
    ['23.000', '23,000', 1],
    ['5.7 kHz', '5,700', 0],
    ['23 000', '23,000', 1],
    ['18000', '18,000', 0],
    ['19137', '19,137', 1],
    ['440hz', '440', 0],
  ]) {
    await owner.typeFrequency(typed);
    await expect(frequency(owner)).toHaveValue(shown);
    await expect(owner.byId('frequency-hint')).toBeHidden();
    await expect(owner.byId('high-frequency-banner')).toHaveCount(banners);
  }

  for (const typed of ['abc', '', 'A page of 2000 words. '.repeat(400)]) {
    await owner.typeFrequency(typed);
    await expect(frequency(owner)).toHaveValue('440');
    await expect(owner.byId('frequency-hint')).toBeVisible();
  }
});

test('the dial turns, and the slider and keys move in steps', async ({
  owner,
  page,
}) => {
  await owner.turnDial(-90, -90, 0);
  await expect(frequency(owner)).toHaveValue('2,000');
  await owner.turnDial(0, 45, 10);
  await expect(frequency(owner)).toHaveValue('5,000');
  await owner.turnDial(0, 200, 20);
  await expect(frequency(owner)).toHaveValue('23,000');
  await owner.slider('Frequency').click();
  await expect(frequency(owner)).toHaveValue('1,500');
  await owner.slider('Frequency dial').press('ArrowUp');
  await owner.press('Raise frequency');
  await expect(frequency(owner)).toHaveValue('1,700');
  await owner.radio('Sweep').focus();
  await page.keyboard.press('Space');
  await expect(owner.field('Sweep end in hertz')).toHaveValue('2,550');
});

test('five favorites are kept, with the last settings, after a restart', async ({
  owner,
}) => {
  await owner.press('Recall');
  await owner.press('Add to favorites');
  await owner.radio('Steady').click();
  for (const typed of ['1k', '3k', '4k', '6k', '7k']) {
    await owner.typeFrequency(typed);
    await owner.press('Add to favorites');
  }
  await expect(owner.text('Five favorites is the limit')).toBeVisible();
  await owner.press('3 kHz steady');
  await owner.press('Remove from favorites');
  await owner.radio('Sweep').click();
  await owner.field('Sweep end in hertz').fill('19k');
  await owner.toggle('Tap to toggle').click();

  await owner.restart();
  await owner.goTo('Whistle');
  await expect(owner.button(/, favorite/)).toHaveText([
    /Recall/,
    /1 kHz steady/,
    /4 kHz steady/,
    /6 kHz steady/,
  ]);
  await expect(
    owner.button('Play whistle Tap for 3 kHz to 19 kHz sweep'),
  ).toBeVisible();
  await expect(owner.byId('high-frequency-banner')).toBeVisible();
  await expect(owner.toggle('Tap to toggle')).toBeChecked();
});

test('the play button is in reach on a 360x640 screen', async ({
  owner,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await owner.radio('Pulse').click();
  await owner.typeFrequency('30k');
  await expect(owner.button('Play whistle')).toBeInViewport({ ratio: 1 });
});
