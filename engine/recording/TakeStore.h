#pragma once

#include <memory>

#include "recording/TakeBuffer.h"

namespace gatefold {

// Supplies the Recorder with buffers, and holds finished takes until the app removes them.
// One thread at a time, other than the audio thread.
class TakeStore {
 public:
  explicit TakeStore(RecorderChannel& channel) : channel_(channel) {}

  // Stopping finishes the take here, so it is kept even if no further block is rendered.
  void setRecording(bool isOn);
  void addTake(Gesture gesture);
  // Adds the takes that it does not hold. None is dropped, since it could be the only copy.
  void restoreTakes(std::vector<Take> takes);
  void removeTake(std::uint32_t takeId);
  const std::vector<Take>& readTakes();

 private:
  void collectTake();
  // Collects a take that reached the length limit, and frees the buffers that are no longer used.
  void collectReleasedBuffers();

  RecorderChannel& channel_;
  std::unique_ptr<TakeBuffer> activeBuffer_;
  // Collected, but the Recorder may still be writing them.
  std::vector<std::unique_ptr<TakeBuffer>> retiredBuffers_;
  std::vector<Take> takes_;
  std::uint32_t lastTakeId_ = 0;
};

}  // namespace gatefold
