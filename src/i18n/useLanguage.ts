import {useCoreStores, useSettingsStore} from '@/hooks/useStores';
import {resolveLanguage} from '@/services/language';
import type {Language} from '@/types/settings';

export function useLanguage(): Language {
  const {preferredLanguages} = useCoreStores();
  const setting = useSettingsStore(state => state.settings.language);
  return resolveLanguage(setting, preferredLanguages);
}
