import {expect, type Locator, type Page} from '@playwright/test';

export function openTab(page: Page, name: string) {
  return page.getByTestId(`tab-${name}`).click();
}

export async function closeSheet(page: Page) {
  await page.getByTestId('sheet-close').click();
  await expect(page.getByTestId('sheet-close')).toHaveCount(0);
}

export async function moveSliderToEnd(slider: Locator, end: 'min' | 'max') {
  const {width, height} = await slider.boundingBox();
  await slider.click({position: {x: end === 'min' ? 2 : width - 2, y: height / 2}});
}

/** Starts on Sources. */
export async function chooseInstrument(page: Page, name: string) {
  await page.getByTestId('choose-instrument').click();
  await page.getByTestId('instrument-option').filter({hasText: name}).click();
  await expect(page.getByTestId('instrument-list-sheet')).toHaveCount(0);
}

/** Starts on MIDI. */
export async function pairPedal(page: Page) {
  await page.getByTestId('pair-bluetooth').click();
  await page.getByTestId('rig-pairing-device').click();
  await page.getByTestId('rig-pairing-done').click();
}

export async function submitName(page: Page, name: string) {
  await page.getByTestId('dialog-input').fill(name);
  await page.getByTestId('dialog-confirm').click();
}

/** Starts on Perform. */
export async function savePreset(page: Page, name: string) {
  await page.getByTestId('save-preset').click();
  await submitName(page, name);
}
