import Circle from 'lucide-react-native/icons/circle';
import Play from 'lucide-react-native/icons/play';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Square from 'lucide-react-native/icons/square';
import React from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useTheme} from '../../design/theme';
import {accents, radius, sizes} from '../../design/tokens';
import {
  useEngineStatus,
  useRecordings,
  useServices,
  useSettings,
} from '../../hooks/useStores';
import {useToast} from '../../ui/Toast';
import {TransportButton, type TransportState} from './TransportButton';

function getTransportState(
  isWaiting: boolean,
  isRunning: boolean,
): TransportState {
  if (isRunning) {
    return 'running';
  }
  return isWaiting ? 'waiting' : 'stopped';
}

interface TransportCapsuleProps {
  hasText: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Record, Keep that and Play. */
export function TransportCapsule({
  hasText,
  style,
}: TransportCapsuleProps): React.JSX.Element {
  const {colors, controlHeight} = useTheme();
  const {engine} = useServices();
  const showToast = useToast();
  const recordState = useEngineStatus(state =>
    getTransportState(state.isRecordArmed, state.isRecording),
  );
  const playState = useEngineStatus(state =>
    getTransportState(state.isPlayWaiting, state.isPlaying),
  );
  const hasSelection = useSettings(
    state => state.effect.selectedRecordingId !== null,
  );
  const hasRecordings = useRecordings(state => state.recordings.length > 0);

  async function keepLastPhrase(): Promise<void> {
    if (!(await engine.keepLastPhrase())) {
      showToast('Nothing to keep yet. Play the pad, then press Keep that.');
    }
  }

  function togglePlayback(): void {
    if (hasSelection || playState !== 'stopped') {
      engine.setPlaying(playState === 'stopped');
    } else if (hasRecordings) {
      showToast('Choose a recording first. They are listed in Settings.');
    } else {
      showToast('Nothing to play yet. Press Record and move on the pad.');
    }
  }

  return (
    <View
      style={[
        styles.capsule,
        {backgroundColor: colors.capsule, minHeight: controlHeight},
        style,
      ]}>
      <TransportButton
        label="Record"
        icon={recordState === 'running' ? Square : Circle}
        iconColor={accents.record}
        state={recordState}
        hasText={hasText}
        onPress={() => engine.setRecording(recordState === 'stopped')}
      />
      <TransportButton
        label="Keep that"
        hint="Turns what you just played into a recording."
        icon={RotateCcwClock}
        hasText={hasText}
        onPress={keepLastPhrase}
      />
      <TransportButton
        label="Play"
        icon={playState === 'running' ? Square : Play}
        state={playState}
        hasText={hasText}
        onPress={togglePlayback}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: 'row',
    // Without a width, Yoga lets the growing buttons stretch the capsule across its row.
    width: 3 * sizes.touchTarget,
    borderRadius: radius.pill,
  },
});
