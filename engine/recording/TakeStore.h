#pragma once

#include <memory>

#include "recording/TakeBuffer.h"

namespace gatefold {

// Supplies the Recorder with buffers, and holds finished takes until the app removes them.
// One thread at a time, other than the audio thread.
class TakeStore {
 public:
  explicit TakeStore(RecorderChannel& channel) : channel_(channel) {}

  void setRecording(bool isOn);
  void addTake(Gesture gesture);
  // Adds the takes that it does not hold. None is dropped, since it could be the only copy.
  void restoreTakes(std::vector<Take> takes);
  void removeTake(std::uint32_t takeId);
  const std::vector<Take>& readTakes();

 private:
  void collectFinishedBuffers();

  RecorderChannel& channel_;
  std::vector<std::unique_ptr<TakeBuffer>> buffers_;
  std::vector<Take> takes_;
  std::uint32_t lastTakeId_ = 0;
};

}  // namespace gatefold
