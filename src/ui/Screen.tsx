import React, {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../design/theme';

const OverlayCountContext = createContext<React.Dispatch<
  React.SetStateAction<number>
> | null>(null);

interface ScreenProps {
  /** Sheets and dialogs. They render inline, so they must be placed here to cover the screen. */
  overlays?: React.ReactNode;
  children: React.ReactNode;
}

/** A full-window page. Its content cannot be focused while an overlay is open. */
export function Screen({overlays, children}: ScreenProps): React.JSX.Element {
  const {colors} = useTheme();
  const [overlayCount, setOverlayCount] = useState(0);
  const isCovered = overlayCount > 0;
  const coveredProps = {'aria-hidden': isCovered, inert: isCovered};
  return (
    <View style={[styles.fill, {backgroundColor: colors.page}]}>
      <View {...coveredProps} collapsable={false} style={styles.fill}>
        {children}
      </View>
      <OverlayCountContext value={setOverlayCount}>
        {overlays}
      </OverlayCountContext>
    </View>
  );
}

/** Tells the enclosing `Screen` that an overlay covers it while `isOpen` is true. */
export function useOverlayRegistration(isOpen: boolean): void {
  const setOverlayCount = useContext(OverlayCountContext);
  useLayoutEffect(() => {
    if (!isOpen || setOverlayCount === null) {
      return undefined;
    }
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [isOpen, setOverlayCount]);
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
