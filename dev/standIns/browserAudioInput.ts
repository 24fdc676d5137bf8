import {createStore} from 'zustand/vanilla';
import type {
  AudioInput,
  AudioInputDevice,
  AudioInputState,
  InputPermission,
} from '../../src/services/audioInput';
import {startFileLoop, type AudioFile} from '../audio/audioSource';
import {
  listMicrophones,
  openMicrophone,
  type CaptureSource,
} from '../audio/microphone';

const FILE_DEVICE_ID = 'audio-file';

const PERMISSIONS: Record<PermissionState, InputPermission> = {
  prompt: 'undetermined',
  granted: 'granted',
  denied: 'denied',
};

export interface BrowserAudioInput extends AudioInput {
  /** Offers `file` as the default input device, from the next start. */
  setAudioFile(file: AudioFile | null): void;
  /** Reports states that only a phone has, such as an interruption. `{}` clears them. */
  overrideState(fields: Partial<AudioInputState>): Promise<void>;
}

/** Feeds `destination` from the browser's microphone or from an audio file. */
export async function createBrowserAudioInput(
  context: AudioContext,
  destination: AudioNode,
): Promise<BrowserAudioInput> {
  const permissionStatus = await navigator.permissions.query({
    name: 'microphone',
  });
  let permission = PERMISSIONS[permissionStatus.state];
  let audioFile: AudioFile | null = null;
  let capture: CaptureSource | null = null;
  let errorMessage: string | null = null;
  let overriddenFields: Partial<AudioInputState> = {};
  let latestRequestId = 0;

  const state = createStore(() => createState([]));

  function createState(microphones: AudioInputDevice[]): AudioInputState {
    return {
      permission: capture === null ? permission : 'granted',
      devices: audioFile
        ? [{id: FILE_DEVICE_ID, name: audioFile.name}, ...microphones]
        : microphones,
      activeDeviceId: capture?.deviceId ?? null,
      // A browser does not report whether its output is the built-in speaker.
      isFeedbackBlocked: false,
      errorMessage,
      ...overriddenFields,
    };
  }

  async function publishState(): Promise<void> {
    state.setState(createState(await listMicrophones()));
  }

  /** Also supersedes a request that is waiting for the permission prompt. */
  function replaceCapture(source: CaptureSource | null): void {
    latestRequestId++;
    errorMessage = null;
    capture?.stop();
    capture = source;
    capture?.node.connect(destination);
  }

  function handleCaptureEnded(): void {
    replaceCapture(null);
    errorMessage = 'The input was disconnected.';
    publishState();
  }

  async function captureMicrophone(deviceId: string | null): Promise<void> {
    replaceCapture(null);
    const requestId = latestRequestId;
    try {
      const source = await openMicrophone(
        context,
        deviceId,
        handleCaptureEnded,
      );
      permission = 'granted';
      if (requestId === latestRequestId) {
        replaceCapture(source);
      } else {
        source.stop();
      }
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') {
        permission = 'denied';
      } else if (requestId === latestRequestId) {
        errorMessage = 'No input could be opened. Check that one is connected.';
      }
    }
  }

  permissionStatus.addEventListener('change', () => {
    permission = PERMISSIONS[permissionStatus.state];
    publishState();
  });
  navigator.mediaDevices.addEventListener('devicechange', publishState);

  return {
    readState: async () => state.getState(),
    onStateChange: state.subscribe,

    async startWithInput(deviceId: string | null): Promise<void> {
      if (audioFile && (deviceId ?? FILE_DEVICE_ID) === FILE_DEVICE_ID) {
        const source = startFileLoop(context, audioFile);
        replaceCapture({...source, deviceId: FILE_DEVICE_ID});
      } else {
        await captureMicrophone(deviceId);
      }
      await publishState();
    },

    startWithoutInput(): Promise<void> {
      replaceCapture(null);
      return publishState();
    },

    openSystemSettings(): void {
      // eslint-disable-next-line no-alert -- A page cannot open the browser's settings.
      window.alert('Allow the microphone in the browser’s site settings.');
    },

    setAudioFile(file: AudioFile | null): void {
      audioFile = file;
    },

    overrideState(fields: Partial<AudioInputState>): Promise<void> {
      overriddenFields = fields;
      return publishState();
    },
  };
}
