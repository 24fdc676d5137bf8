#pragma once

#include <cstddef>
#include <cstdint>
#include <optional>
#include <string>
#include <vector>

#include "control/Parameters.h"

namespace gatefold {

inline constexpr int kBeatsPerRecordingBar = 4;
inline constexpr int kMaxRecordingBeats = 64;
inline constexpr std::size_t kMaxRecordingPoints = 12'000;
inline constexpr std::size_t kMaxRecordingCount = 2'000;
inline constexpr std::size_t kMaxBankPoints = 250'000;

struct RecordingPoint {
  double tBeats = 0;
  double x = 0;
  double y = 0;
  bool isTouching = false;

  bool operator==(const RecordingPoint&) const = default;
};

// `points` is sorted by tBeats; of points with equal tBeats, the last one applies.
struct Gesture {
  int lengthBeats = kBeatsPerRecordingBar;
  BeatMode beatMode = BeatMode::beat;
  std::vector<RecordingPoint> points;

  bool operator==(const Gesture&) const = default;
};

struct MidiAssignment {
  int channel = 1;  // 1 to 16.
  int note = 0;     // 0 to 127.

  bool operator==(const MidiAssignment&) const = default;
};

struct Recording {
  std::string id;
  std::string name;
  std::optional<MidiAssignment> assignment;
  Gesture gesture;

  bool operator==(const Recording&) const = default;
};

// A finished gesture that the app has not yet saved or discarded.
struct Take {
  std::uint32_t id = 0;
  Gesture gesture;

  bool operator==(const Take&) const = default;
};

// The library's MIDI-assigned recordings, and the ids of its most recent deletions.
struct Bank {
  std::vector<Recording> recordings;
  std::vector<std::string> deletedIds;
};

// One change of the played position. The position is constant until the next sample.
struct GestureSample {
  double beats = 0;    // Elapsed beats, which host jumps do not affect.
  double seconds = 0;  // Elapsed time.
  double x = 0;
  double y = 0;
  bool isTouching = false;
};

// The position of a lifted sample does not matter.
constexpr bool isSameState(const GestureSample& left, const GestureSample& right) {
  if (left.isTouching != right.isTouching) return false;
  return !left.isTouching || (left.x == right.x && left.y == right.y);
}

}  // namespace gatefold
