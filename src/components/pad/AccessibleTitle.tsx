import React, {useCallback, useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useAnimatedReaction, type DerivedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {getZoneIndex} from '../../services/engine/displayFormulas';
import {AppText} from '../../ui/AppText';
import type {PadState} from './padState';
import {IDLE_READOUT_TITLE} from './padText';

/** A sweep that crosses zones faster than this renders only its last one. */
const ZONE_DEBOUNCE_MS = 120;
const SLIDE_DEBOUNCE_MS = 400;
/** Android reads "transparent", whose value is 0, as unset and draws the text. */
const TRANSPARENT_TEXT_COLOR = 'rgba(255, 255, 255, 0)';

interface AccessibleTitleProps {
  title: DerivedValue<string>;
  /** The state that `title` describes. */
  state: DerivedValue<PadState>;
  isFreeHz: boolean;
}

/**
 * Mirrors `title` into React for screen readers. A Free Hz slide within a zone
 * is debounced for a finger and skipped for playback, so neither renders.
 */
export function AccessibleTitle({
  title,
  state,
  isFreeHz,
}: AccessibleTitleProps): React.JSX.Element {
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
      slideZone:
        isFreeHz && state.value.isHeld ? getZoneIndex(state.value.x) : null,
      x: state.value.x,
    }),
    ({text, slideZone, x}, previous) => {
      const hasTextChanged = text !== previous?.text;
      // A slide too slow to change the text also restarts the debounce.
      const hasMoved = hasTextChanged || x !== previous?.x;
      if (
        slideZone === null ? hasTextChanged : slideZone !== previous?.slideZone
      ) {
        scheduleOnRN(scheduleUpdate, text, ZONE_DEBOUNCE_MS);
      } else if (slideZone !== null && hasMoved && !state.value.isPlayback) {
        scheduleOnRN(scheduleUpdate, text, SLIDE_DEBOUNCE_MS);
      }
    },
  );
  return <AppText style={styles.title}>{accessibleTitle}</AppText>;
}

const styles = StyleSheet.create({
  // Transparent rather than hidden: screen readers skip a view whose opacity is 0.
  title: {...StyleSheet.absoluteFillObject, color: TRANSPARENT_TEXT_COLOR},
});
