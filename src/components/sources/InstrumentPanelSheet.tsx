import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EmptyState} from '@/components/ui/EmptyState';
import {Sheet} from '@/components/ui/Sheet';
import {useInstrumentStore, useModules} from '@/hooks/useStores';
import {Spinner} from './Spinner';

/** Bounds the edits that a crash of the instrument can lose. */
const AUTOSAVE_INTERVAL_MS = 10_000;

function PanelContent(): ReactElement {
  const {t} = useTranslation();
  const {InstrumentPanel} = useModules();
  const showInstrumentUI = useInstrumentStore(state => state.showInstrumentUI);
  const [hasPanel, setHasPanel] = useState<boolean | null>(null);

  useEffect(() => {
    showInstrumentUI().then(setHasPanel);
  }, [showInstrumentUI]);

  if (hasPanel === null) {
    return <Spinner style={styles.fill} />;
  }
  return hasPanel ? (
    <InstrumentPanel style={styles.fill} />
  ) : (
    <EmptyState
      icon="sliders"
      title={t('sources.instrument.noUi')}
      hint={t('sources.instrument.noUiHint')}
      testID="no-instrument-ui"
    />
  );
}

/** The loaded instrument's own panel, at the full width of the screen. */
export function InstrumentPanelSheet({onClose}: {onClose(): void}): ReactElement | null {
  const instrument = useInstrumentStore(state => state.instrument);
  const saveInstrumentState = useInstrumentStore(state => state.saveInstrumentState);

  useEffect(() => {
    const autosaveTimer = setInterval(saveInstrumentState, AUTOSAVE_INTERVAL_MS);
    return () => clearInterval(autosaveTimer);
  }, [saveInstrumentState]);

  function handleClose(): void {
    saveInstrumentState();
    onClose();
  }

  return (
    instrument && (
      <Sheet
        title={instrument.name}
        subtitle={instrument.manufacturer}
        maxWidth={Infinity}
        onClose={handleClose}
        testID="instrument-panel-sheet">
        <PanelContent />
      </Sheet>
    )
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
