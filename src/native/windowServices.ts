import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {isTablet} from 'react-native-device-info';
import {createEffectEngine} from '../services/engine/createEffectEngine';
import type {EngineBinding} from '../services/engine/engineBinding';
import type {Services, StandaloneServices} from '../services/services';
import NativeAudioDevice from '../specs/NativeAudioDevice';
import NativeEngine from '../specs/NativeEngine';
import NativeMidiInput from '../specs/NativeMidiInput';
import {createSettingsStorage} from '../storage/createSettingsStorage';
import {openBluetoothPairing} from './ios/bluetoothPairing';
import {NativeAudioInput} from './nativeAudioInput';
import {createNativeMidiInput} from './nativeMidiInput';
import type {ProcessServices} from './processServices';

/** The initial props that a shell passes to a React Native surface. */
export interface WindowProps {
  instanceId: number;
  isPlugin: boolean;
}

function createStandaloneServices(): StandaloneServices {
  if (!NativeAudioDevice || !NativeMidiInput) {
    throw new Error(
      'NativeAudioDevice and NativeMidiInput must be registered when isPlugin is false',
    );
  }
  return {
    audioInput: new NativeAudioInput(NativeAudioDevice),
    midiInput: createNativeMidiInput(
      NativeMidiInput,
      Platform.OS === 'ios' ? openBluetoothPairing : null,
    ),
    initialSource: 'device',
  };
}

/** Returns the services of the window that controls the engine registered as `instanceId`. */
export function createWindowServices(
  processServices: ProcessServices,
  {instanceId, isPlugin}: WindowProps,
): Services {
  const binding = NativeEngine.createBinding(instanceId) as EngineBinding;
  return {
    ...processServices,
    engine: createEffectEngine(binding),
    settingsStorage: createSettingsStorage(AsyncStorage),
    isTablet: isTablet(),
    standalone: isPlugin ? null : createStandaloneServices(),
  };
}
