#pragma once

#include <cstdint>

namespace gatefold {

// The snapshot that the app draws. src/types/engineStatus.ts documents each field.
struct Status {
  double x = 0.5;
  double y = 0.5;
  bool isEngaged = false;
  bool isLatched = false;
  bool isWaiting = false;
  bool isReversed = false;
  int sourceIndex = 0;
  double phase = 0;
  int divisionIndex = 5;
  double hz = 6;
  double depth = 0;

  double bpm = 120;
  double beatInBar = 0;
  double beatsPerBar = 4;
  bool isMidiClockLocked = false;

  bool isRecordArmed = false;
  bool isRecording = false;
  double recordedBeats = 0;
  std::uint32_t shortTakeCount = 0;

  bool isPlayWaiting = false;
  bool isPlaying = false;
  double playbackBeat = 0;

  double inputLevel = 0;
  double renderedFrameCount = 0;

  std::uint32_t settingsRevision = 0;
  std::uint32_t takesRevision = 0;
  std::uint32_t recordingsRevision = 0;
  std::uint32_t learnRevision = 0;
  int learnedChannel = 0;
  int learnedNumber = 0;
};

// Calls `visit(name, value)` for each field in a fixed order. Both bindings convert through it.
template <typename Visitor>
void visitStatusFields(const Status& status, Visitor&& visit) {
  visit("x", status.x);
  visit("y", status.y);
  visit("isEngaged", status.isEngaged);
  visit("isLatched", status.isLatched);
  visit("isWaiting", status.isWaiting);
  visit("isReversed", status.isReversed);
  visit("sourceIndex", status.sourceIndex);
  visit("phase", status.phase);
  visit("divisionIndex", status.divisionIndex);
  visit("hz", status.hz);
  visit("depth", status.depth);
  visit("bpm", status.bpm);
  visit("beatInBar", status.beatInBar);
  visit("beatsPerBar", status.beatsPerBar);
  visit("isMidiClockLocked", status.isMidiClockLocked);
  visit("isRecordArmed", status.isRecordArmed);
  visit("isRecording", status.isRecording);
  visit("recordedBeats", status.recordedBeats);
  visit("shortTakeCount", status.shortTakeCount);
  visit("isPlayWaiting", status.isPlayWaiting);
  visit("isPlaying", status.isPlaying);
  visit("playbackBeat", status.playbackBeat);
  visit("inputLevel", status.inputLevel);
  visit("renderedFrameCount", status.renderedFrameCount);
  visit("settingsRevision", status.settingsRevision);
  visit("takesRevision", status.takesRevision);
  visit("recordingsRevision", status.recordingsRevision);
  visit("learnRevision", status.learnRevision);
  visit("learnedChannel", status.learnedChannel);
  visit("learnedNumber", status.learnedNumber);
}

}  // namespace gatefold
