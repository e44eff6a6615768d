import {memo, useLayoutEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AccessibilityActionEvent} from 'react-native';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Button} from '@/components/ui/Button';
import {getCardStyle} from '@/components/ui/Card';
import {Touchable} from '@/components/ui/Touchable';
import {useSettingsStore} from '@/hooks/useStores';
import {SPACING} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';
import type {Preset} from '@/types/sound';
import {PRESET_ACTIONS, PresetActions, type PresetAction} from './PresetActions';
import {PresetSummary} from './PresetSummary';

/** The default is half the width of the actions, which a short swipe would not reach. */
const OPEN_THRESHOLD = 48;

interface PresetRowProps {
  preset: Preset;
  /** The row shows its actions, or is sliding to or from them. */
  isOpen: boolean;
  onLoad(presetId: string): void;
  onOpen(presetId: string): void;
  onClose(presetId: string): void;
  onAction(action: PresetAction, preset: Preset): void;
}

export const PresetRow = memo(function SwipeableRow({
  preset,
  isOpen,
  onLoad,
  onOpen,
  onClose,
  onAction,
}: PresetRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isLoaded = useSettingsStore(state => state.settings.lastPresetId === preset.id);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);
  const wasOpenRef = useRef(false);

  // Also closes a row that the list recycles for another preset. A key would prevent recycling.
  useLayoutEffect(() => {
    if (wasOpenRef.current && !isOpen) {
      isSwipingRef.current = false;
      swipeableRef.current?.close();
    }
    wasOpenRef.current = isOpen;
  }, [isOpen]);

  function handleSwipeStart(): void {
    isSwipingRef.current = true;
    onOpen(preset.id);
  }

  function handlePress(): void {
    if (isSwipingRef.current) {
      // A pointer release that ends a swipe also arrives as a press.
      isSwipingRef.current = false;
    } else if (isOpen) {
      swipeableRef.current?.close();
    } else {
      onLoad(preset.id);
    }
  }

  function openActions(): void {
    onOpen(preset.id);
    swipeableRef.current?.openRight();
  }

  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent): void {
    onAction(nativeEvent.actionName as PresetAction, preset);
  }

  function renderActions(): ReactElement {
    return <PresetActions isRevealed={isOpen} onAction={action => onAction(action, preset)} />;
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderActions}
      rightThreshold={OPEN_THRESHOLD}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={() => onClose(preset.id)}
      containerStyle={[styles.card, isLoaded && styles.loadedCard]}
      childrenContainerStyle={styles.content}
      testID="preset-row">
      <Touchable
        accessibilityHint={t('presets.loadHint')}
        accessibilityActions={PRESET_ACTIONS.map(name => ({
          name,
          label: t(`presets.actions.${name}`),
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={handlePress}
        testID="preset-load"
        style={styles.summary}>
        <PresetSummary preset={preset} isLoaded={isLoaded} />
      </Touchable>
      <Button
        icon="more-horizontal"
        variant="plain"
        aria-label={`${t('presets.showActions')}, ${preset.name}`}
        onPress={openActions}
        testID="preset-actions"
        style={styles.actionsButton}
      />
    </Swipeable>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {...getCardStyle(colors), marginBottom: SPACING.sm},
  loadedCard: {borderColor: colors.text},
  content: {flexDirection: 'row', backgroundColor: colors.surface},
  summary: {flex: 1, gap: SPACING.xs, paddingLeft: SPACING.lg, paddingVertical: SPACING.md},
  actionsButton: {paddingHorizontal: SPACING.lg},
}));
