import React, {memo, useState} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {darkSurface, radius} from '../../design/tokens';
import type {LiveStatus} from '../../hooks/useLiveStatus';
import {useSettings} from '../../hooks/useStores';
import {LevelMeter} from './LevelMeter';
import {MiniEnvelope} from './MiniEnvelope';
import {PadCursor} from './PadCursor';
import {PadGrid} from './PadGrid';
import {getPadHeaderLayout} from './padHeaderLayout';
import {PadPrompt} from './PadPrompt';
import {PadReadout} from './PadReadout';
import type {PadSize} from './padState';
import {PlaybackPath} from './PlaybackPath';
import {ReverseBand, selectReverseMode} from './ReverseBand';
import {TransportProgress} from './TransportProgress';
import {usePadAccessibility} from './usePadAccessibility';
import {usePadTouch} from './usePadTouch';
import {usePadValues} from './usePadValues';
import {ZoneLabels} from './ZoneLabels';

interface XyPadProps {
  liveStatus: LiveStatus;
  /** The finger lifts when this becomes false. */
  isFocused: boolean;
}

/** The performance surface: x sets the rate and y the depth. */
export const XyPad = memo(function XyPadView({
  liveStatus,
  isFocused,
}: XyPadProps): React.JSX.Element {
  const [size, setSize] = useState<PadSize>({width: 0, height: 0});
  const {gesture, touch, applyTouch} = usePadTouch(size, isFocused);
  const accessibilityProps = usePadAccessibility(touch, applyTouch);
  const pad = usePadValues(liveStatus, touch);
  const reverseMode = useSettings(selectReverseMode);
  const header = getPadHeaderLayout(size, reverseMode !== 'never');

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    // A screen that another one covers can be laid out with no area.
    if (layout.width > 0) {
      setSize({width: layout.width, height: layout.height});
    }
  }

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          {...accessibilityProps}
          testID="xy-pad"
          onLayout={handleLayout}
          style={styles.pad}>
          {size.width > 0 && (
            <View aria-hidden style={styles.layers}>
              <PadGrid pad={pad} size={size} />
              {reverseMode !== 'never' && (
                <ReverseBand pad={pad} size={size} mode={reverseMode} />
              )}
              <PlaybackPath size={size} />
              <ZoneLabels pad={pad} size={size} />
              <LevelMeter
                liveStatus={liveStatus}
                height={header.meterRowHeight}
              />
              <MiniEnvelope pad={pad} size={size} />
              <TransportProgress liveStatus={liveStatus} />
              <PadCursor pad={pad} size={size} />
              <PadPrompt pad={pad} liveStatus={liveStatus} />
            </View>
          )}
        </View>
      </GestureDetector>
      <PadReadout pad={pad} top={header.readoutTop} />
    </View>
  );
});

const styles = StyleSheet.create({
  container: {flex: 1},
  pad: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.pad,
    backgroundColor: darkSurface.background,
  },
  layers: {...StyleSheet.absoluteFillObject, pointerEvents: 'none'},
});
