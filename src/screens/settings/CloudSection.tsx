import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useTheme} from '../../design/theme';
import {radius, sizes, tones} from '../../design/tokens';
import {useServices} from '../../hooks/useStores';
import {ButtonRow} from '../../ui/ButtonRow';
import type {ButtonProps} from '../../ui/Button';
import {Row} from '../../ui/Row';
import {Section} from '../../ui/Section';
import {describeSyncStatus} from './describeSyncStatus';

const APPEARANCES = {
  active: {Icon: Cloud, tone: tones.success},
  unavailable: {Icon: CloudOff, tone: tones.neutral},
  failed: {Icon: CloudAlert, tone: tones.danger},
};

/** Says where recordings go, when they last synced and what is wrong. */
export function CloudSection(): React.JSX.Element {
  const {colors} = useTheme();
  const {sync} = useServices();
  const {consent, providerName} = sync;
  const status = useStore(sync.state);
  const {kind, title, detail} = describeSyncStatus(
    status,
    providerName,
    new Date(),
  );
  const {Icon, tone} = APPEARANCES[kind];

  const actions: ButtonProps[] = [];
  if (kind === 'failed' && status.isConnected) {
    actions.push({
      label: 'Try again',
      isDisabled: status.isSyncing,
      onPress: () => sync.requestSync(),
    });
  }
  if (consent && !status.isConnected) {
    actions.push({
      label: `Connect ${providerName}`,
      variant: 'primary',
      onPress: () => consent.connectAccount(),
    });
  } else if (consent) {
    actions.push({
      label: 'Disconnect',
      onPress: () => consent.disconnectAccount(),
    });
  }

  const icon = (
    <View style={[styles.icon, {backgroundColor: colors[tone.background]}]}>
      <Icon size={sizes.icon} color={colors[tone.text]} />
    </View>
  );

  return (
    <Section title="Cloud">
      <View testID="cloud-row">
        <Row label={title} description={detail} leading={icon} />
        {actions.length > 0 && <ButtonRow buttons={actions} />}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  icon: {padding: 10, borderRadius: radius.thumbnail},
});
