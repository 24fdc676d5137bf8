import React from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../design/tokens';
import {useSettings} from '../../hooks/useStores';
import {SETTING_RANGES} from '../../types/settings';
import {BottomSheet} from '../../ui/BottomSheet';
import {Button} from '../../ui/Button';
import type {OverlayControl} from '../../ui/Overlay';
import {useIsShortWindow} from '../../ui/RootSize';
import {formatTriggerChannel, OMNI_CHANNEL} from './midiFormats';

const CHANNELS = Array.from(
  {length: SETTING_RANGES.triggerChannel.max + 1},
  (_, channel) => channel,
);

export function TriggerChannelSheet(
  control: OverlayControl,
): React.JSX.Element {
  const selectedChannel = useSettings(state => state.midi.triggerChannel);
  const updateMidi = useSettings(state => state.updateMidi);
  const layout = useIsShortWindow() ? shortLayout : tallLayout;

  function selectChannel(triggerChannel: number): void {
    updateMidi({triggerChannel});
    control.onClose();
  }

  return (
    <BottomSheet
      {...control}
      title="Trigger channel"
      description="Highlight notes play from this channel. Omni listens to all 16.">
      <View role="radiogroup" aria-label="Channel" style={styles.grid}>
        {CHANNELS.map(channel => (
          <Button
            key={channel}
            role="radio"
            label={formatTriggerChannel(channel)}
            isOn={channel === selectedChannel}
            variant={channel === selectedChannel ? 'primary' : 'secondary'}
            onPress={() => selectChannel(channel)}
            style={[
              styles.button,
              channel === OMNI_CHANNEL ? layout.omni : layout.channel,
            ]}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.sm,
  },
  button: {paddingHorizontal: 0},
});

/** Omni above four rows of four. */
const tallLayout = StyleSheet.create({
  omni: {width: '100%'},
  channel: {width: '23.3%'},
});

/** Two rows of nine cells, of which Omni takes two. */
const shortLayout = StyleSheet.create({
  omni: {width: '21.25%'},
  channel: {width: '10.1%'},
});
