import {useCallback, useEffect, useRef, useState} from 'react';
import {useAnimatedReaction, type DerivedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {IDLE_READOUT_TITLE} from './padText';
import type {PadValues} from './usePadValues';

/** A sweep that crosses zones faster than this renders only its last one. */
const ZONE_DEBOUNCE_MS = 120;
const SLIDE_DEBOUNCE_MS = 400;

/**
 * Mirrors `title` into React for screen readers. A Free Hz slide within a zone
 * is debounced for a finger and skipped for playback, so neither renders.
 */
export function useAccessibleTitle(
  title: DerivedValue<string>,
  {state, x, zoneIndex, isHeld}: PadValues,
  isFreeHz: boolean,
): string {
  const [accessibleTitle, setAccessibleTitle] = useState(IDLE_READOUT_TITLE);
  const debounceTimer = useRef<ReturnType<typeof setTimeout> | null>(null);

  const cancelUpdate = useCallback((): void => {
    if (debounceTimer.current !== null) {
      clearTimeout(debounceTimer.current);
    }
  }, []);
  const scheduleUpdate = useCallback(
    (text: string, delayMs: number): void => {
      cancelUpdate();
      debounceTimer.current = setTimeout(
        () => setAccessibleTitle(text),
        delayMs,
      );
    },
    [cancelUpdate],
  );
  useEffect(() => cancelUpdate, [cancelUpdate]);

  useAnimatedReaction(
    () => ({
      text: title.value,
      slideZone: isFreeHz && isHeld.value ? zoneIndex.value : null,
      // Restarts the debounce during a slide too slow to change `title`.
      x: x.value,
    }),
    ({text, slideZone}, previous) => {
      if (
        slideZone === null
          ? text !== previous?.text
          : slideZone !== previous?.slideZone
      ) {
        scheduleOnRN(scheduleUpdate, text, ZONE_DEBOUNCE_MS);
      } else if (slideZone !== null && !state.value.isPlayback) {
        scheduleOnRN(scheduleUpdate, text, SLIDE_DEBOUNCE_MS);
      }
    },
  );
  return accessibleTitle;
}
