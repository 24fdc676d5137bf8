import React from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  useAnimatedReaction,
  withDelay,
  withTiming,
  ReduceMotion,
} from 'react-native-reanimated';
import {darkSurface, maxFontScales, space} from '../../design/tokens';
import type {LiveStatus} from '../../hooks/useLiveStatus';
import {useEngineStatus, useSettings} from '../../hooks/useStores';
import {AppText} from '../../ui/AppText';
import {LiveText} from './LiveText';
import {getBeatsUntilBar} from './transportText';
import type {PadLayerProps, PadValues} from './usePadValues';

/** Long enough that the hint does not reappear between the touches of a performance. */
const HINT_DELAY_MS = 8000;

/** Less height would put the hint on the zone labels or, on a narrow pad, on the readout. */
const HINT_MIN_HEIGHTS = {narrow: 220, wide: 120};
const WIDE_PAD_WIDTH = 420;

const HINT_TITLES = {roll: 'Hold to roll', gate: 'Hold to gate'} as const;

function IdleHint({pad}: {pad: PadValues}): React.JSX.Element {
  const {isHeld} = pad;
  const fxMode = useSettings(state => state.effect.fxMode);
  const opacity = useSharedValue(0);
  useAnimatedReaction(
    () => isHeld.value,
    (isNowHeld, wasHeld) => {
      const delayMs = wasHeld ? HINT_DELAY_MS : 0;
      opacity.value = isNowHeld
        ? 0
        : withDelay(delayMs, withTiming(1), ReduceMotion.Never);
    },
  );
  const hintStyle = useAnimatedStyle(() => ({opacity: opacity.value}));
  return (
    <Animated.View testID="pad-hint" style={[styles.prompt, hintStyle]}>
      <AppText
        variant="heading"
        maxFontSizeMultiplier={maxFontScales.control}
        style={styles.title}>
        {HINT_TITLES[fxMode]}
      </AppText>
      <AppText
        variant="caption"
        maxFontSizeMultiplier={maxFontScales.control}
        style={styles.detail}>
        Right is faster, up is deeper
      </AppText>
    </Animated.View>
  );
}

function RecordCountdown({
  liveStatus,
}: {
  liveStatus: LiveStatus;
}): React.JSX.Element {
  const {status} = liveStatus;
  const count = useDerivedValue(() => String(getBeatsUntilBar(status.value)));
  return (
    <View style={styles.prompt}>
      <LiveText
        testID="record-countdown"
        variant="readout"
        text={count}
        style={styles.count}
      />
    </View>
  );
}

interface PadPromptProps extends PadLayerProps {
  liveStatus: LiveStatus;
}

/** The centre of the pad: the count to the bar while Record is armed, or a hint while idle. */
export function PadPrompt({
  pad,
  size,
  liveStatus,
}: PadPromptProps): React.JSX.Element | null {
  const isRecordArmed = useEngineStatus(state => state.isRecordArmed);
  const isTransportRunning = useEngineStatus(
    state => state.isRecording || state.isPlaying || state.isPlayWaiting,
  );
  if (isRecordArmed) {
    return <RecordCountdown liveStatus={liveStatus} />;
  }
  const isCrowded =
    size.height <
    HINT_MIN_HEIGHTS[size.width < WIDE_PAD_WIDTH ? 'narrow' : 'wide'];
  return isTransportRunning || isCrowded ? null : <IdleHint pad={pad} />;
}

const styles = StyleSheet.create({
  prompt: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.md,
  },
  title: {color: darkSurface.text, textAlign: 'center'},
  detail: {color: darkSurface.textSecondary, textAlign: 'center'},
  count: {width: 120, fontSize: 56, textAlign: 'center'},
});
