import {expect, test} from './support/fixtures';
import {createPresets} from './support/storedRecords';
import {openTab} from './support/userActions';
import {walkApp, walkPanel} from './support/walk';

const JAPANESE_CHARACTER = /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u;
const LATIN_WORD = /[A-Za-z]{2,}/;
/** Units, standards and product names, which Japanese also writes in Latin letters. */
const UNTRANSLATED_TERMS =
  /\b(Hz|ms|dB|CC|Ch|MIDI|USB|Bluetooth|AUv3|Teyura|Rig (Synth|Controller|2×2)|Broken Organ)\b/g;

/** Includes accessibility labels. Excludes the instrument's own panel. */
function collectLabels(view) {
  return view.evaluate(root =>
    [root, ...root.querySelectorAll('*')]
      .filter(element => !element.closest('[data-testid="rig-synth-panel"]'))
      .filter(element => element.checkVisibility())
      .flatMap(element => [
        element.childElementCount === 0 && element.textContent,
        element.getAttribute('aria-label'),
        element.getAttribute('placeholder'),
      ])
      .filter(Boolean),
  );
}

function containsEnglish(label) {
  return LATIN_WORD.test(label.replace(UNTRANSLATED_TERMS, ''));
}

function containsJapanese(label) {
  return JAPANESE_CHARACTER.test(label);
}

test('acceptance check 11: every screen, sheet and the plug-in panel is in Japanese, then in English', async ({
  page,
  rig,
  context,
}) => {
  test.slow();
  await rig.launchApp();

  for (const {language, isExpected, isUnexpected} of [
    {language: 'ja', isExpected: containsJapanese, isUnexpected: containsEnglish},
    {language: 'en', isExpected: containsEnglish, isUnexpected: containsJapanese},
  ]) {
    const expectLanguage = async (viewName, view) => {
      const labels = await collectLabels(view);
      expect.soft(labels.filter(isExpected), `${viewName} in ${language}`).not.toEqual([]);
      expect.soft(labels.filter(isUnexpected), `${viewName} in ${language}`).toEqual([]);
    };
    await openTab(page, 'settings');
    await page.getByTestId(`language-${language}`).click();

    await walkApp(page, rig, expectLanguage);
    const hostPage = await context.newPage();
    await walkPanel(hostPage, expectLanguage);
    await hostPage.close();
  }
});

test.describe('on a Japanese system', () => {
  test.use({locale: 'ja-JP', timezoneId: 'Asia/Tokyo'});

  test('the app starts in Japanese, with Japanese dates', async ({page, rig}) => {
    await rig.launchApp({presets: JSON.stringify(createPresets(1))});

    await openTab(page, 'presets');

    await expect(page.getByTestId('preset-row')).toContainText('トレモロ2025年6月15日 21:00');
  });
});
