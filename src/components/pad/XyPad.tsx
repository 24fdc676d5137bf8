import React, {useState} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {darkSurface, radius} from '../../design/tokens';
import type {LiveStatus} from '../../hooks/useLiveStatus';
import {PadLayers} from './PadLayers';
import type {PadSize} from './padState';
import {usePadAccessibility} from './usePadAccessibility';
import {usePadTouch} from './usePadTouch';

interface XyPadProps {
  liveStatus: LiveStatus;
  /** The finger lifts when this becomes false. */
  isFocused: boolean;
}

/** The performance surface: x sets the rate and y the depth. */
export function XyPad({liveStatus, isFocused}: XyPadProps): React.JSX.Element {
  const [size, setSize] = useState<PadSize | null>(null);
  const sharedSize = useSharedValue<PadSize>({width: 0, height: 0});
  const {gesture, touch, applyTouch} = usePadTouch(sharedSize, isFocused);
  const accessibilityProps = usePadAccessibility(touch, applyTouch);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    // A screen that another one covers can be laid out with no area.
    if (layout.width > 0) {
      const {width, height} = layout;
      setSize({width, height});
      sharedSize.set({width, height});
    }
  }

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          {...accessibilityProps}
          testID="xy-pad"
          onLayout={handleLayout}
          style={styles.pad}
        />
      </GestureDetector>
      {size !== null && (
        <PadLayers liveStatus={liveStatus} touch={touch} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  pad: {
    flex: 1,
    borderRadius: radius.pad,
    backgroundColor: darkSurface.background,
  },
  layers: {...StyleSheet.absoluteFillObject, pointerEvents: 'none'},
});
