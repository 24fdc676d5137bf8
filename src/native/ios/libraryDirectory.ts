import type {Spec} from '../../specs/NativeLibraryDirectory';
import NativeLibraryDirectory from '../../specs/NativeLibraryDirectory';
import type {ChangeNotifier} from '../../storage/changeNotifier';

function getNativeModule(): Spec {
  if (!NativeLibraryDirectory) {
    throw new Error('NativeLibraryDirectory is registered only on iOS');
  }
  return NativeLibraryDirectory;
}

/** Returns the library's root, inside the App Group container. */
export function getLibraryRootDirectory(): string {
  return getNativeModule().getRootPath();
}

/** `FileSystem.moveEntry`. Unlike react-native-fs on iOS, it atomically replaces a file. */
export function moveEntry(
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  return getNativeModule().moveEntry(sourcePath, destinationPath);
}

/** Connects the app and the plugin processes through a Darwin notification. */
export function createLibraryChangeNotifier(): ChangeNotifier {
  const nativeModule = getNativeModule();
  return {
    postChange: () => nativeModule.postChangeNotification(),
    subscribe: listener => {
      const subscription = nativeModule.onChange(listener);
      return () => subscription.remove();
    },
  };
}
