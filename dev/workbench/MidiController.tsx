import {useEffect, useState, type ReactNode} from 'react';
import type {Environment} from '../environment';
import {
  encodeControlChange,
  encodeNoteOff,
  encodeNoteOn,
  MIDI_START,
  MIDI_STOP,
} from '../standIns/midiMessages';
import {SliderRow, SwitchRow} from './controls';

/** The default highlight range, then five drum pads for recall. */
const NOTES = [60, 61, 62, 63, 64, 65, 66, 67, 68, 69, 36, 37, 38, 39, 40];
const CONTROLLERS = [1, 2];

interface ControllerProps {
  environment: Environment;
  deviceId: string;
}

interface NotePadProps {
  note: number;
  onHeldChange: (isHeld: boolean) => void;
}

function NotePad({note, onHeldChange}: NotePadProps): ReactNode {
  const [isHeld, setIsHeld] = useState(false);

  function updateHeld(nextIsHeld: boolean): void {
    if (nextIsHeld !== isHeld) {
      setIsHeld(nextIsHeld);
      onHeldChange(nextIsHeld);
    }
  }

  return (
    <button
      aria-label={`Note ${note}`}
      aria-pressed={isHeld}
      title="Shift-click to keep the note held"
      onPointerDown={event => {
        event.currentTarget.setPointerCapture(event.pointerId);
        updateHeld(true);
      }}
      onLostPointerCapture={event => updateHeld(event.shiftKey)}
      onKeyDown={event => event.key === ' ' && updateHeld(true)}
      onKeyUp={event => event.key === ' ' && updateHeld(false)}>
      {note}
    </button>
  );
}

function ClockRows({environment, deviceId}: ControllerProps): ReactNode {
  const {midiClock, shell} = environment;
  const [isRunning, setIsRunning] = useState(false);
  const [bpm, setBpm] = useState(128);

  useEffect(() => {
    if (isRunning) {
      shell.midi.sendBytes(deviceId, [MIDI_START]);
      return () => {
        midiClock.stopTicks();
        shell.midi.sendBytes(deviceId, [MIDI_STOP]);
      };
    }
  }, [deviceId, isRunning, midiClock, shell]);

  useEffect(() => {
    if (isRunning) {
      midiClock.startTicks(deviceId, bpm);
    }
  }, [bpm, deviceId, isRunning, midiClock]);

  return (
    <>
      <SwitchRow label="Send clock" value={isRunning} onChange={setIsRunning} />
      <SliderRow
        label="Clock BPM"
        min={40}
        max={300}
        value={bpm}
        onChange={setBpm}
      />
    </>
  );
}

/** Notes, control changes and clock, sent as `deviceId`. */
export function MidiController({
  environment,
  deviceId,
}: ControllerProps): ReactNode {
  const [channel, setChannel] = useState(1);
  const [velocity, setVelocity] = useState(100);
  const [ccValues, setCcValues] = useState(CONTROLLERS.map(() => 0));

  function sendBytes(bytes: number[]): void {
    environment.shell.midi.sendBytes(deviceId, bytes);
  }

  function sendNote(note: number, isOn: boolean): void {
    sendBytes(
      isOn
        ? encodeNoteOn(channel, note, velocity)
        : encodeNoteOff(channel, note),
    );
  }

  return (
    <>
      <div className="row pads">
        {NOTES.map(note => (
          <NotePad
            key={note}
            note={note}
            onHeldChange={isHeld => sendNote(note, isHeld)}
          />
        ))}
      </div>
      <SliderRow
        label="Channel"
        min={1}
        max={16}
        value={channel}
        onChange={setChannel}
      />
      <SliderRow
        label="Velocity"
        min={1}
        max={127}
        value={velocity}
        onChange={setVelocity}
      />
      {CONTROLLERS.map((controller, index) => (
        <SliderRow
          key={controller}
          label={`CC ${controller}`}
          min={0}
          max={127}
          value={ccValues[index]}
          onChange={value => {
            setCcValues(ccValues.with(index, value));
            sendBytes(encodeControlChange(channel, controller, value));
          }}
        />
      ))}
      <ClockRows environment={environment} deviceId={deviceId} />
    </>
  );
}
