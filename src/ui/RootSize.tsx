import React, {createContext, useContext, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LayoutChangeEvent} from 'react-native';

const SHORT_WINDOW = {maxHeight: 440, minWidth: 540};

export interface RootSize {
  width: number;
  height: number;
}

const RootSizeContext = createContext<RootSize>({width: 0, height: 0});

/**
 * Measures the root view and renders its children once the size is known.
 * `Dimensions` reports the whole screen, which a plugin window does not fill.
 */
export function RootSizeProvider({
  children,
}: React.PropsWithChildren): React.JSX.Element {
  const [size, setSize] = useState<RootSize | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const {width, height} = event.nativeEvent.layout;
    setSize({width, height});
  }

  return (
    <View testID="root-view" style={styles.root} onLayout={handleLayout}>
      {size && <RootSizeContext value={size}>{children}</RootSizeContext>}
    </View>
  );
}

export function useRootSize(): RootSize {
  return useContext(RootSizeContext);
}

/** True for a phone in landscape and for a plugin strip. */
export function useIsShortWindow(): boolean {
  const {width, height} = useRootSize();
  return height <= SHORT_WINDOW.maxHeight && width >= SHORT_WINDOW.minWidth;
}

const styles = StyleSheet.create({
  root: {flex: 1, overflow: 'hidden'},
});
