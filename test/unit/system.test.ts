import {resolveLanguage} from '@/services/language';
import {openUsageGuide} from '@/services/usageGuide';
import {createFakeSystem} from '../fakes/system';

test.each([
  ['system', ['ja-JP', 'en-US'], 'ja'],
  ['system', ['fr-FR', 'ja'], 'ja'],
  ['system', ['fr-FR'], 'en'],
  ['en', ['ja-JP'], 'en'],
])('language "%s" with system languages %j is "%s"', (setting, preferredLanguages, expected) => {
  expect(resolveLanguage(setting, preferredLanguages)).toBe(expected);
});

test('the guide opens in the language of the app', async () => {
  const system = createFakeSystem();
  await openUsageGuide(system, 'http://localhost/guide/', 'ja');
  expect(system.openUrl).toHaveBeenCalledWith('http://localhost/guide/ja/index.html');
});

test('the guide is not opened offline', async () => {
  const system = createFakeSystem();
  system.isOnline.mockResolvedValue(false);
  expect(await openUsageGuide(system, 'http://localhost/guide', 'en')).toBe('offline');
  expect(system.openUrl).not.toHaveBeenCalled();
});
