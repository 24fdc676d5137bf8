import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/** iOS and Android, implemented once in C++. */
export interface Spec extends TurboModule {
  /** Returns an `EngineBinding` of host functions. They have no effect once the instance is destroyed. */
  createBinding(instanceId: number): CodegenTypes.UnsafeObject;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeEngine');
