import React, {useCallback, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useShallow} from 'zustand/react/shallow';
import {darkSurface, space} from '../../design/tokens';
import {useSharedField} from '../../hooks/useSharedField';
import {useSettings} from '../../hooks/useStores';
import {AppText} from '../../ui/AppText';
import {LiveText} from './LiveText';
import {
  IDLE_READOUT_TITLE,
  formatReadoutDetail,
  formatReadoutTitle,
  selectRateSettings,
} from './padText';
import type {PadValues} from './usePadValues';

const IDLE_OPACITY = 0.55;
const DEBOUNCE_MS = 400;

/**
 * Mirrors `title` into React for screen readers. A change of frequency within a
 * zone is debounced for a finger and skipped for playback, so neither renders.
 */
function useAccessibleTitle(
  title: DerivedValue<string>,
  {state, x, zoneIndex, isHeld}: PadValues,
  isFreeHz: boolean,
): string {
  const [accessibleTitle, setAccessibleTitle] = useState(IDLE_READOUT_TITLE);
  const debounceTimer = useRef<ReturnType<typeof setTimeout> | null>(null);
  const isPlayback = useSharedField(state, 'isPlayback');

  const cancelUpdate = useCallback((): void => {
    if (debounceTimer.current !== null) {
      clearTimeout(debounceTimer.current);
    }
  }, []);
  const scheduleUpdate = useCallback(
    (text: string, isDebounced: boolean): void => {
      cancelUpdate();
      if (isDebounced) {
        debounceTimer.current = setTimeout(
          () => setAccessibleTitle(text),
          DEBOUNCE_MS,
        );
      } else {
        setAccessibleTitle(text);
      }
    },
    [cancelUpdate],
  );
  useEffect(() => cancelUpdate, [cancelUpdate]);

  useAnimatedReaction(
    // `x` restarts the debounce during a slide too slow to change `title`.
    () => ({
      text: title.value,
      x: x.value,
      heldZone: isHeld.value ? zoneIndex.value : null,
    }),
    ({text, heldZone}, previous) => {
      const isSliding =
        isFreeHz && heldZone !== null && heldZone === previous?.heldZone;
      if (isSliding ? !isPlayback.value : text !== previous?.text || isFreeHz) {
        scheduleOnRN(scheduleUpdate, text, isSliding);
      }
    },
  );
  return accessibleTitle;
}

interface PadReadoutProps {
  pad: PadValues;
  top: number;
}

/** The rate that is sounding, with its cycle length and depth. */
export function PadReadout({pad, top}: PadReadoutProps): React.JSX.Element {
  const {state, isEngaged} = pad;
  const settings = useSettings(useShallow(selectRateSettings));
  const title = useDerivedValue(() =>
    formatReadoutTitle(state.value, settings),
  );
  const detail = useDerivedValue(() => formatReadoutDetail(state.value));
  const accessibleTitle = useAccessibleTitle(
    title,
    pad,
    settings.beatMode === 'freeHz',
  );
  const titleStyle = useAnimatedStyle(() => ({
    opacity: isEngaged.value ? 1 : IDLE_OPACITY,
  }));

  return (
    <View testID="pad-readout" style={[styles.readout, {top}]}>
      <Animated.View style={titleStyle}>
        <LiveText testID="pad-readout-title" variant="readout" text={title} />
      </Animated.View>
      <LiveText
        testID="pad-readout-detail"
        variant="caption"
        text={detail}
        style={styles.detail}
      />
      <AppText style={styles.accessibleTitle}>{accessibleTitle}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    position: 'absolute',
    left: space.lg,
    width: 176,
    pointerEvents: 'none',
  },
  detail: {color: darkSurface.textSecondary},
  // Transparent rather than hidden: screen readers skip a view whose opacity is 0.
  accessibleTitle: {...StyleSheet.absoluteFillObject, color: 'transparent'},
});
