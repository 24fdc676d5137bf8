import type {ChangeNotifier} from '../../src/storage/changeNotifier';
import type {Unsubscribe} from '../../src/types/observable';

/** Browser tabs share their files, as the app and the plugin do, and notify each other. */
export function createBroadcastNotifier(channelName: string): ChangeNotifier {
  const channel = new BroadcastChannel(channelName);
  return {
    postChange: () => channel.postMessage(null),
    subscribe(listener: () => void): Unsubscribe {
      channel.addEventListener('message', listener);
      return () => channel.removeEventListener('message', listener);
    },
  };
}
