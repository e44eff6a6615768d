import {MAX_PRESET_NAME_LENGTH} from '@/config/limits';

export type PresetNameError = 'empty' | 'tooLong';

/** Composed code points, so that a surrogate pair or a kana with its voicing mark counts once. */
function splitCharacters(text: string): string[] {
  return Array.from(text.normalize('NFC'));
}

/** NFKC also equates the full-width and half-width forms that Japanese keyboards offer. */
function normalizeName(name: string): string {
  return name.normalize('NFKC');
}

export function validatePresetName(name: string): PresetNameError | null {
  const characterCount = splitCharacters(name.trim()).length;
  if (characterCount === 0) {
    return 'empty';
  }
  return characterCount > MAX_PRESET_NAME_LENGTH ? 'tooLong' : null;
}

/** Trims `name`, and appends the first free suffix of " (2)", " (3)" and so on if it is taken. */
export function createUniqueName(name: string, existingNames: string[]): string {
  const takenNames = new Set(existingNames.map(normalizeName));
  const trimmedName = name.trim();
  let candidate = trimmedName;
  for (let copyNumber = 2; takenNames.has(normalizeName(candidate)); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    const prefix = splitCharacters(trimmedName).slice(0, MAX_PRESET_NAME_LENGTH - suffix.length);
    candidate = prefix.join('').trimEnd() + suffix;
  }
  return candidate;
}
