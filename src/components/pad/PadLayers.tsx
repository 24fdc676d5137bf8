import React, {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import {radius} from '../../design/tokens';
import type {LiveStatus} from '../../hooks/useLiveStatus';
import {useSettings} from '../../hooks/useStores';
import {LevelMeter} from './LevelMeter';
import {MiniEnvelope} from './MiniEnvelope';
import {PadCursor} from './PadCursor';
import {PadGrid} from './PadGrid';
import {getPadHeaderLayout} from './padHeaderLayout';
import {PadPrompt} from './PadPrompt';
import {PadReadout} from './PadReadout';
import type {PadSize, PadTouch} from './padState';
import {PlaybackPath} from './PlaybackPath';
import {ReverseBand, selectReverseMode} from './ReverseBand';
import {TransportProgress} from './TransportProgress';
import {usePadValues} from './usePadValues';
import {ZoneLabels} from './ZoneLabels';

interface PadLayersProps {
  liveStatus: LiveStatus;
  touch: SharedValue<PadTouch>;
  size: PadSize;
}

/** Everything that is drawn on the pad, from back to front. It takes no touches. */
export const PadLayers = memo(function PadLayersView({
  liveStatus,
  touch,
  size,
}: PadLayersProps): React.JSX.Element {
  const pad = usePadValues(liveStatus, touch);
  const reverseMode = useSettings(selectReverseMode);
  const header = getPadHeaderLayout(size, reverseMode !== 'never');
  return (
    <>
      <View aria-hidden testID="pad-layers" style={styles.layers}>
        <PadGrid pad={pad} size={size} />
        {reverseMode !== 'never' && (
          <ReverseBand pad={pad} size={size} mode={reverseMode} />
        )}
        <PlaybackPath size={size} />
        <ZoneLabels pad={pad} size={size} />
        <LevelMeter liveStatus={liveStatus} height={header.meterRowHeight} />
        <MiniEnvelope pad={pad} size={size} />
        <TransportProgress liveStatus={liveStatus} />
        <PadCursor pad={pad} size={size} />
        <PadPrompt pad={pad} size={size} liveStatus={liveStatus} />
      </View>
      <PadReadout pad={pad} top={header.readoutTop} />
    </>
  );
});

const styles = StyleSheet.create({
  layers: {
    ...StyleSheet.absoluteFillObject,
    overflow: 'hidden',
    borderRadius: radius.pad,
    pointerEvents: 'none',
  },
});
