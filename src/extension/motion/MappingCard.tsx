import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {GestureEditor} from '@/components/parameters/GestureEditor';
import {ParameterControl} from '@/components/parameters/ParameterControl';
import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {useSoundStore} from '@/hooks/useStores';
import {findGestureMapping} from '@/services/gesture/gestureMappings';
import {SPACING} from '@/theme/metrics';
import type {ParamDefinition} from '@/types/effects';
import {usePanelLayout} from '../panelLayout';

const MODES = ['motion'] as const;

interface MappingCardProps {
  param: ParamDefinition;
  style: StyleProp<ViewStyle>;
}

/** One parameter's live value over its tilt mapping. */
export function MappingCard({param, style}: MappingCardProps): ReactElement {
  const {t} = useTranslation();
  const {isDense} = usePanelLayout();
  const isMapped = useSoundStore(
    ({sound}) => findGestureMapping(sound.gestureMappings, param.key, 'motion') !== undefined,
  );
  return (
    <Card
      testID={`parameter-${param.key}`}
      style={[styles.card, isDense && styles.denseCard, style]}>
      <ParameterControl param={param} isDense={isDense} />
      <GestureEditor param={param} modes={MODES} />
      {!isMapped && (
        <View style={styles.hint}>
          <Text variant="caption" color="textSecondary" style={styles.hintText}>
            {t('panel.unmappedHint')}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  denseCard: {gap: 0, paddingHorizontal: SPACING.md, paddingTop: SPACING.xs, paddingBottom: 0},
  hint: {flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.md},
  hintText: {textAlign: 'center'},
});
