#pragma once

#include "control/AtomicSlot.h"
#include "recording/GestureLog.h"

namespace gatefold {

// The raw samples of one take. TakeStore owns it; the Recorder writes it until `isFinished`.
struct TakeBuffer {
  // 64 beats at 20 BPM, the slowest tempo, and a nudge that slows it further.
  static constexpr std::size_t kMaxSeconds = 204;

  GestureLog log{kMaxSeconds * GestureLog::kMaxSamplesPerSecond + GestureLog::kMaxBurstSamples};
  double startBeats = 0;
  // 0 if the take was canceled or is too short to keep.
  double durationBeats = 0;
  BeatMode beatMode = BeatMode::beat;
  std::atomic<bool> isFinished = false;
};

// Connects TakeStore to the Recorder, which takes a stop request before a start request.
struct RecorderChannel {
  AtomicSlot<TakeBuffer*> startRequest;
  AtomicSlot<bool> stopRequest;
  std::atomic<std::uint32_t> takesRevision = 0;
};

}  // namespace gatefold
