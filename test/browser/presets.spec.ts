import {expect, test} from './support/fixtures';
import {createPresets} from './support/storedRecords';
import {closeSheet, moveSliderToEnd, openTab, savePreset, submitName} from './support/userActions';

function getRow(page, name) {
  return page.getByTestId('preset-row').filter({has: page.getByText(name, {exact: true})});
}

function expectNames(page, names) {
  // The list recycles its rows, so their order in the document is not their order on screen.
  const getNames = () =>
    page
      .getByTestId('preset-row-name')
      .evaluateAll(elements =>
        elements
          .sort(
            (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
          )
          .map(element => element.textContent),
      );
  return expect.poll(getNames).toEqual(names);
}

async function swipeLeft(page, name) {
  const row = getRow(page, name);
  await row.hover();
  const {x, y, height} = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 1, y + height / 2, {steps: 8});
  await page.mouse.up();
}

async function openPresets(page, rig, presets) {
  await rig.launchApp({presets: JSON.stringify(presets)});
  await openTab(page, 'presets');
}

test('acceptance check 10: a preset restores its values and mappings, and deleting it empties the list', async ({
  page,
  rig,
}) => {
  const sensitivitySlider = page.getByTestId('slider-autowah.sensitivity');
  const mixOnRoll = page.getByTestId('source-autowah.mix-tiltRoll');
  await rig.launchApp();
  await page.getByTestId('effect-autowah').click();
  await page.getByTestId('readout-y').click();
  await moveSliderToEnd(sensitivitySlider, 'max');
  await mixOnRoll.click();
  await closeSheet(page);
  await savePreset(page, 'Wah lead');
  const savedState = await rig.getEngineState();

  await page.getByTestId('readout-y').click();
  await moveSliderToEnd(sensitivitySlider, 'min');
  await page.getByTestId('source-autowah.mix-none').click();
  await expect(mixOnRoll).not.toBeChecked();
  expect(await rig.getParam('autowah.sensitivity')).toBe(0);
  await closeSheet(page);
  await page.getByTestId('effect-phaser').click();

  await openTab(page, 'presets');
  await getRow(page, 'Wah lead').click();
  expect(await rig.getEngineState()).toEqual(savedState);
  await openTab(page, 'perform');
  await page.getByTestId('readout-y').click();
  await expect(page.getByTestId('value-autowah.sensitivity')).toHaveText('100%');
  await expect(mixOnRoll).toBeChecked();
  await closeSheet(page);

  await openTab(page, 'presets');
  await swipeLeft(page, 'Wah lead');
  await page.getByTestId('preset-delete').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(rig.app.getByText('No presets yet — save one from Perform')).toBeVisible();
  expect(await rig.getEngineState()).toEqual(savedState);
});

test.describe('with three presets', () => {
  test.beforeEach(({page, rig}) => openPresets(page, rig, createPresets(3).reverse()));

  test('loading marks the preset, and keeps the list newest first', async ({page}) => {
    await getRow(page, 'Song 3').click();

    await expect(getRow(page, 'Song 3')).toContainText('Loaded');
    await expect(page.getByTestId('preset-loaded')).toHaveCount(1);
    await expectNames(page, ['Song 1', 'Song 2', 'Song 3']);
  });

  test('a swipe reveals the actions of one row at a time, and loads nothing', async ({page}) => {
    await swipeLeft(page, 'Song 1');
    await swipeLeft(page, 'Song 2');

    await expect(getRow(page, 'Song 2').getByTestId('preset-delete')).toBeVisible();
    await expect(page.getByTestId('preset-delete')).toHaveCount(1);
    await expect(page.getByTestId('preset-loaded')).toHaveCount(0);
  });

  test('a tap closes a swiped row, and the next tap loads it', async ({page}) => {
    const row = getRow(page, 'Song 2');
    const position = {x: 20, y: 20};
    await swipeLeft(page, 'Song 2');
    await page.getByTestId('preset-rename').click({trial: true});

    await row.click({position});
    await expect(page.getByTestId('preset-rename')).toHaveCount(0);
    await expect(row).not.toContainText('Loaded');

    await row.click({position});
    await expect(row).toContainText('Loaded');
  });

  test('Duplicate adds a numbered copy at the top', async ({page}) => {
    await swipeLeft(page, 'Song 2');

    await page.getByTestId('preset-duplicate').click();

    await expectNames(page, ['Song 2 (2)', 'Song 1', 'Song 2', 'Song 3']);
  });

  test('Rename works without a swipe', async ({page}) => {
    await page.getByRole('button', {name: 'Actions, Song 3'}).click();

    await page.getByTestId('preset-rename').click();
    await submitName(page, '<b>Encore</b>');

    await expectNames(page, ['<b>Encore</b>', 'Song 1', 'Song 2']);
  });

  test('Japanese composition may run past the length limit before it is converted', async ({
    page,
    context,
  }) => {
    const reading = 'とうきょう'.repeat(9);
    const convertedName = '東京'.repeat(9);
    const session = await context.newCDPSession(page);
    await swipeLeft(page, 'Song 1');
    await page.getByTestId('preset-rename').click();
    await page.getByTestId('dialog-input').clear();

    await session.send('Input.imeSetComposition', {
      text: reading,
      selectionStart: reading.length,
      selectionEnd: reading.length,
    });
    await expect(page.getByTestId('dialog-input')).toHaveValue(reading);
    await expect(page.getByTestId('dialog-error')).toHaveCount(0);

    await session.send('Input.insertText', {text: convertedName});
    await page.getByTestId('dialog-confirm').click();
    await expectNames(page, [convertedName, 'Song 2', 'Song 3']);
  });
});

test('a failed write shows the banner and keeps the preset until a retry stores it', async ({
  page,
  rig,
}) => {
  const banner = page.getByTestId('screen-presets').getByTestId('banner-writeFailed');
  await rig.launchApp();
  await rig.setFaults({writesFail: true});

  await savePreset(page, 'Wah lead');
  await openTab(page, 'presets');
  await expect(banner).toBeVisible();
  await expectNames(page, ['Wah lead']);

  await rig.setFaults({writesFail: false});
  await banner.getByRole('button', {name: 'Try again'}).click();
  await rig.relaunchApp();
  await openTab(page, 'presets');
  await expectNames(page, ['Wah lead']);
});

test('one damaged preset among ten loses none of the other nine', async ({page, rig}) => {
  const presets = createPresets(9);
  await openPresets(page, rig, presets.toSpliced(4, 0, {id: 'damaged', effect: 7}));
  await page.evaluate(() => window.rig.setFrame('tablet'));

  await page.getByTestId('screen-presets').getByTestId('banner-unreadable-action').click();

  await expectNames(
    page,
    presets.map(({name}) => name),
  );
  expect(await page.evaluate(() => JSON.parse(localStorage.getItem('presets')))).toEqual(presets);
});

test.describe('at the end of 1,000 presets', () => {
  test.beforeEach(async ({page, rig}) => {
    await openPresets(page, rig, createPresets(1000));
    await swipeLeft(page, 'Song 2');
    // The list corrects its estimated height as it measures rows.
    await expect(async () => {
      await page.mouse.wheel(0, 200_000);
      await expect(getRow(page, 'Song 1000')).toBeInViewport({timeout: 1000});
    }).toPass();
  });

  test('few rows are mounted, and none has inherited an open swipe', async ({page}) => {
    const summaries = page.getByTestId('preset-load');
    const countOffsets = () =>
      summaries.evaluateAll(
        elements => new Set(elements.map(element => element.getBoundingClientRect().x)).size,
      );

    expect(await summaries.count()).toBeLessThan(40);
    await expect.poll(countOffsets).toBe(1);
  });

  test('the hidden tab mounts no further rows, and returns to its scroll position', async ({
    page,
  }) => {
    await openTab(page, 'perform');
    await page.getByTestId('effect-phaser').click();
    expect(await page.getByTestId('preset-row').count()).toBeLessThan(40);

    await openTab(page, 'presets');
    await expect(getRow(page, 'Song 998')).toBeInViewport();
  });

  test('Duplicate scrolls to the copy', async ({page}) => {
    await getRow(page, 'Song 999').getByTestId('preset-actions').click();

    await page.getByTestId('preset-duplicate').click();

    await expect(getRow(page, 'Song 999 (2)')).toBeInViewport();
  });
});
