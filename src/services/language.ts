import type {Language, LanguageSetting} from '@/types/settings';

/** `preferredLanguages` are the system's BCP 47 tags, most preferred first. */
export function resolveLanguage(setting: LanguageSetting, preferredLanguages: string[]): Language {
  if (setting !== 'system') {
    return setting;
  }
  const codes = preferredLanguages.map(tag => tag.split('-')[0]);
  return codes.find(code => code === 'ja' || code === 'en') ?? 'en';
}
