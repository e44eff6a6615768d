import {createUniqueName, validatePresetName} from '@/services/presets/presetName';

test.each([
  ['spaces only', ' \u3000 ', 'empty'],
  ['40 letters between spaces', ` ${'a'.repeat(40)} `, null],
  ['41 letters', 'a'.repeat(41), 'tooLong'],
  ['40 emoji', '🎸'.repeat(40), null],
  ['40 decomposed kana', 'か\u3099'.repeat(40), null],
])('validating %s', (_description, name, expectedError) => {
  expect(validatePresetName(name)).toBe(expectedError);
});

test.each([
  ['a free name is trimmed', ' Lead ', [], 'Lead'],
  ['a taken name gets (2)', 'Lead', ['Lead'], 'Lead (2)'],
  ['the next copy gets (3)', 'Lead', ['Lead', 'Lead (2)'], 'Lead (3)'],
  ['composed and decomposed kana are equal', 'が', ['か\u3099'], 'が (2)'],
  ['half-width kana equal full-width, and stay as typed', 'ﾜｳ', ['ワウ'], 'ﾜｳ (2)'],
  [
    'the suffix fits within 40 characters',
    '🎸'.repeat(40),
    ['🎸'.repeat(40)],
    `${'🎸'.repeat(36)} (2)`,
  ],
])('%s', (_description, name, existingNames, expectedName) => {
  expect(createUniqueName(name, existingNames)).toBe(expectedName);
});
