import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {PresetStatus} from '@/components/perform/PresetStatus';
import {getCardStyle} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {Touchable} from '@/components/ui/Touchable';
import {RADIUS, SPACING} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';

interface PresetsButtonProps {
  onPress(): void;
  style: StyleProp<ViewStyle>;
}

/** Shows the loaded preset, and opens the list. */
export function PresetsButton({onPress, style}: PresetsButtonProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      accessibilityHint={t('panel.presets.openHint')}
      onPress={onPress}
      testID="open-presets"
      style={[styles.button, style]}>
      <View style={styles.texts}>
        <Text variant="small" color="textSecondary">
          {t('common.tabs.presets')}
        </Text>
        <PresetStatus />
      </View>
      <Icon name="chevron-right" size={16} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    ...getCardStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  texts: {flex: 1},
}));
