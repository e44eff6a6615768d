import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '@/components/ui/Row';
import {Section} from '@/components/ui/Section';
import {ValueText} from '@/components/ui/ValueText';
import {useModules} from '@/hooks/useStores';
import {GuideRow} from './GuideRow';

export function AboutSection(): ReactElement {
  const {t} = useTranslation();
  const {system} = useModules();
  return (
    <Section title={t('settings.about.title')}>
      <GuideRow />
      <Row
        accessible
        icon="info"
        label={t('settings.about.version')}
        trailing={<ValueText testID="app-version">{system.getAppVersion()}</ValueText>}
      />
      <Row
        accessible
        icon="shield"
        label={t('settings.about.privacy')}
        description={t('settings.about.privacyStatement')}
        testID="privacy-statement"
      />
    </Section>
  );
}
