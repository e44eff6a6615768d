import {useColors} from '@/theme/useColors';
import {useSoundStore} from './useStores';

/** The colour of live values: the current effect's accent, or grey while it is bypassed. */
export function useAccentColor(): string {
  const colors = useColors();
  return useSoundStore(({sound}) =>
    sound.bypass ? colors.textSecondary : colors.accents[sound.effect],
  );
}
