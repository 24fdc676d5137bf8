import React from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {clamp, useAnimatedStyle} from 'react-native-reanimated';
import {useShallow} from 'zustand/react/shallow';
import {darkSurface, space} from '../../design/tokens';
import {useSettings} from '../../hooks/useStores';
import {ZONE_COUNT} from '../../services/engine/displayFormulas';
import {AppText} from '../../ui/AppText';
import {getZoneLabels, selectRateSettings} from './padText';
import type {PadLayerProps, PadValues} from './usePadValues';

const INACTIVE_OPACITY = 0.62;
const MIN_FONT_SIZE = 9;
const MAX_FONT_SIZE = 13;
/** The room that one character needs, margin included, in multiples of the font size. */
const CHARACTER_WIDTH_EM = 0.62;
const FONT_SIZE_PER_ZONE_WIDTH = 0.28;

interface ZoneLabelProps {
  pad: PadValues;
  index: number;
  text: string;
  zoneWidth: number;
  fontSize: number;
}

function ZoneLabel({
  pad,
  index,
  text,
  zoneWidth,
  fontSize,
}: ZoneLabelProps): React.JSX.Element {
  const {zoneIndex, isHeld} = pad;
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: isHeld.value && zoneIndex.value === index ? 1 : INACTIVE_OPACITY,
  }));
  // Two zones wide and centred on its own, so that the text is never truncated.
  const frame = {left: (index - 0.5) * zoneWidth, width: 2 * zoneWidth};
  return (
    <Animated.View style={[styles.label, frame, opacityStyle]}>
      <AppText
        variant="tag"
        allowFontScaling={false}
        style={[styles.text, {fontSize}]}>
        {text}
      </AppText>
    </Animated.View>
  );
}

/** The division or frequency of each zone; of every second zone on a very narrow pad. */
export function ZoneLabels({pad, size}: PadLayerProps): React.JSX.Element {
  const labels = getZoneLabels(useSettings(useShallow(selectRateSettings)));
  const zoneWidth = size.width / ZONE_COUNT;
  const fontSize = clamp(
    zoneWidth * FONT_SIZE_PER_ZONE_WIDTH,
    MIN_FONT_SIZE,
    MAX_FONT_SIZE,
  );
  const isCrowded = labels.some(
    text => text.length * CHARACTER_WIDTH_EM * fontSize > zoneWidth,
  );
  return (
    <View testID="pad-labels" style={StyleSheet.absoluteFill}>
      {labels.map(
        (text, index) =>
          (!isCrowded || index % 2 === 1) && (
            <ZoneLabel
              key={index}
              pad={pad}
              index={index}
              text={text}
              zoneWidth={zoneWidth}
              fontSize={fontSize}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {position: 'absolute', bottom: space.md},
  text: {color: darkSurface.text, textAlign: 'center'},
});
