#pragma once

#include "control/ParameterStore.h"
#include "control/Snapshot.h"
#include "control/TouchQueue.h"
#include "midi/MidiLearn.h"
#include "midi/MidiQueue.h"
#include "recording/RecordingTable.h"
#include "recording/TakeBuffer.h"

namespace gatefold {

// Everything that both the audio thread and other threads access. All of it is lock-free.
struct SharedState {
  // Holds 17 bars at 20 BPM of a finger that moves 120 times per second.
  static constexpr std::size_t kHistorySampleCount = 24'576;

  ParameterStore parameters;
  TouchQueue touches;
  MidiQueue midiEvents;
  MidiLearn midiLearn;
  PlayerChannel player;
  RecorderChannel recorder;
  GestureLog gestureHistory{kHistorySampleCount};
  SnapshotChannel snapshots;

  std::atomic<bool> isBypassed = false;
  std::atomic<bool> isInputMuted = false;
  std::atomic<bool> isDemoLoopEnabled = false;
  AtomicSlot<bool> resetRequest;
  AtomicSlot<bool> downbeatRequest;
  AtomicSlot<double> nudgeSeconds;
};

}  // namespace gatefold
