import Settings from 'lucide-react-native/icons/settings';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {InputCaption, InputPill} from '../../components/input/InputButton';
import {RecordingStrip} from '../../components/strip/RecordingStrip';
import {BpmField} from '../../components/tempo/BpmField';
import {ModeToggles} from '../../components/toolbar/ModeToggles';
import {PadToggles} from '../../components/toolbar/PadToggles';
import {TransportCapsule} from '../../components/toolbar/TransportCapsule';
import {AppText} from '../../ui/AppText';
import {IconButton} from '../../ui/IconButton';
import type {PerformanceLayout} from './performanceLayout';

export interface ControlRowsProps {
  layout: PerformanceLayout;
  gap: number;
  isStandalone: boolean;
  onOpenSettings: () => void;
  onOpenTempo: () => void;
  onOpenInput: () => void;
}

function SettingsButton({onPress}: {onPress: () => void}): React.JSX.Element {
  return <IconButton label="Settings" icon={Settings} onPress={onPress} />;
}

/** The rows above the pad. */
export function TopControls({
  layout,
  gap,
  isStandalone,
  onOpenSettings,
  onOpenTempo,
  onOpenInput,
}: ControlRowsProps): React.JSX.Element {
  const {isWide, isCompact, hasTitle} = layout;
  const title = (
    <AppText variant="title" allowFontScaling={false} numberOfLines={1}>
      Gatefold
    </AppText>
  );
  return (
    <>
      {(isWide || hasTitle) && (
        <View style={[styles.row, styles.topRow, {gap}]}>
          {hasTitle && (
            <View style={styles.title}>
              {isStandalone ? (
                <InputCaption onPress={onOpenInput}>{title}</InputCaption>
              ) : (
                title
              )}
            </View>
          )}
          {isWide && <ModeToggles isCompact={isCompact} />}
          {layout.padTogglesRow === 'top' && (
            <PadToggles isCompact={isCompact} />
          )}
          {isStandalone && <BpmField onOpenTempo={onOpenTempo} />}
          {layout.transportRow === 'top' && (
            <TransportCapsule hasText={false} />
          )}
          <SettingsButton onPress={onOpenSettings} />
        </View>
      )}
      {!isWide && (
        <View style={[styles.row, {gap}]}>
          <ModeToggles isCompact />
        </View>
      )}
    </>
  );
}

/** The rows below the pad. */
export function BottomControls({
  layout,
  gap,
  isStandalone,
  onOpenSettings,
  onOpenInput,
}: ControlRowsProps): React.JSX.Element {
  const {isWide, hasTitle, hasStrip, padTogglesRow, hasTransportText} = layout;
  const rowStyle = [styles.row, {gap}];
  return (
    <>
      {hasStrip && !isWide && (
        <View style={rowStyle}>
          <RecordingStrip />
        </View>
      )}
      {padTogglesRow === 'own' && (
        <View style={rowStyle}>
          <PadToggles isCompact={false} />
        </View>
      )}
      {layout.transportRow === 'bottom' && (
        <View style={rowStyle}>
          {isStandalone && !hasTitle && <InputPill onPress={onOpenInput} />}
          {padTogglesRow === 'bottom' && <PadToggles isCompact />}
          {hasStrip && isWide && <RecordingStrip />}
          <TransportCapsule
            hasText={hasTransportText}
            style={[
              hasTransportText && styles.labelledTransport,
              padTogglesRow === 'own' && styles.fullWidthTransport,
            ]}
          />
          {!isWide && !hasTitle && <SettingsButton onPress={onOpenSettings} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  // The BPM field's error overlaps the rows below.
  topRow: {zIndex: 1},
  title: {flexGrow: 6, flexShrink: 1, flexBasis: 140},
  labelledTransport: {width: 340, height: 52},
  fullWidthTransport: {width: '100%'},
});
