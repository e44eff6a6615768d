import {useBottomSheet} from '@gorhom/bottom-sheet';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ChoiceRow} from '@/components/ui/ChoiceRow';
import {EmptyState} from '@/components/ui/EmptyState';
import {Section} from '@/components/ui/Section';
import {Sheet} from '@/components/ui/Sheet';
import {SheetScrollView} from '@/components/ui/SheetScrollView';
import {useInstrumentStore, useModules} from '@/hooks/useStores';
import type {InstrumentInfo} from '@/types/audio';
import {Spinner} from './Spinner';

/** null until the first listing. Lists again when the player returns, perhaps from installing one. */
function useInstalledInstruments(): InstrumentInfo[] | null {
  const {system} = useModules();
  const listInstruments = useInstrumentStore(state => state.listInstruments);
  const [instruments, setInstruments] = useState<InstrumentInfo[] | null>(null);

  useEffect(() => {
    listInstruments().then(setInstruments);
    return system.onAppStateChange(appState => {
      if (appState === 'active') {
        listInstruments().then(setInstruments);
      }
    });
  }, [listInstruments, system]);

  return instruments;
}

function InstrumentList(): ReactElement {
  const {t} = useTranslation();
  const {close} = useBottomSheet();
  const instruments = useInstalledInstruments();
  const loadedId = useInstrumentStore(state =>
    state.status === 'loaded' ? state.instrument?.componentId : undefined,
  );
  const chooseInstrument = useInstrumentStore(state => state.chooseInstrument);

  function selectInstrument(instrument: InstrumentInfo): void {
    chooseInstrument(instrument);
    close();
  }

  if (instruments === null) {
    return <Spinner style={StyleSheet.absoluteFill} />;
  }
  if (instruments.length === 0) {
    return (
      <EmptyState
        icon="music"
        title={t('sources.instrument.noneInstalled')}
        hint={t('sources.instrument.noneInstalledHint')}
        testID="no-instruments"
      />
    );
  }
  return (
    <Section>
      {instruments.map(instrument => {
        const {componentId, name, manufacturer, version} = instrument;
        return (
          <ChoiceRow
            key={componentId}
            label={name}
            description={`${manufacturer} · ${t('sources.instrument.version', {version})}`}
            isSelected={componentId === loadedId}
            onPress={() => selectInstrument(instrument)}
            testID="instrument-option"
          />
        );
      })}
    </Section>
  );
}

export function InstrumentListSheet({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const isLoaded = useInstrumentStore(state => state.status === 'loaded');
  return (
    <Sheet
      title={t('sources.instrument.choose')}
      subtitle={isLoaded ? t('sources.instrument.replaceNote') : undefined}
      onClose={onClose}
      testID="instrument-list-sheet">
      <SheetScrollView>
        <InstrumentList />
      </SheetScrollView>
    </Sheet>
  );
}
