import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EngineSection} from '@/components/sources/EngineSection';
import {InputSection} from '@/components/sources/InputSection';
import {InstrumentListSheet} from '@/components/sources/InstrumentListSheet';
import {InstrumentSection} from '@/components/sources/InstrumentSection';
import {LevelSection} from '@/components/sources/LevelSection';
import {SourcesBanner} from '@/components/sources/SourcesBanner';
import {Screen} from '@/components/ui/Screen';

export function SourcesScreen(): ReactElement {
  const {t} = useTranslation();
  const [isListOpen, setListOpen] = useState(false);
  return (
    <Screen title={t('sources.title')} subtitle={t('sources.subtitle')} testID="screen-sources">
      <SourcesBanner />
      <InputSection onChooseInstrument={() => setListOpen(true)} />
      <InstrumentSection onChooseInstrument={() => setListOpen(true)} />
      <LevelSection />
      <EngineSection />
      {isListOpen && <InstrumentListSheet onClose={() => setListOpen(false)} />}
    </Screen>
  );
}
