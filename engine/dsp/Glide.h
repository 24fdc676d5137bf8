#pragma once

#include "dsp/Segment.h"

namespace gatefold {

// Follows a linear target exactly, and spreads each step of the target over a fixed time.
// The output is the target plus an offset, which a cubic takes to zero with a continuous slope.
class Glide {
 public:
  Glide() = default;
  Glide(Frame frame, double value, int glideFrames)
      : glideFrames_(glideFrames),
        targetFrame_(frame),
        targetValue_(value),
        offsetEndFrame_(frame) {}

  // The target is `value` on `frame` and changes by `slope` per frame.
  void setTarget(Frame frame, double value, double slope = 0);
  double getTarget(Frame frame) const {
    return targetValue_ + targetSlope_ * static_cast<double>(frame - targetFrame_);
  }
  double getTargetSlope() const { return targetSlope_; }
  // Tells whether the output equals the target from `frame` on.
  bool isSettled(Frame frame) const { return frame >= offsetEndFrame_; }
  bool isSettledAt(Frame frame, double value) const {
    return isSettled(frame) && targetSlope_ == 0 && targetValue_ == value;
  }
  // The output may pass the range of its targets slightly.
  void render(Segment segment, SegmentBuffer& output) const;

 private:
  int glideFrames_ = 1;
  Frame targetFrame_ = 0;
  double targetValue_ = 0;
  double targetSlope_ = 0;
  // offset(t) = quadratic * t^2 + cubic * t^3, where t = frame - offsetEndFrame_ is negative.
  Frame offsetEndFrame_ = 0;
  double offsetQuadratic_ = 0;
  double offsetCubic_ = 0;
};

}  // namespace gatefold
