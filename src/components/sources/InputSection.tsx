import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceRow} from '@/components/ui/ChoiceRow';
import {Dialog} from '@/components/ui/Dialog';
import {Row} from '@/components/ui/Row';
import {Section} from '@/components/ui/Section';
import {useAudioStore, useInstrumentStore, useSettingsStore} from '@/hooks/useStores';
import {BUILT_IN_INPUT_ID, INSTRUMENT_INPUT_ID} from '@/types/audio';

/** Marks the input in use, which differs from the stored choice while an interface is unplugged. */
export function InputSection({onChooseInstrument}: {onChooseInstrument(): void}): ReactElement {
  const {t} = useTranslation();
  const {inputs, activeInputId, isFallback} = useAudioStore(state => state.route);
  const isDenied = useAudioStore(state => state.microphonePermission === 'denied');
  const loadedInstrument = useInstrumentStore(state =>
    state.status === 'loaded' ? state.instrument : null,
  );
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const [isDialogOpen, setDialogOpen] = useState(false);
  const interfaceInputs = inputs.filter(({kind}) => kind === 'interface');

  function selectInput(inputSource: string): void {
    if (inputSource !== activeInputId) {
      updateSettings({inputSource});
    } else if (isFallback) {
      // Storing the microphone unmutes it, perhaps into a PA.
      setDialogOpen(true);
    }
  }

  function confirmMicrophone(): void {
    setDialogOpen(false);
    updateSettings({inputSource: BUILT_IN_INPUT_ID});
  }

  function getBuiltInDescription(): string | undefined {
    if (isDenied) {
      return t('sources.input.needsPermission');
    }
    return isFallback ? t('sources.input.fallback') : undefined;
  }

  return (
    <>
      <Section title={t('sources.input.title')}>
        <ChoiceRow
          icon="mic"
          label={t('sources.input.builtIn')}
          description={getBuiltInDescription()}
          isSelected={activeInputId === BUILT_IN_INPUT_ID}
          disabled={isDenied}
          onPress={() => selectInput(BUILT_IN_INPUT_ID)}
          testID="input-builtin"
        />
        {interfaceInputs.map(({id, portName, channel}) => (
          <ChoiceRow
            key={id}
            icon="log-in"
            label={t('sources.input.channel', {channel})}
            description={portName}
            isSelected={activeInputId === id}
            onPress={() => selectInput(id)}
            testID={`input-interface-${channel}`}
          />
        ))}
        {interfaceInputs.length === 0 && !isDenied && (
          <Row
            accessible
            icon="slash"
            label={t('sources.input.noInterface')}
            description={t('sources.input.noInterfaceHint')}
            testID="no-interface"
          />
        )}
        <ChoiceRow
          icon="music"
          label={t('sources.input.instrument')}
          description={loadedInstrument?.name}
          isSelected={activeInputId === INSTRUMENT_INPUT_ID}
          onPress={() =>
            loadedInstrument ? selectInput(INSTRUMENT_INPUT_ID) : onChooseInstrument()
          }
          testID="input-instrument"
        />
      </Section>
      {isDialogOpen && (
        <Dialog
          title={t('sources.input.keepMicrophone.title')}
          message={t('sources.input.keepMicrophone.message')}
          confirmLabel={t('sources.input.keepMicrophone.confirm')}
          isDestructive
          onConfirm={confirmMicrophone}
          onCancel={() => setDialogOpen(false)}
        />
      )}
    </>
  );
}
