import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LearnRow} from '@/components/parameters/LearnRow';
import {Section} from '@/components/ui/Section';
import {Text} from '@/components/ui/Text';
import {Toggle} from '@/components/ui/Toggle';
import {useMidiMappingStore} from '@/hooks/useStores';
import {isSameTarget} from '@/services/midi/midiMappings';
import {SPACING} from '@/theme/metrics';
import {MIDI_ACTIONS, type MidiAction, type MidiTarget} from '@/types/midi';

function FootSwitchRow({action}: {action: MidiAction}): ReactElement {
  const {t} = useTranslation();
  const target: MidiTarget = {kind: 'action', target: action};
  const mapping = useMidiMappingStore(state =>
    state.mappings.find(item => isSameTarget(item, target)),
  );
  const setLatching = useMidiMappingStore(state => state.setLatching);
  const label = t(`learn.actions.${action}`);
  return (
    <LearnRow label={label} target={target}>
      {mapping && (
        <View style={styles.latching}>
          <View style={styles.texts}>
            <Text variant="control">{t('midi.footSwitches.latching')}</Text>
            <Text variant="caption" color="textSecondary">
              {t('midi.footSwitches.latchingHint')}
            </Text>
          </View>
          <Toggle
            label={`${t('midi.footSwitches.latching')}, ${label}`}
            value={mapping.latching}
            onChange={latching => setLatching(mapping.id, latching)}
            testID={`latching-${action}`}
          />
        </View>
      )}
    </LearnRow>
  );
}

export function FootSwitchSection(): ReactElement {
  const {t} = useTranslation();
  return (
    <Section title={t('midi.footSwitches.title')} footer={t('midi.footSwitches.hint')}>
      {MIDI_ACTIONS.map(action => (
        <FootSwitchRow key={action} action={action} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  latching: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  texts: {flex: 1},
});
