#pragma once

#include <cstdint>
#include <optional>

#include "control/HostPosition.h"
#include "midi/MidiMessage.h"
#include "midi/TickEstimator.h"

namespace gatefold {

// Derives a transport from MIDI clock, start, stop, continue and song position. Audio thread; never
// allocates. Every `timeSeconds` is on the same monotonic clock.
class MidiClockFollower {
 public:
  // Ignores other messages, and a `timeSeconds` that is not finite.
  void handleMessage(MidiMessage message, double timeSeconds);

  // `bpm` is 0 until a tempo is known, and keeps its last value when ticks stop. `isPlaying` needs
  // a Start or Continue and arriving ticks. `beat` may step by a few milliseconds at a tick.
  HostPosition getPosition(double timeSeconds) const;
  // True while a tempo is known and ticks are arriving.
  bool isLocked(double timeSeconds) const;

 private:
  void handleTick(double timeSeconds);
  bool isReceivingTicks(double timeSeconds) const;
  bool isTickDiscontinuous(double timeSeconds) const;

  TickEstimator estimator_;
  TickEstimate estimate_;
  std::optional<double> lastArrivalSeconds_;

  // Start or Continue was received; the transport runs from the next tick.
  bool isStartPending_ = false;
  bool isRunning_ = false;
  std::int64_t latestTickIndex_ = 0;
  std::int64_t nextTickIndex_ = 0;
};

}  // namespace gatefold
