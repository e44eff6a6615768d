import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '@/components/ui/Icon';
import {Row} from '@/components/ui/Row';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useModules} from '@/hooks/useStores';
import {useLanguage} from '@/i18n/useLanguage';
import {openUsageGuide, type OpenGuideResult} from '@/services/usageGuide';

type GuideError = Exclude<OpenGuideResult, 'opened'> | 'noAddress';

export function GuideRow(): ReactElement {
  const {t} = useTranslation();
  const {system, guideUrl} = useModules();
  const language = useLanguage();
  const [error, setError] = useState<GuideError | null>(null);
  const errorText = error && t(`settings.guide.errors.${error}`);
  useAnnouncement(errorText);

  async function openGuide(): Promise<void> {
    setError(null);
    const result = guideUrl ? await openUsageGuide(system, guideUrl, language) : 'noAddress';
    if (result !== 'opened') {
      setError(result);
    }
  }

  return (
    <Row
      role="link"
      icon="book-open"
      label={t('settings.guide.label')}
      description={errorText ?? t('settings.guide.hint')}
      descriptionColor={error ? 'warning' : 'textSecondary'}
      trailing={<Icon name="external-link" color="textSecondary" />}
      onPress={openGuide}
      testID="usage-guide"
    />
  );
}
