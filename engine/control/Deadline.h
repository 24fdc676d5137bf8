#pragma once

#include "dsp/Segment.h"

namespace gatefold {

// Collects the earliest future frame on which the control state must be updated.
class Deadline {
 public:
  explicit Deadline(Frame currentFrame) : currentFrame_(currentFrame) {}

  // Ignores a `frame` that is not in the future.
  void scheduleUpdate(Frame frame) {
    if (frame > currentFrame_ && frame < frame_) frame_ = frame;
  }
  Frame getFrame() const { return frame_; }

 private:
  Frame currentFrame_;
  Frame frame_ = kNoFrame;
};

}  // namespace gatefold
