import {ENGLISH_STRINGS} from '../../src/i18n/en/strings';
import {JAPANESE_STRINGS} from '../../src/i18n/ja/strings';
import {expect, test} from './support/fixtures';
import {openTab} from './support/userActions';

function flattenStrings(strings) {
  return typeof strings === 'string' ? [strings] : Object.values(strings).flatMap(flattenStrings);
}

test('the guide opens in the language of the app', async ({page, rig, context}) => {
  await rig.launchApp();
  await openTab(page, 'settings');
  await page.getByTestId('language-ja').click();

  const [guide] = await Promise.all([
    context.waitForEvent('page'),
    page.getByTestId('usage-guide').click(),
  ]);

  await expect(guide.getByRole('heading', {level: 1})).toHaveText('Teyura 使い方ガイド');
});

test('offline, the guide link asks for a connection and opens nothing', async ({
  page,
  rig,
  context,
}) => {
  await rig.launchApp();
  await rig.setFaults({offline: true});
  await openTab(page, 'settings');

  await page.getByTestId('usage-guide').click();

  await expect(rig.app.getByText('Guide needs a connection', {exact: true})).toBeVisible();
  expect(context.pages()).toHaveLength(1);
});

for (const [language, strings] of Object.entries({en: ENGLISH_STRINGS, ja: JAPANESE_STRINGS})) {
  test(`every label that the ${language} guide quotes is a string of the app`, async ({page}) => {
    const appLabels = flattenStrings(strings);
    await page.goto(`/guide/${language}/index.html`);

    const quotedLabels = await page.locator('samp').allInnerTexts();

    expect(quotedLabels).not.toEqual([]);
    expect(quotedLabels.filter(label => !appLabels.includes(label))).toEqual([]);
  });
}
