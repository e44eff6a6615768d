import {expect, test as rigTest} from '../support/fixtures';
import {HostDriver} from './HostDriver';

export const test = rigTest.extend<{host: HostDriver}>({
  host: ({page}, provide) => provide(new HostDriver(page)),
});

export function createStoredPreset(name: string, changes = {}) {
  return {
    id: name,
    name,
    effect: 'ringmod',
    params: {carrierHz: 300, mix: 1},
    gestureMappings: [],
    controlMode: 'off',
    createdAt: '2026-03-01T12:00:00.000Z',
    updatedAt: '2026-03-01T12:00:00.000Z',
    ...changes,
  };
}

export {expect};
