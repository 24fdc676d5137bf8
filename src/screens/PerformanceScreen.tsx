import React, {useState} from 'react';
import {Keyboard, Platform, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HzFader} from '../components/faders/HzFader';
import {InputNotice} from '../components/input/InputNotice';
import {InputSheet} from '../components/input/InputSheet';
import {XyPad} from '../components/pad/XyPad';
import {NameSheet} from '../components/takes/NameSheet';
import {UnsavedTakeNotice} from '../components/takes/UnsavedTakeNotice';
import {TempoSheet} from '../components/tempo/TempoSheet';
import {useTheme} from '../design/theme';
import {space} from '../design/tokens';
import {useLiveStatus} from '../hooks/useLiveStatus';
import {useServices, useSettings} from '../hooks/useStores';
import {useRootSize} from '../ui/RootSize';
import {Screen} from '../ui/Screen';
import {
  BottomControls,
  TopControls,
  type ControlRowsProps,
} from './performance/ControlRows';
import {getPerformanceLayout} from './performance/performanceLayout';

/** A drag that starts this close to a side is Android's Back gesture; the insets omit it. */
const BACK_GESTURE_WIDTH = Platform.OS === 'android' ? 24 : 0;
const MIN_CONTENT_WIDTH = 304;

type SheetName = 'tempo' | 'input';

interface PerformanceScreenProps {
  /** False while another screen covers this one. */
  isFocused: boolean;
  onOpenSettings: () => void;
}

/** The home screen: the pad, with its controls around it. */
export function PerformanceScreen({
  isFocused,
  onOpenSettings,
}: PerformanceScreenProps): React.JSX.Element {
  const {pagePadding, controlGap} = useTheme();
  const rootSize = useRootSize();
  const insets = useSafeAreaInsets();
  const isStandalone = useServices().standalone !== null;
  const isFreeHz = useSettings(state => state.effect.beatMode === 'freeHz');
  const liveStatus = useLiveStatus(isFocused);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);

  const layout = getPerformanceLayout(
    {
      width: rootSize.width - insets.left - insets.right,
      height: rootSize.height - insets.top - insets.bottom,
    },
    isStandalone,
  );
  const gap = layout.isCompact ? space.sm : controlGap;
  const padding = layout.isCompact ? space.sm : pagePadding;
  const sidePadding = Math.max(
    padding,
    Math.min(BACK_GESTURE_WIDTH, (rootSize.width - MIN_CONTENT_WIDTH) / 2),
  );
  const contentStyle = {
    gap,
    paddingTop: Math.max(padding, insets.top + space.xs),
    paddingBottom: Math.max(padding, insets.bottom + space.xs),
    paddingLeft: Math.max(sidePadding, insets.left),
    paddingRight: Math.max(sidePadding, insets.right),
  };
  const controlProps: ControlRowsProps = {
    layout,
    gap,
    isStandalone,
    onOpenSettings: showSettings,
    onOpenTempo: () => showSheet('tempo'),
    onOpenInput: () => showSheet('input'),
  };

  function showSettings(): void {
    Keyboard.dismiss();
    onOpenSettings();
  }

  function showSheet(sheetName: SheetName): void {
    Keyboard.dismiss();
    setOpenSheet(sheetName);
  }

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <Screen
      overlays={
        <>
          {isStandalone && (
            <>
              <TempoSheet
                isVisible={openSheet === 'tempo'}
                liveStatus={liveStatus}
                onClose={closeSheet}
              />
              <InputSheet
                isVisible={openSheet === 'input'}
                onClose={closeSheet}
              />
            </>
          )}
          <NameSheet isEnabled={isFocused && openSheet === null} />
        </>
      }>
      {/* The pad has one position in the tree for all layouts, so a rotation does not remount it. */}
      <View style={[styles.content, contentStyle]}>
        <TopControls {...controlProps} />
        {isStandalone && <InputNotice />}
        <UnsavedTakeNotice />
        <View style={[styles.padRow, {gap}]}>
          <XyPad liveStatus={liveStatus} isFocused={isFocused} />
          {isFreeHz && (
            <>
              <HzFader field="minHz" />
              <HzFader field="maxHz" />
            </>
          )}
        </View>
        <BottomControls {...controlProps} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  padRow: {flex: 1, flexDirection: 'row'},
});
