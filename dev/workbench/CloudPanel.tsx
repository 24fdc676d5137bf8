import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import type {Environment, RunningDevice} from '../environment';
import type {Device} from '../shells/device';
import type {CloudPreset} from '../standIns/cloudConnection';
import {Panel, SelectRow, SwitchRow, type SelectOption} from './controls';
import {reloadWithFlag} from './urlFlags';

const PROVIDER_OPTIONS = [
  {label: 'iCloud Drive', value: false},
  {label: 'Google Drive', value: true},
];

const PRESET_OPTIONS: SelectOption<CloudPreset>[] = [
  {label: 'Online', value: 'online'},
  {label: 'Offline', value: 'offline'},
  {label: 'Signed out', value: 'signedOut'},
  {label: 'Slow', value: 'slow'},
  {label: 'Failing', value: 'failing'},
  {label: 'Full', value: 'full'},
];

interface ConnectionRowProps {
  label: string;
  device: Device;
}

function ConnectionRow({label, device}: ConnectionRowProps): ReactNode {
  const {preset} = useStore(device.cloudConnection.state);
  return (
    <SelectRow
      label={label}
      options={PRESET_OPTIONS}
      value={preset}
      onChange={device.cloudConnection.setPreset}
    />
  );
}

interface CloudPanelProps {
  environment: Environment;
  secondDevice: RunningDevice | null;
  onSecondDeviceChange: (device: RunningDevice | null) => void;
}

/** Each device's connection to the stand-in cloud. */
export function CloudPanel({
  environment,
  secondDevice,
  onSecondDeviceChange,
}: CloudPanelProps): ReactNode {
  const {device, startSecondDevice} = environment;

  async function setSecondDeviceShown(isShown: boolean): Promise<void> {
    onSecondDeviceChange(isShown ? await startSecondDevice() : null);
  }

  return (
    <Panel title="Cloud">
      <SelectRow
        label="Simulates"
        options={PROVIDER_OPTIONS}
        value={device.cloudConnection.provider.consent !== null}
        onChange={isSet => reloadWithFlag('consent', isSet)}
      />
      <ConnectionRow label="This device" device={device} />
      <SwitchRow
        label="Show another device"
        value={secondDevice !== null}
        onChange={setSecondDeviceShown}
      />
      {secondDevice && (
        <ConnectionRow label="Second device" device={secondDevice.device} />
      )}
    </Panel>
  );
}
