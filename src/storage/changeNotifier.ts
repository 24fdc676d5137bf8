import type {Unsubscribe} from '../types/observable';

/** Tells the other processes that share the library's directory that it changed. */
export interface ChangeNotifier {
  postChange(): void;
  /** Notifications may be coalesced, and may include this process's own. */
  subscribe(listener: () => void): Unsubscribe;
}
