import type {ChangeNotifier} from '../../src/storage/changeNotifier';

/** Like a Darwin notification, it also reaches the process that posted it. */
export function createMemoryNotifier(): ChangeNotifier {
  const listeners = new Set<() => void>();
  return {
    postChange: () => listeners.forEach(listener => listener()),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
