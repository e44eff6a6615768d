import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {Row} from '@/components/ui/Row';
import {Section} from '@/components/ui/Section';
import {isParamKey, PARAMS_BY_KEY} from '@/config/effects';
import {useMidiMappingStore} from '@/hooks/useStores';
import {useMidiTargetName} from '@/i18n/useMidiTargetName';
import {useParameterText} from '@/i18n/useParameterText';
import {isMidiAction} from '@/services/midi/midiMappings';
import type {MidiMapping} from '@/types/midi';

function MappingRow({mapping}: {mapping: MidiMapping}): ReactElement {
  const {t} = useTranslation();
  const {formatValueWithUnit} = useParameterText();
  const getTargetName = useMidiTargetName();
  const removeMapping = useMidiMappingStore(state => state.removeMapping);
  const {id, kind, target, cc, channel} = mapping;
  const targetName = getTargetName(mapping);

  function getRangeText(): string {
    if (kind === 'param' && isParamKey(target)) {
      return t('midi.mappings.range', {
        min: formatValueWithUnit(PARAMS_BY_KEY[target], mapping.min),
        max: formatValueWithUnit(PARAMS_BY_KEY[target], mapping.max),
      });
    }
    if (kind === 'action' && isMidiAction(target)) {
      return t(mapping.latching ? 'midi.footSwitches.latching' : 'midi.mappings.switch');
    }
    return t('midi.mappings.unknownHint');
  }

  return (
    <Row
      label={targetName}
      description={`${t('learn.controller', {cc, channel})} · ${getRangeText()}`}
      testID={`mapping-${target}`}
      trailing={
        <Button
          icon="trash-2"
          variant="plain"
          aria-label={`${t('midi.mappings.remove')}, ${targetName}`}
          onPress={() => removeMapping(id)}
          testID={`remove-mapping-${target}`}
        />
      }
    />
  );
}

export function MappingSection(): ReactElement {
  const {t} = useTranslation();
  const mappings = useMidiMappingStore(state => state.mappings);
  return (
    <Section title={t('midi.mappings.title')}>
      {mappings.map(mapping => (
        <MappingRow key={mapping.id} mapping={mapping} />
      ))}
      {mappings.length === 0 && (
        <EmptyState
          icon="sliders"
          title={t('midi.mappings.empty')}
          hint={t('midi.mappings.emptyHint')}
          testID="no-mappings"
        />
      )}
    </Section>
  );
}
