#pragma once

#include "control/Status.h"
#include "control/TripleBuffer.h"
#include "dsp/Segment.h"
#include "recording/RecordingTable.h"

namespace gatefold {

// The change per frame of the values that move between control updates.
struct StatusSlopes {
  double beats = 0;
  double phase = 0;
  double x = 0;
  double y = 0;
  double depth = 0;
};

// The audio thread's state, for other threads.
struct Snapshot {
  Status status;
  StatusSlopes slopes;
  PerformanceState performance;
  double elapsedBeats = 0;
  bool hasEverEngaged = false;
};

// Passes snapshots from the audio thread to one reader at a time. A block without a control update
// publishes only its progress, from which the reader extrapolates the last snapshot.
class SnapshotChannel {
 public:
  void publishSnapshot(const Snapshot& snapshot) { snapshots_.writeValue(snapshot); }
  // Follows the block's snapshot, if it has one.
  void publishProgress(Frame renderedFrameCount, float inputLevel) {
    inputLevel_.store(inputLevel, std::memory_order_relaxed);
    renderedFrameCount_.store(renderedFrameCount, std::memory_order_release);
  }

  // Describes the last rendered frame.
  Snapshot readSnapshot();

 private:
  TripleBuffer<Snapshot> snapshots_;
  std::atomic<Frame> renderedFrameCount_ = 0;
  std::atomic<float> inputLevel_ = 0;
};

}  // namespace gatefold
