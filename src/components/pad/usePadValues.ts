import {
  useDerivedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type {LiveStatus} from '../../hooks/useLiveStatus';
import {useSampledValue} from '../../hooks/useSampledValue';
import {useSharedField} from '../../hooks/useSharedField';
import {getZoneIndex} from '../../services/engine/displayFormulas';
import {
  getPadState,
  IDLE_PAD_STATE,
  type PadSize,
  type PadState,
  type PadTouch,
} from './padState';

const RELEASE_FADE_MS = 160;

/** The pad's state as shared values. */
export interface PadValues {
  /** Changes on every frame; prefer the single fields. */
  state: DerivedValue<PadState>;
  /** `state` at a lower rate, for what costs a layout pass to draw. */
  sampledState: DerivedValue<PadState>;
  x: DerivedValue<number>;
  y: DerivedValue<number>;
  phase: DerivedValue<number>;
  /** From `sampledState`. */
  depth: DerivedValue<number>;
  isHeld: DerivedValue<boolean>;
  isEngaged: DerivedValue<boolean>;
  isWaiting: DerivedValue<boolean>;
  /** The zone under the cursor. */
  zoneIndex: DerivedValue<number>;
  /** 1 while the pad is held; fades to 0 after a release. */
  heldOpacity: DerivedValue<number>;
}

export interface PadLayerProps {
  pad: PadValues;
  size: PadSize;
}

export function usePadValues(
  {status, isAudioRunning, sampleTick}: LiveStatus,
  touch: SharedValue<PadTouch>,
): PadValues {
  const state = useDerivedValue(() =>
    getPadState(status.value, isAudioRunning.value, touch.value),
  );
  const sampledState = useSampledValue(state, sampleTick, IDLE_PAD_STATE);
  const x = useSharedField(state, 'x');
  const isHeld = useSharedField(state, 'isHeld');
  return {
    state,
    sampledState,
    x,
    y: useSharedField(state, 'y'),
    phase: useSharedField(state, 'phase'),
    depth: useSharedField(sampledState, 'depth'),
    isHeld,
    isEngaged: useSharedField(state, 'isEngaged'),
    isWaiting: useSharedField(state, 'isWaiting'),
    zoneIndex: useDerivedValue(() => getZoneIndex(x.value)),
    heldOpacity: useDerivedValue<number>(() =>
      isHeld.value ? 1 : withTiming(0, {duration: RELEASE_FADE_MS}),
    ),
  };
}
