import {PAD_SOURCES, type EngineStatus} from '../../types/engineStatus';

export interface PadSize {
  width: number;
  height: number;
}

/** A position in pad coordinates: x from left to right, y from bottom to top, both 0 to 1. */
export interface PadTouch {
  x: number;
  y: number;
  isDown: boolean;
}

/** What the pad draws in one frame. */
export interface PadState
  extends Pick<
    EngineStatus,
    | 'x'
    | 'y'
    | 'isEngaged'
    | 'isWaiting'
    | 'isLatched'
    | 'isReversed'
    | 'phase'
    | 'divisionIndex'
    | 'hz'
    | 'depth'
  > {
  /** A source holds the pad, whether or not the effect sounds yet. */
  isHeld: boolean;
  isPlayback: boolean;
  isAudioRunning: boolean;
}

export const IDLE_PAD_STATE: PadState = {
  x: 0.5,
  y: 0.5,
  isHeld: false,
  isEngaged: false,
  isWaiting: false,
  isLatched: false,
  isReversed: false,
  isPlayback: false,
  isAudioRunning: false,
  phase: 0,
  divisionIndex: 0,
  hz: 1,
  depth: 0,
};

/** The local touch takes precedence over `status`, which lags it and is stale without audio. */
export function getPadState(
  status: EngineStatus,
  isAudioRunning: boolean,
  touch: PadTouch,
): PadState {
  'worklet';
  const isEngaged = isAudioRunning && status.isEngaged;
  const isWaiting = isAudioRunning && status.isWaiting;
  const {x, y} = touch.isDown || !isAudioRunning ? touch : status;
  return {
    x,
    y,
    isHeld: touch.isDown || isEngaged || isWaiting,
    isEngaged,
    isWaiting,
    isLatched: status.isLatched && !touch.isDown,
    isReversed: isEngaged && status.isReversed,
    isPlayback: !touch.isDown && PAD_SOURCES[status.sourceIndex] === 'playback',
    isAudioRunning,
    phase: isEngaged ? status.phase : 0,
    divisionIndex: status.divisionIndex,
    hz: status.hz,
    depth: isEngaged ? status.depth : y,
  };
}
