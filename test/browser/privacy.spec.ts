import {expect, test} from './support/fixtures';
import {openTab} from './support/userActions';
import {walkApp, walkPanel} from './support/walk';

function expectVisible(viewName, view) {
  return expect(view, viewName).toBeVisible();
}

test('a walk through the app, the guide and the plug-in requests nothing outside localhost', async ({
  page,
  rig,
  context,
}) => {
  const urls = [];
  context.on('request', request => urls.push(request.url()));
  page.on('websocket', socket => urls.push(socket.url()));
  await page.emulateMedia({reducedMotion: 'reduce'});
  await rig.launchApp();

  await walkApp(page, rig, expectVisible);
  const [guide] = await Promise.all([
    context.waitForEvent('page'),
    page.getByTestId('usage-guide').click(),
  ]);
  await guide.waitForLoadState();
  await guide.close();
  await openTab(page, 'perform');
  await page.getByTestId('mode-camera').click();
  await expect(page.getByTestId('camera-preview')).toBeVisible();
  await page.getByTestId('mode-motion').click();
  await page.getByTestId('tilt-center').click();
  await walkPanel(page, expectVisible);

  const hostnames = urls
    .filter(url => !/^(blob|data):/.test(url))
    .map(url => new URL(url).hostname);
  expect(new Set(hostnames)).toEqual(new Set(['localhost']));
});
