import type {VirtualMidi} from './virtualMidi';

/** Mirrors the browser's MIDI inputs into `midi`. Rejects if Web MIDI is missing or denied. */
export async function connectWebMidi(
  context: AudioContext,
  midi: VirtualMidi,
): Promise<void> {
  const access = await navigator.requestMIDIAccess();

  function updateInput(input: MIDIInput): void {
    if (input.state === 'disconnected') {
      midi.disconnectDevice(input.id);
      return;
    }
    midi.connectDevice({id: input.id, name: input.name ?? input.id});
    input.onmidimessage = ({data, timeStamp}): void => {
      const ageSeconds = (performance.now() - timeStamp) / 1000;
      midi.sendBytes(input.id, data ?? [], context.currentTime - ageSeconds);
    };
  }

  access.inputs.forEach(updateInput);
  access.addEventListener('statechange', ({port}) => {
    if (port instanceof MIDIInput) {
      updateInput(port);
    }
  });
}
