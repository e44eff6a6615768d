import {expect, test as baseTest} from '@playwright/test';
import {RigDriver} from './RigDriver';

export const test = baseTest.extend<{rig: RigDriver; failOnBrowserError: void}>({
  failOnBrowserError: [
    async ({context}, provide) => {
      const errors = [];
      context.on('weberror', webError => errors.push(webError.error().stack));
      context.on('console', message => {
        if (message.type() === 'error') {
          errors.push(`${message.text()} (${message.location().url})`);
        }
      });
      await provide();
      expect(errors, 'page errors and console errors').toEqual([]);
    },
    {auto: true},
  ],
  rig: ({page}, provide) => provide(new RigDriver(page)),
});

/** Chromium then grants the page a simulated microphone and camera. */
export const FAKE_MEDIA_ARGUMENTS = [
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
];

export {expect};
