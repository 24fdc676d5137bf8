import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space} from '../../design/tokens';
import type {LiveStatus} from '../../hooks/useLiveStatus';
import {useEngineStatus, useServices, useSettings} from '../../hooks/useStores';
import {AppText} from '../../ui/AppText';
import {BottomSheet} from '../../ui/BottomSheet';
import {Button} from '../../ui/Button';
import {IconButton} from '../../ui/IconButton';
import {RowGroup} from '../../ui/Section';
import {SwitchRow} from '../../ui/SwitchRow';
import {BeatIndicator} from './BeatIndicator';

const NUDGE_SECONDS = 0.01;

function MidiClockRow(): React.JSX.Element {
  const isOn = useSettings(state => state.effect.followMidiClock);
  const updateEffect = useSettings(state => state.updateEffect);
  const clockState = useEngineStatus(state =>
    state.isMidiClockLocked
      ? 'Following the incoming clock.'
      : 'Waiting for a clock. The last tempo carries on.',
  );
  return (
    <SwitchRow
      label="Follow MIDI clock"
      description={
        isOn ? clockState : 'Take the tempo and the bar from a MIDI device.'
      }
      isOn={isOn}
      onChange={followMidiClock => updateEffect({followMidiClock})}
    />
  );
}

interface TempoSheetProps {
  isVisible: boolean;
  liveStatus: LiveStatus;
  onClose: () => void;
}

/** Aligns the standalone clock with music that is already playing. */
export function TempoSheet({
  isVisible,
  liveStatus,
  onClose,
}: TempoSheetProps): React.JSX.Element {
  const {engine} = useServices();
  const isMidiClockLocked = useEngineStatus(state => state.isMidiClockLocked);
  return (
    <BottomSheet isVisible={isVisible} title="Tempo" onClose={onClose}>
      <View style={styles.columns}>
        <View style={styles.column}>
          <BeatIndicator liveStatus={liveStatus} />
          <Button
            label="Tap tempo"
            variant="primary"
            isImmediate
            isDisabled={isMidiClockLocked}
            onPress={() => engine.tapTempo(Date.now() / 1000)}
            style={styles.tapButton}
          />
        </View>
        <View style={styles.column}>
          <View style={styles.alignment}>
            <IconButton
              label="Nudge back"
              icon={ChevronsLeft}
              isDisabled={isMidiClockLocked}
              onPress={() => engine.nudgeClock(-NUDGE_SECONDS)}
            />
            <Button
              label="Set downbeat"
              isImmediate
              isDisabled={isMidiClockLocked}
              onPress={() => engine.setDownbeat()}
              style={styles.downbeatButton}
            />
            <IconButton
              label="Nudge ahead"
              icon={ChevronsRight}
              isDisabled={isMidiClockLocked}
              onPress={() => engine.nudgeClock(NUDGE_SECONDS)}
            />
          </View>
          <AppText variant="caption" color="textSecondary">
            Press Set downbeat on beat 1. The arrows nudge the beat by{' '}
            {NUDGE_SECONDS * 1000} ms.
          </AppText>
          <RowGroup>
            <MidiClockRow />
          </RowGroup>
        </View>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xxl,
    rowGap: space.md,
  },
  column: {flexGrow: 1, flexShrink: 1, flexBasis: 250, gap: space.md},
  tapButton: {flexGrow: 1, minHeight: 88, borderRadius: radius.card},
  alignment: {flexDirection: 'row', gap: space.sm},
  downbeatButton: {flex: 1},
});
