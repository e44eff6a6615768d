import {useBottomSheet} from '@gorhom/bottom-sheet';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceRow} from '@/components/ui/ChoiceRow';
import {DisclosureRow} from '@/components/ui/DisclosureRow';
import {Section} from '@/components/ui/Section';
import {Sheet} from '@/components/ui/Sheet';
import {SheetScrollView} from '@/components/ui/SheetScrollView';
import {MIDI_CHANNEL_COUNT} from '@/config/limits';
import {useSettingsStore} from '@/hooks/useStores';

const CHANNELS = Array.from({length: MIDI_CHANNEL_COUNT}, (_, index) => index + 1);

function ChannelList(): ReactElement {
  const {t} = useTranslation();
  const {close} = useBottomSheet();
  const selectedChannel = useSettingsStore(state => state.settings.instrumentChannel);
  const updateSettings = useSettingsStore(state => state.updateSettings);

  function selectChannel(instrumentChannel: number | null): void {
    updateSettings({instrumentChannel});
    close();
  }

  return (
    <Section>
      <ChoiceRow
        label={t('midi.channel.omni')}
        description={t('midi.channel.omniHint')}
        isSelected={selectedChannel === null}
        onPress={() => selectChannel(null)}
        testID="channel-omni"
      />
      {CHANNELS.map(channel => (
        <ChoiceRow
          key={channel}
          label={t('midi.channel.numbered', {channel})}
          isSelected={selectedChannel === channel}
          onPress={() => selectChannel(channel)}
          testID={`channel-${channel}`}
        />
      ))}
    </Section>
  );
}

export function ChannelSection(): ReactElement {
  const {t} = useTranslation();
  const channel = useSettingsStore(state => state.settings.instrumentChannel);
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <Section footer={t('midi.channel.hint')}>
        <DisclosureRow
          label={t('midi.channel.label')}
          value={channel === null ? t('midi.channel.omni') : String(channel)}
          onPress={() => setSheetOpen(true)}
          testID="instrument-channel"
        />
      </Section>
      {isSheetOpen && (
        <Sheet
          title={t('midi.channel.label')}
          onClose={() => setSheetOpen(false)}
          testID="channel-sheet">
          <SheetScrollView>
            <ChannelList />
          </SheetScrollView>
        </Sheet>
      )}
    </>
  );
}
