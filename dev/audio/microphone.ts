import type {AudioInputDevice} from '../../src/services/audioInput';
import type {AudioSource} from './audioSource';

export interface CaptureSource extends AudioSource {
  deviceId: string;
}

/** Empty until permission is granted: browsers withhold device ids before that. */
export async function listMicrophones(): Promise<AudioInputDevice[]> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices
    .filter(({kind, deviceId}) => kind === 'audioinput' && deviceId !== '')
    .map(({deviceId, label}) => ({id: deviceId, name: label}));
}

/** Captures without voice processing. A null `deviceId` selects the default. */
export async function openMicrophone(
  context: AudioContext,
  deviceId: string | null,
  onEnded: () => void,
): Promise<CaptureSource> {
  const mediaStream = await navigator.mediaDevices.getUserMedia({
    audio: {
      deviceId: deviceId === null ? undefined : {exact: deviceId},
      echoCancellation: false,
      autoGainControl: false,
      noiseSuppression: false,
    },
  });
  const [track] = mediaStream.getAudioTracks();
  track.addEventListener('ended', onEnded);
  const node = new MediaStreamAudioSourceNode(context, {mediaStream});
  return {
    node,
    deviceId: track.getSettings().deviceId ?? '',
    stop(): void {
      track.stop();
      node.disconnect();
    },
  };
}
