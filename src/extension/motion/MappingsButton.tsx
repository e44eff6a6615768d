import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {Touchable} from '@/components/ui/Touchable';
import {PARAMS_BY_KEY} from '@/config/effects';
import {AXES_BY_MODE} from '@/config/gestureAxes';
import {useSoundStore} from '@/hooks/useStores';
import {useParameterText} from '@/i18n/useParameterText';
import {findReadoutMapping, getMappingKey} from '@/services/gesture/gestureMappings';
import {RADIUS, SPACING} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';
import type {GestureAxis} from '@/types/gesture';

function AxisSummary({axis}: {axis: GestureAxis}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {getName} = useParameterText();
  const mapping = useSoundStore(state => findReadoutMapping(state.sound, axis));
  return (
    <View style={styles.axis}>
      <Text variant="small" color="textSecondary">
        {t(`effects.axes.${axis}`)}
      </Text>
      <Text variant="small" color={mapping ? 'text' : 'textSecondary'} testID={`summary-${axis}`}>
        {mapping ? getName(PARAMS_BY_KEY[getMappingKey(mapping)]) : t('perform.readout.unassigned')}
      </Text>
    </View>
  );
}

/** Names the first parameter that each tilt axis drives. */
export function MappingsButton({onPress}: {onPress(): void}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      accessibilityHint={t('panel.mappings')}
      onPress={onPress}
      testID="open-mappings"
      style={styles.button}>
      <View style={styles.axes}>
        <AxisSummary axis={AXES_BY_MODE.motion.y} />
        <AxisSummary axis={AXES_BY_MODE.motion.x} />
      </View>
      <Icon name="chevron-right" size={16} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.control,
  },
  axes: {flex: 1, gap: SPACING.xs},
  axis: {flexDirection: 'row', justifyContent: 'space-between'},
}));
