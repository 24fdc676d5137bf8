import * as v from 'valibot';
import {
  CLOUD_PRESETS,
  type CloudConnectionOptions,
  type CloudPreset,
} from './standIns/cloudConnection';

export interface LaunchOptions {
  /** The app fills the browser window at any size, without the workbench. */
  isFilling: boolean;
  isPlugin: boolean;
  startsOnMicrophone: boolean;
  cloud: CloudConnectionOptions;
}

const cloudPresetSchema = v.nullable(
  v.picklist(
    Object.keys(CLOUD_PRESETS) as CloudPreset[],
    ({expected, received}) =>
      `The URL option "cloud" must be ${expected}, got ${received}.`,
  ),
);

/** docs/development.md lists the URL options. */
export function parseLaunchOptions(queryString: string): LaunchOptions {
  const query = new URLSearchParams(queryString);
  const needsConsent = query.has('consent');
  const initialPreset =
    v.parse(cloudPresetSchema, query.get('cloud')) ??
    (needsConsent ? 'signedOut' : 'online');
  return {
    isFilling: query.has('fill'),
    isPlugin: query.has('plugin'),
    startsOnMicrophone: query.has('microphone'),
    cloud: {initialPreset, needsConsent},
  };
}
