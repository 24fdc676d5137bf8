import React, {useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
} from 'react-native-gesture-handler';
import {useTheme} from '../../design/theme';
import {darkSurface, radius, space} from '../../design/tokens';
import {useAccentColor} from '../../hooks/useAccentColor';
import {useSettings} from '../../hooks/useStores';
import {getAdjustableProps} from '../../ui/adjustableProps';
import {AppText} from '../../ui/AppText';
import {formatHz} from '../pad/padText';
import {getFaderHz, getFaderPosition} from './hzScale';

const HANDLE_HEIGHT = 20;

const FADERS = {
  minHz: {caption: 'Min', label: 'Minimum frequency', testID: 'fader-min'},
  maxHz: {caption: 'Max', label: 'Maximum frequency', testID: 'fader-max'},
} as const;

/** A vertical fader for one end of the Free Hz range. The engine pushes the other end along. */
export function HzFader({
  field,
}: {
  field: keyof typeof FADERS;
}): React.JSX.Element {
  const {caption, label, testID} = FADERS[field];
  const {controlHeight} = useTheme();
  const backgroundColor = useAccentColor();
  const hz = useSettings(state => state.effect[field]);
  const updateEffect = useSettings(state => state.updateEffect);
  const trackLayout = useRef({y: 0, height: 0});
  const position = getFaderPosition(hz);

  const gesture = useMemo(() => {
    function followPointer(event: {y: number; pointerType: PointerType}): void {
      const {y, height} = trackLayout.current;
      const offset = event.y - y - HANDLE_HEIGHT / 2;
      if (event.pointerType !== PointerType.KEY) {
        updateEffect({
          [field]: getFaderHz(1 - offset / (height - HANDLE_HEIGHT)),
        });
      }
    }
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(followPointer)
      .onUpdate(followPointer);
  }, [field, updateEffect]);

  const adjustableProps = getAdjustableProps({
    label,
    position,
    valueText: formatHz(hz),
    onChange: nextPosition => updateEffect({[field]: getFaderHz(nextPosition)}),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...adjustableProps}
        testID={testID}
        style={[styles.fader, {width: controlHeight + space.xs}]}>
        <AppText
          variant="sectionLabel"
          color="textSecondary"
          allowFontScaling={false}
          style={styles.caption}>
          {caption}
        </AppText>
        <View
          onLayout={event => {
            trackLayout.current = event.nativeEvent.layout;
          }}
          style={styles.track}>
          <View style={{flexGrow: 1 - position}} />
          <View style={[styles.handle, {backgroundColor}]}>
            <View style={styles.grip} />
          </View>
          <View style={[styles.fill, {flexGrow: position, backgroundColor}]} />
        </View>
        <AppText
          variant="tag"
          allowFontScaling={false}
          isTabular
          numberOfLines={1}
          style={styles.value}>
          {formatHz(hz)}
        </AppText>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fader: {gap: space.xs, cursor: 'pointer'},
  caption: {fontSize: 10, textAlign: 'center'},
  track: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: darkSurface.background,
  },
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: {
    width: 18,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: darkSurface.text,
  },
  fill: {opacity: 0.32},
  value: {textAlign: 'center'},
});
