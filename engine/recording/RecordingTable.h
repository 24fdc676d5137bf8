#pragma once

#include <map>
#include <memory>

#include "control/AtomicSlot.h"
#include "format/HostState.h"

namespace gatefold {

// Stands for a recording's id on the audio thread and in atomics.
using RecordingHandle = std::uint32_t;

inline constexpr RecordingHandle kNoRecording = 0;

// The part of host state that the audio thread owns.
struct PerformanceState {
  // Counts restores. The audio thread applies the state when this changes.
  std::uint32_t restoreCount = 0;
  std::optional<LatchedPoint> latchedPoint;
  bool isPlayOn = false;
  std::optional<double> playbackStartBeat;
};

constexpr std::size_t getAssignmentIndex(MidiAssignment assignment) {
  return static_cast<std::size_t>(assignment.channel - 1) * 128 + assignment.note;
}

// The recordings that the audio thread can play. Immutable once published.
struct RecordingTable {
  std::uint64_t sequenceNumber = 0;
  std::map<RecordingHandle, std::shared_ptr<const Recording>> recordings;
  std::array<RecordingHandle, std::size_t{16} * 128> handlesByAssignment{};
  PerformanceState restoredState;

  const Gesture* findGesture(RecordingHandle handle) const {
    const auto entry = recordings.find(handle);
    return entry == recordings.end() ? nullptr : &entry->second->gesture;
  }
};

enum class PlayRequest : std::uint8_t { none, stop, play, restart };

constexpr PlayRequest toPlayRequest(bool isPlayOn) {
  return isPlayOn ? PlayRequest::play : PlayRequest::stop;
}

// Connects the RecordingCatalog to the Player. A table is published before a selection that needs
// it, and a selection before a request; the Player reads them in the opposite order.
struct PlayerChannel {
  AtomicSlot<const RecordingTable*> pendingTable;
  // The Player no longer reads tables with a lower sequence number.
  std::atomic<std::uint64_t> activeTableSequenceNumber = 0;
  // Written by both sides, since a MIDI note selects too.
  std::atomic<RecordingHandle> selectedHandle = kNoRecording;
  std::atomic<RecordingHandle> playingHandle = kNoRecording;
  AtomicSlot<PlayRequest> request;
  std::atomic<std::uint32_t> selectionRevision = 0;
  std::atomic<std::uint32_t> recordingsRevision = 0;

  void selectHandle(RecordingHandle handle) {
    if (selectedHandle.exchange(handle) != handle) ++selectionRevision;
  }
};

}  // namespace gatefold
