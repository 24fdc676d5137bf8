import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/** iOS and Android, implemented once in C++. */
export interface Spec extends TurboModule {
  /** Returns an `EngineBinding` of host functions. Throws if `instanceId` is not registered. */
  createBinding(instanceId: number): CodegenTypes.UnsafeObject;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeEngine');
