import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, type IconName} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {Touchable} from '@/components/ui/Touchable';
import {COMPACT_FONT_SCALE, SPACING} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';

export const PRESET_ACTIONS = ['rename', 'duplicate', 'delete'] as const;
export type PresetAction = (typeof PRESET_ACTIONS)[number];

const ACTION_ICONS: Record<PresetAction, IconName> = {
  rename: 'edit-2',
  duplicate: 'copy',
  delete: 'trash-2',
};
const BUTTON_WIDTH = 72;

interface PresetActionsProps {
  /** While false, only the width is kept: a swipe measures it before the buttons mount. */
  isRevealed: boolean;
  onAction(action: PresetAction): void;
}

/** The buttons behind a preset's row. */
export function PresetActions({isRevealed, onAction}: PresetActionsProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();

  function renderButton(action: PresetAction): ReactElement {
    const isDestructive = action === 'delete';
    const color = isDestructive ? 'textInverse' : 'text';
    return (
      <Touchable
        key={action}
        onPress={() => onAction(action)}
        testID={`preset-${action}`}
        style={[styles.button, isDestructive && styles.destructive]}>
        <Icon name={ACTION_ICONS[action]} size={18} color={color} />
        <Text variant="small" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t(`presets.actions.${action}`)}
        </Text>
      </Touchable>
    );
  }

  return <View style={styles.actions}>{isRevealed && PRESET_ACTIONS.map(renderButton)}</View>;
}

const useStyles = createThemedStyles(colors => ({
  actions: {flexDirection: 'row', width: PRESET_ACTIONS.length * BUTTON_WIDTH},
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.control,
  },
  destructive: {backgroundColor: colors.danger},
}));
