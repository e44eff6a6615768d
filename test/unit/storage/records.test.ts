import fc from 'fast-check';
import {DEFAULT_SETTINGS, DEFAULT_SOUND} from '@/config/defaults';
import {extractPresetContent} from '@/services/presets/presetContent';
import {createPreset} from '@/services/presets/presetList';
import {createRecords} from '@/storage/records';
import {createMemoryStorage} from '../../fakes/memoryStorage';
import version1 from './formatVersion1.json';

function openRecords(initialRecords = {}) {
  const storage = createMemoryStorage(initialRecords);
  const onFault = jest.fn();
  return {storage, onFault, records: createRecords(storage, onFault, jest.fn())};
}

const createTremoloPreset = name => createPreset(name, extractPresetContent(DEFAULT_SOUND));
const RECORD_KEYS = Object.keys(openRecords().records);

test.each(RECORD_KEYS)('format version 1 of "%s" opens whole', key => {
  const {records, onFault} = openRecords(version1);
  expect(records[key].read()).toEqual(version1[key]);
  expect(onFault).not.toHaveBeenCalled();
});

test.each(RECORD_KEYS)('any JSON under "%s" is repaired into a stable value', key => {
  const property = fc.property(fc.jsonValue(), json => {
    const value = openRecords({[key]: json}).records[key].read();
    const reopened = openRecords({[key]: value});
    expect(reopened.records[key].read()).toEqual(value);
    expect(reopened.onFault).not.toHaveBeenCalled();
  });
  fc.assert(property, {seed: 11});
});

test('a bad field takes its default and leaves the others', () => {
  const {records} = openRecords({settings: {smoothingMs: -5, language: 'ja'}});
  expect(records.settings.read()).toEqual({...DEFAULT_SETTINGS, language: 'ja'});
});

test('a bad parameter of a preset takes its default', () => {
  const preset = {...createTremoloPreset('A'), params: {rateHz: 9, depth: 'deep', shape: 'saw'}};
  const [{params}] = openRecords({presets: [preset]}).records.presets.read();
  expect(params).toEqual({rateHz: 9, depth: 0.6, shape: 'sine'});
});

test('a gesture mapping to an unknown parameter is dropped', () => {
  const [mapping] = DEFAULT_SOUND.gestureMappings;
  const {records} = openRecords({sound: {gestureMappings: [{...mapping, param: 'tone'}, mapping]}});
  expect(records.sound.read().gestureMappings).toEqual([mapping]);
});

test.each([null, 7, {id: 'x', name: 'X', effect: 'chorus'}])(
  'the damaged preset %j among ten loses none of the other nine',
  damagedPreset => {
    const presets = Array.from({length: 9}, (_, index) => createTremoloPreset(`P${index}`));
    const stored = [...presets.slice(0, 4), damagedPreset, ...presets.slice(4)];
    expect(openRecords({presets: stored}).records.presets.read()).toEqual(presets);
  },
);

describe.each([
  ['truncated JSON', '[{"id":"a","na'],
  ['a dropped record', '[{"id":"a"}]'],
  ['a field from a newer version', JSON.stringify([{...createTremoloPreset('A'), color: 'red'}])],
])('%s', (_description, text) => {
  test('is reported', () => {
    const {storage, records, onFault} = openRecords();
    storage.set('presets', text);
    records.presets.read();
    expect(onFault.mock.calls).toEqual([['unreadable']]);
  });

  test('is copied to a backup key before it is overwritten', () => {
    const {storage, records} = openRecords();
    storage.set('presets', text);
    records.presets.update(() => []);
    expect(storage.get('presets.backup.1')).toBe(text);
  });
});

test('a second backup does not replace the first', () => {
  const {storage, records} = openRecords();
  for (const text of ['first', 'second']) {
    storage.set('sound', text);
    records.sound.write(DEFAULT_SOUND);
  }
  expect([storage.get('sound.backup.1'), storage.get('sound.backup.2')]).toEqual([
    'first',
    'second',
  ]);
});

test('intact data gets no backup', () => {
  const {storage, records} = openRecords({sound: version1.sound});
  records.sound.write(DEFAULT_SOUND);
  expect([...storage.entries.keys()]).toEqual(['sound', 'formatVersion']);
});

describe('a failed read', () => {
  let storage;
  let records;

  beforeEach(() => {
    ({storage, records} = openRecords({settings: version1.settings}));
    storage.shouldFailReads = true;
  });

  test('returns the defaults', () => {
    expect(records.settings.read()).toEqual(DEFAULT_SETTINGS);
  });

  test('blocks the write that would replace the unread text', () => {
    records.settings.write(DEFAULT_SETTINGS);
    expect(storage.getJson('settings')).toEqual(version1.settings);
  });

  test('makes the next successful write take a backup', () => {
    const settings = records.settings.read();
    storage.shouldFailReads = false;
    records.settings.write(settings);
    expect(storage.getJson('settings.backup.1')).toEqual(version1.settings);
  });
});
