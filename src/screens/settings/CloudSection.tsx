import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useTheme} from '../../design/theme';
import {radius, sizes, tones} from '../../design/tokens';
import {useServices} from '../../hooks/useStores';
import type {SyncFailure} from '../../services/sync/syncService';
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

  // A failed attempt to connect replaces the "signedOut" failure until the next pass.
  const [connectFailure, setConnectFailure] = useState<SyncFailure | null>(
    null,
  );
  const isSignedOut =
    status.failure !== null &&
    (status.failure.code === 'signedOut' || status.failure === connectFailure);

  async function connectAccount(): Promise<void> {
    await consent?.connectAccount();
    setConnectFailure(sync.state.getState().failure);
  }

  const actions: ButtonProps[] = [];
  if (kind === 'failed' && !isSignedOut) {
    actions.push({
      label: 'Try again',
      isDisabled: status.isSyncing,
      onPress: () => sync.requestSync(),
    });
  }
  if (consent && isSignedOut) {
    actions.push({
      label: `Connect ${providerName}`,
      variant: 'primary',
      onPress: connectAccount,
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
