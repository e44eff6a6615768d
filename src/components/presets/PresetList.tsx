import {FlashList, type FlashListRef, type ListRenderItem} from '@shopify/flash-list';
import {useCallback, useEffect, useRef, useState, type ReactElement} from 'react';
import {useIsVisible} from '@/hooks/useIsVisible';
import {useScreenInsets} from '@/hooks/useScreenInsets';
import {usePresetStore} from '@/hooks/useStores';
import {SPACING} from '@/theme/metrics';
import type {Preset} from '@/types/sound';
import type {PresetAction} from './PresetActions';
import {PresetEditDialog, type PresetEdit} from './PresetEditDialog';
import {PresetRow} from './PresetRow';

// By default the list holds its visible rows in place, which hides a row inserted above them.
const POSITION_MAINTENANCE = {disabled: true};
/** Two rows. Each has its own gestures, so rows beyond the screen delay the tab's opening. */
const DRAW_DISTANCE = 150;

function getPresetId(preset: Preset): string {
  return preset.id;
}

export function PresetList(): ReactElement | null {
  const insets = useScreenInsets();
  const isVisible = useIsVisible();
  const presets = usePresetStore(state => state.presets);
  const loadPreset = usePresetStore(state => state.loadPreset);
  const duplicatePreset = usePresetStore(state => state.duplicatePreset);
  const listRef = useRef<FlashListRef<Preset>>(null);
  const scrollIndexRef = useRef(0);
  const [openPresetId, setOpenPresetId] = useState<string | null>(null);
  const [edit, setEdit] = useState<PresetEdit | null>(null);

  // A saved, renamed or duplicated preset moves to the top, so the list follows it.
  const newestPresetId = presets.at(0)?.id;
  useEffect(() => {
    scrollIndexRef.current = 0;
    listRef.current?.scrollToTop();
  }, [newestPresetId]);

  useEffect(() => setOpenPresetId(null), [isVisible]);

  const handleLoad = useCallback(
    (presetId: string) => {
      setOpenPresetId(null);
      loadPreset(presetId);
    },
    [loadPreset],
  );

  const handleClose = useCallback((presetId: string) => {
    setOpenPresetId(currentId => (currentId === presetId ? null : currentId));
  }, []);

  const handleAction = useCallback(
    (action: PresetAction, preset: Preset) => {
      setOpenPresetId(null);
      if (action === 'duplicate') {
        duplicatePreset(preset.id);
      } else {
        setEdit({action, preset});
      }
    },
    [duplicatePreset],
  );

  const renderPreset = useCallback<ListRenderItem<Preset>>(
    ({item}) => (
      <PresetRow
        preset={item}
        isOpen={item.id === openPresetId}
        onLoad={handleLoad}
        onOpen={setOpenPresetId}
        onClose={handleClose}
        onAction={handleAction}
      />
    ),
    [openPresetId, handleLoad, handleClose, handleAction],
  );

  function storeScrollIndex(): void {
    scrollIndexRef.current = listRef.current?.getFirstVisibleIndex() ?? scrollIndexRef.current;
  }

  // Rows in a hidden tab can measure 0, and the list would mount all of them to fill its height.
  if (!isVisible) {
    return null;
  }
  return (
    <>
      <FlashList
        ref={listRef}
        data={presets}
        keyExtractor={getPresetId}
        renderItem={renderPreset}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={POSITION_MAINTENANCE}
        initialScrollIndex={Math.min(scrollIndexRef.current, presets.length - 1)}
        onScroll={storeScrollIndex}
        onScrollBeginDrag={() => setOpenPresetId(null)}
        contentContainerStyle={{paddingTop: SPACING.xs, paddingBottom: insets.bottom + SPACING.sm}}
        testID="preset-list"
      />
      {edit && <PresetEditDialog {...edit} onClose={() => setEdit(null)} />}
    </>
  );
}
