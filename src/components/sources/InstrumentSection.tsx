import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '@/components/ui/Dialog';
import {DisclosureRow} from '@/components/ui/DisclosureRow';
import {Row} from '@/components/ui/Row';
import {Section} from '@/components/ui/Section';
import {useInstrumentStore, useSettingsStore} from '@/hooks/useStores';
import {INSTRUMENT_INPUT_ID} from '@/types/audio';
import {InstrumentPanelSheet} from './InstrumentPanelSheet';
import {InstrumentStatusRow} from './InstrumentStatusRow';

/** Mounted only while an instrument is loaded, so a crash closes the sheet with it. */
function ShowPanelRow(): ReactElement {
  const {t} = useTranslation();
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <DisclosureRow
        icon="sliders"
        label={t('sources.instrument.showUi')}
        onPress={() => setSheetOpen(true)}
        testID="show-instrument-ui"
      />
      {isSheetOpen && <InstrumentPanelSheet onClose={() => setSheetOpen(false)} />}
    </>
  );
}

function RemoveRow(): ReactElement {
  const {t} = useTranslation();
  const removeInstrument = useInstrumentStore(state => state.removeInstrument);
  const [isDialogOpen, setDialogOpen] = useState(false);
  return (
    <>
      <Row
        icon="x-circle"
        label={t('sources.instrument.remove.label')}
        onPress={() => setDialogOpen(true)}
        testID="remove-instrument"
      />
      {isDialogOpen && (
        <Dialog
          title={t('sources.instrument.remove.title')}
          message={t('sources.instrument.remove.message')}
          confirmLabel={t('sources.instrument.remove.confirm')}
          isDestructive
          onConfirm={removeInstrument}
          onCancel={() => setDialogOpen(false)}
        />
      )}
    </>
  );
}

export function InstrumentSection({
  onChooseInstrument,
}: {
  onChooseInstrument(): void;
}): ReactElement {
  const {t} = useTranslation();
  const status = useInstrumentStore(state => state.status);
  const isSelected = useSettingsStore(state => state.settings.inputSource === INSTRUMENT_INPUT_ID);
  return (
    <Section
      title={t('sources.instrument.title')}
      footer={status === 'loaded' && !isSelected ? t('sources.instrument.notSelected') : undefined}>
      <InstrumentStatusRow />
      {status === 'loaded' && <ShowPanelRow />}
      <DisclosureRow
        icon="list"
        label={t('sources.instrument.choose')}
        onPress={onChooseInstrument}
        testID="choose-instrument"
      />
      {status !== 'empty' && <RemoveRow />}
    </Section>
  );
}
