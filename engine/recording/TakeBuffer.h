#pragma once

#include "control/AtomicSlot.h"
#include "recording/GestureLog.h"

namespace gatefold {

// The raw samples of one take. TakeStore owns it; the Recorder writes it until `isReleased`.
struct TakeBuffer {
  // 64 beats at 20 BPM, the slowest tempo, and a nudge that slows it further.
  static constexpr std::size_t kMaxSeconds = 204;

  GestureLog log{kMaxSeconds * GestureLog::kMaxSamplesPerSecond + GestureLog::kMaxBurstSamples};
  double startBeats = 0;
  BeatMode beatMode = BeatMode::beat;
  // Set after the two fields above, which then no longer change.
  std::atomic<bool> hasStarted = false;
  // As of the end of the last block.
  std::atomic<double> durationBeats = 0;
  std::atomic<bool> isReleased = false;
};

// Connects TakeStore to the Recorder, which takes a stop request before a start request.
struct RecorderChannel {
  AtomicSlot<TakeBuffer*> startRequest;
  AtomicSlot<bool> stopRequest;
  std::atomic<std::uint32_t> takesRevision = 0;
  std::atomic<std::uint32_t> shortTakeCount = 0;
};

}  // namespace gatefold
