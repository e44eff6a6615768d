import {useTranslation} from 'react-i18next';
import {useSettingsStore} from '@/hooks/useStores';
import {useFormatters} from '@/i18n/useFormatters';

/** The hand range in percent, such as "10–50%". */
export function useHandRangeText(): string {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const {closed, open} = useSettingsStore(state => state.settings.handRange);
  return t('settings.handRange.value', {
    closed: formatNumber(closed * 100),
    open: formatNumber(open * 100),
  });
}
