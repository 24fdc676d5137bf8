import type {Page} from '@playwright/test';
import {
  encodeControlChange,
  encodeNoteOff,
  encodeNoteOn,
} from '../../dev/standIns/midiMessages';
import type {MidiDevice} from '../../src/services/midiInput';

export const PAD_CONTROLLER = {id: 'pad-controller', name: 'Pad controller'};

/** One scripted MIDI device. Its messages are dropped while it is disconnected. */
export class MidiDriver {
  private readonly page: Page;
  private readonly device: MidiDevice;

  constructor(page: Page, device: MidiDevice = PAD_CONTROLLER) {
    this.page = page;
    this.device = device;
  }

  connectDevice(): Promise<void> {
    return this.page.evaluate(
      device => window.gatefold.shell.midi.connectDevice(device),
      this.device,
    );
  }

  disconnectDevice(): Promise<void> {
    return this.page.evaluate(
      id => window.gatefold.shell.midi.disconnectDevice(id),
      this.device.id,
    );
  }

  sendBytes(messageBytes: number[]): Promise<void> {
    return this.page.evaluate(
      ({id, bytes}) => window.gatefold.shell.midi.sendBytes(id, bytes),
      {id: this.device.id, bytes: messageBytes},
    );
  }

  sendNoteOn(note: number, {channel = 1, velocity = 100} = {}): Promise<void> {
    return this.sendBytes(encodeNoteOn(channel, note, velocity));
  }

  sendNoteOff(note: number, {channel = 1} = {}): Promise<void> {
    return this.sendBytes(encodeNoteOff(channel, note));
  }

  sendControlChange(
    controller: number,
    value: number,
    {channel = 1} = {},
  ): Promise<void> {
    return this.sendBytes(encodeControlChange(channel, controller, value));
  }

  startClock(clockBpm: number): Promise<void> {
    return this.page.evaluate(
      ({id, bpm}) => window.gatefold.midiClock.startTicks(id, bpm),
      {id: this.device.id, bpm: clockBpm},
    );
  }

  stopClock(): Promise<void> {
    return this.page.evaluate(() => window.gatefold.midiClock.stopTicks());
  }
}
