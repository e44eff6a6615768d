import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Row} from '@/components/ui/Row';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useIsVisible} from '@/hooks/useIsVisible';
import {useStableCallback} from '@/hooks/useStableCallback';
import {useMidiLearnStore, useMidiMappingStore} from '@/hooks/useStores';
import {useMidiTargetName} from '@/i18n/useMidiTargetName';
import {isSameTarget} from '@/services/midi/midiMappings';
import {COMPACT_FONT_SCALE} from '@/theme/metrics';
import type {MidiTarget} from '@/types/midi';

interface LearnRowProps {
  label: string;
  target: MidiTarget;
  /** Below the label, such as the options of the learned mapping. */
  children?: ReactNode;
}

/** The controller learned for `target`, with Learn and Clear. */
export function LearnRow({label, target, children}: LearnRowProps): ReactElement {
  const {t} = useTranslation();
  const targetName = useMidiTargetName()(target);
  const isVisible = useIsVisible();
  const mapping = useMidiMappingStore(state =>
    state.mappings.find(item => isSameTarget(item, target)),
  );
  const removeMapping = useMidiMappingStore(state => state.removeMapping);
  const status = useMidiLearnStore(({progress}) =>
    progress && isSameTarget(progress.target, target) ? progress.status : null,
  );
  const startLearning = useMidiLearnStore(state => state.startLearning);
  const cancelLearning = useMidiLearnStore(state => state.cancelLearning);
  const isListening = status === 'listening' || status === 'conflict';

  // A row that is out of sight must not bind the next controller that moves.
  const cancelOwnLearning = useStableCallback(() => {
    if (status !== null) {
      cancelLearning();
    }
  });
  useEffect(() => (isVisible ? cancelOwnLearning : undefined), [isVisible, cancelOwnLearning]);

  const progressText =
    status && (isListening ? t(`learn.listening.${target.kind}`) : t('learn.timedOut'));
  const mappingText = mapping
    ? t('learn.controller', {cc: mapping.cc, channel: mapping.channel})
    : t('learn.unassigned');
  const buttonLabel = isListening ? t('common.cancel') : t('learn.start');
  useAnnouncement(progressText);

  return (
    <Row
      label={label}
      description={progressText ?? mappingText}
      descriptionColor={progressText ? 'warning' : 'textSecondary'}
      testID={`midi-row-${target.target}`}
      trailing={
        <View style={styles.buttons}>
          {mapping && !isListening && (
            <Button
              label={t('learn.clear')}
              aria-label={`${t('learn.clear')}, ${targetName}`}
              variant="plain"
              maxFontScale={COMPACT_FONT_SCALE}
              onPress={() => {
                cancelOwnLearning();
                removeMapping(mapping.id);
              }}
              testID={`clear-${target.target}`}
            />
          )}
          <Button
            label={buttonLabel}
            aria-label={`${buttonLabel}, ${targetName}`}
            variant={isListening ? 'engaged' : 'secondary'}
            maxFontScale={COMPACT_FONT_SCALE}
            onPress={() => (isListening ? cancelLearning() : startLearning(target))}
            testID={`learn-${target.target}`}
          />
        </View>
      }>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({buttons: {flexDirection: 'row'}});
