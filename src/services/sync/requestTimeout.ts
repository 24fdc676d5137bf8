import type {Clock} from '../clock';
import {CloudError, type CloudStore} from './cloudStore';

/** One call can span several HTTP requests and the retries between them. */
export const REQUEST_TIMEOUT_MS = 60_000;

/** Returns a store whose calls reject with a "timeout" `CloudError` if they hang. */
export function addRequestTimeout(store: CloudStore, clock: Clock): CloudStore {
  function limitDuration<Result>(request: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const cancelTimer = clock.setTimer(() => {
        reject(
          new CloudError(
            'timeout',
            `No response within ${REQUEST_TIMEOUT_MS} ms`,
          ),
        );
      }, REQUEST_TIMEOUT_MS);
      request.finally(cancelTimer).then(resolve, reject);
    });
  }

  return {
    list: () => limitDuration(store.list()),
    read: fileName => limitDuration(store.read(fileName)),
    write: (fileName, content) => limitDuration(store.write(fileName, content)),
    remove: fileName => limitDuration(store.remove(fileName)),
    onChange: listener => store.onChange(listener),
  };
}
