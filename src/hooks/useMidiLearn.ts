import {useEffect, useRef} from 'react';
import type {LearnMode} from '../services/engine/effectEngine';
import {useEngineStatus, useServices} from './useStores';

export interface LearnedMessage {
  /** A note number or a controller number, according to the mode. */
  number: number;
  channel: number;
}

/**
 * Holds the engine in Learn `mode` and passes the captured message to
 * `onLearn`, which must then set `mode` to "off". Unmounting cancels Learn.
 */
export function useMidiLearn(
  mode: LearnMode,
  onLearn: (message: LearnedMessage) => void,
): void {
  const {engine} = useServices();
  const revision = useEngineStatus(status => status.learnRevision);
  const number = useEngineStatus(status => status.learnedNumber);
  const channel = useEngineStatus(status => status.learnedChannel);
  const handledRevision = useRef(revision);

  useEffect(() => {
    if (mode === 'off') {
      return undefined;
    }
    engine.setLearnMode(mode);
    return () => engine.setLearnMode('off');
  }, [engine, mode]);

  useEffect(() => {
    const isNewMessage = revision !== handledRevision.current;
    handledRevision.current = revision;
    if (isNewMessage && mode !== 'off') {
      onLearn({number, channel});
    }
  }, [channel, mode, number, onLearn, revision]);
}
