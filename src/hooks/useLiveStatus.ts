import {useCallback, useEffect, useMemo, useState} from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import type {EngineStatus} from '../types/engineStatus';
import {useServices} from './useStores';

/** Longer than the largest host block: 4096 frames last 186 ms at 22.05 kHz. */
const RENDER_TIMEOUT_MS = 250;
const SAMPLE_INTERVAL_MS = 80;

/** The engine's status on the UI thread. */
export interface LiveStatus {
  status: SharedValue<EngineStatus>;
  /** False while no audio is rendered; `status` is then stale. */
  isAudioRunning: SharedValue<boolean>;
  /** Paces the updates that cost more than a transform: text and SVG paths. */
  sampleTick: SharedValue<number>;
}

/** Reads the engine's snapshot on every display frame while `isActive`, without rendering. */
export function useLiveStatus(isActive: boolean): LiveStatus {
  const {readStatus} = useServices().engine;
  const [initialStatus] = useState(() => readStatus());
  const status = useSharedValue(initialStatus);
  const isAudioRunning = useSharedValue(false);
  const sampleTick = useSharedValue(0);
  const lastRenderTimeMs = useSharedValue(-Infinity);

  const updateStatus = useCallback(
    ({timestamp}: FrameInfo): void => {
      'worklet';
      const snapshot = readStatus();
      if (snapshot.renderedFrameCount !== status.value.renderedFrameCount) {
        lastRenderTimeMs.value = timestamp;
      }
      status.value = snapshot;
      isAudioRunning.value =
        timestamp - lastRenderTimeMs.value < RENDER_TIMEOUT_MS;
      sampleTick.value = Math.floor(timestamp / SAMPLE_INTERVAL_MS);
    },
    [isAudioRunning, lastRenderTimeMs, readStatus, status, sampleTick],
  );
  const frameCallback = useFrameCallback(updateStatus, false);
  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);

  return useMemo(
    () => ({status, isAudioRunning, sampleTick}),
    [isAudioRunning, status, sampleTick],
  );
}
