import {expect, test as rigTest} from '../support/fixtures';

/** The other tests load a bundle. This one uses the server of `npm run dev`, on a cold cache. */
const test = rigTest.extend({
  baseURL: async ({baseURL}, provide) => {
    const {createServer} = await import('vite');
    const server = await createServer({
      configFile: require.resolve('../../../dev/vite.config.mts'),
      mode: 'test',
      logLevel: 'warn',
      optimizeDeps: {force: true},
      // The bundle's server holds this port, so Vite takes the next free one.
      server: {port: Number(new URL(baseURL).port)},
    });
    await server.listen();
    await provide(server.resolvedUrls.local[0]);
    await server.close();
  },
});

test('the first start of the development server plays the riff through the app', async ({rig}) => {
  test.slow();

  await rig.launchApp();

  await rig.expectSound();
  await expect.poll(() => rig.getMeterHeight('output')).toBeGreaterThan(0);
});
