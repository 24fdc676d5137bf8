import type {EngineBinding} from '../../src/services/engine/engineBinding';
import type {EngineMethod} from './engineMessages';
import type {EngineNode} from './engineNode';
import type {WorkletEngine} from './workletEngine';

type RemoteMethod<Method extends EngineMethod> = (
  ...args: Parameters<WorkletEngine[Method]>
) => Promise<ReturnType<WorkletEngine[Method]>>;

/** The browser's counterpart of the JSI binding. */
export function createWorkletBinding(node: EngineNode): EngineBinding {
  function bindMethod<Method extends EngineMethod>(
    method: Method,
  ): RemoteMethod<Method> {
    return (...args) => node.callMethod(method, ...args);
  }

  return {
    sendTouch: (x, y, isDown) => node.sendTouch(x, y, isDown),
    readStatus: () => node.getStatus(),
    setParameter: bindMethod('setParameter'),
    readParameters: bindMethod('readParameters'),
    isPristine: bindMethod('isPristine'),
    setMidiInputEnabled: bindMethod('setMidiInputEnabled'),
    readMidiInputs: bindMethod('readMidiInputs'),
    setRecording: bindMethod('setRecording'),
    keepLastPhrase: bindMethod('keepLastPhrase'),
    readTakes: bindMethod('readTakes'),
    removeTake: bindMethod('removeTake'),
    selectRecording: bindMethod('selectRecording'),
    recallRecording: bindMethod('recallRecording'),
    readSelectedRecordingId: bindMethod('readSelectedRecordingId'),
    readPlayingRecordingId: bindMethod('readPlayingRecordingId'),
    setBank: bindMethod('setBank'),
    loadRecording: bindMethod('loadRecording'),
    readInstanceRecordings: bindMethod('readInstanceRecordings'),
    releaseInstanceRecording: bindMethod('releaseInstanceRecording'),
    removeRecording: bindMethod('removeRecording'),
    setLearnMode: bindMethod('setLearnMode'),
    setDemoLoopEnabled: bindMethod('setDemoLoopEnabled'),
    tapTempo: bindMethod('tapTempo'),
    setDownbeat: bindMethod('setDownbeat'),
    nudgeClock: bindMethod('nudgeClock'),
  };
}
