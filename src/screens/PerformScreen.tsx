import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {ParameterSheet} from '@/components/parameters/ParameterSheet';
import {PerformLayout} from '@/components/perform/PerformLayout';
import {useSavePresetDialog} from '@/components/perform/useSavePresetDialog';
import {useKeepAwake} from '@/hooks/useKeepAwake';
import {useScreenInsets} from '@/hooks/useScreenInsets';
import type {ParamKey} from '@/types/effects';

/** Fills the screen exactly, and scrolls only when large text or a second banner needs more. */
export function PerformScreen(): ReactElement {
  const {top, bottom, left, right} = useScreenInsets();
  const [sheet, setSheet] = useState<{initialKey: ParamKey | null} | null>(null);
  const {saveDialog, openSaveDialog} = useSavePresetDialog();
  useKeepAwake();
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        testID="screen-perform"
        style={{marginTop: top}}
        contentContainerStyle={[
          styles.content,
          {paddingBottom: bottom, paddingLeft: left, paddingRight: right},
        ]}>
        <PerformLayout
          onReadoutPress={initialKey => setSheet({initialKey})}
          onSavePreset={openSaveDialog}
        />
      </ScrollView>
      {sheet && <ParameterSheet initialKey={sheet.initialKey} onClose={() => setSheet(null)} />}
      {saveDialog}
    </>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
