import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {Text} from '@/components/ui/Text';
import {AXES_BY_MODE, GESTURE_MODES, type GestureMode} from '@/config/gestureAxes';
import {useSoundStore} from '@/hooks/useStores';
import {useParameterText} from '@/i18n/useParameterText';
import {findGestureMapping} from '@/services/gesture/gestureMappings';
import {COMPACT_FONT_SCALE, SPACING} from '@/theme/metrics';
import type {ParamDefinition} from '@/types/effects';
import type {GestureSource} from '@/types/gesture';
import {MappingRangeEditor} from './MappingRangeEditor';

interface GestureEditorProps {
  param: ParamDefinition;
  /** The modes whose sources are offered. Defaults to both. */
  modes?: readonly GestureMode[];
}

interface SourceGroupProps {
  param: ParamDefinition;
  title: string;
  sources: GestureSource[];
  value: GestureSource | null;
}

function SourceGroup({param, title, sources, value}: SourceGroupProps): ReactElement {
  const {t} = useTranslation();
  const {getName} = useParameterText();
  const setGestureSource = useSoundStore(state => state.setGestureSource);
  const options = sources.map(source => ({
    value: source,
    label: t(`parameters.sources.${source}`),
    accessibilityLabel: source === 'none' ? undefined : t(`effects.axes.${source}`),
    testID: `source-${param.key}-${source}`,
  }));
  return (
    <View style={styles.group}>
      <Text variant="small" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {title}
      </Text>
      <SegmentedControl
        label={`${getName(param)}, ${title}`}
        options={options}
        value={value}
        onChange={source => setGestureSource(param.key, source)}
      />
    </View>
  );
}

/** The sources are grouped by mode, because a parameter can have one in each mode at once. */
export function GestureEditor({param, modes = GESTURE_MODES}: GestureEditorProps): ReactElement {
  const {t} = useTranslation();
  const selectedSources = useSoundStore(
    useShallow(({sound}) =>
      modes.map(mode => findGestureMapping(sound.gestureMappings, param.key, mode)?.source ?? null),
    ),
  );
  const isUnassigned = selectedSources.every(source => source === null);
  return (
    <View>
      <View style={styles.groups}>
        <SourceGroup
          param={param}
          title={t('parameters.gesture')}
          sources={['none']}
          value={isUnassigned ? 'none' : null}
        />
        {modes.map((mode, index) => (
          <SourceGroup
            key={mode}
            param={param}
            title={t(`parameters.groups.${mode}`)}
            sources={[AXES_BY_MODE[mode].y, AXES_BY_MODE[mode].x]}
            value={selectedSources[index]}
          />
        ))}
      </View>
      {modes.map(mode => (
        <MappingRangeEditor key={mode} param={param} mode={mode} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.sm},
  group: {flexGrow: 1, gap: SPACING.xs},
});
