import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/** iOS only. The App Group directory that the app and the plugin share. */
export interface Spec extends TurboModule {
  /** Returns the absolute path of the directory, which exists. */
  getRootPath(): string;
  /** POSIX rename: atomic, and replaces a file at `destinationPath`. */
  moveEntry(sourcePath: string, destinationPath: string): Promise<void>;
  /** Fires `onChange` and reloads the bank file in every process, this one included. */
  postChangeNotification(): void;
  /** Also fires on a return to the foreground, for changes made during suspension. */
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('NativeLibraryDirectory');
