import {
  getDivisionIndex,
  getDivisionX,
} from '../../../dev/quality/referenceFormulas';

/** Lengths in frames, at 120 BPM. */
export const SAMPLE_RATE = 48000;
export const MILLISECOND = 48;
export const FADE = 5 * MILLISECOND;
export const BEAT = 24000;
export const BAR = 4 * BEAT;

export const touchPoint = (frame, x, y) => ({frame, touch: {x, y}});
export const touchZone = (frame, division, y = 0) =>
  touchPoint(frame, getDivisionX(division), y);
export const liftFinger = frame => ({frame, touch: null});

export const changeSettings = (frame, settings) => ({frame, settings});
export const changeHost = (frame, host) => ({frame, host});
export const setRecord = (frame, record) => ({frame, record});
export const setPlay = (frame, play) => ({frame, play});
export const callEngine = (frame, call) => ({frame, call});

export const setBypass = (frame, isBypassed) =>
  callEngine(frame, engine => engine.setBypassed(isBypassed));

export const automateParameters = (frame, values) =>
  callEngine(frame, engine =>
    Object.entries(values).forEach(([key, value]) =>
      engine.setHostParameter(key, value),
    ),
  );

/** Returns the note of `division` in the default highlight range. */
export const getHighlightNote = division => 60 + getDivisionIndex(division);

export const sendMidi = (frame, midi) => ({frame, midi});
export const sendNoteOn = (frame, note, {velocity = 64, channel = 1} = {}) =>
  sendMidi(frame, [0x90 + channel - 1, note, velocity]);
export const sendNoteOff = (frame, note, {channel = 1} = {}) =>
  sendMidi(frame, [0x80 + channel - 1, note, 0]);
export const sendControlChange = (
  frame,
  controller,
  value,
  {channel = 1} = {},
) => sendMidi(frame, [0xb0 + channel - 1, controller, value]);

export const pressNote = (frame, division, options?) =>
  sendNoteOn(frame, getHighlightNote(division), options);
export const releaseNote = (frame, division, options?) =>
  sendNoteOff(frame, getHighlightNote(division), options);
