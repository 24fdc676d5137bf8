#include "dsp/Glide.h"

#include <algorithm>
#include <cmath>

namespace gatefold {

void Glide::setTarget(Frame frame, double value, double slope) {
  // A ramp that is faster than a glide is treated as a step at its end.
  if (std::abs(slope) * glideFrames_ > 1) slope = 0;

  // Two ramps that meet between frames differ by less than their slopes, which is not a step.
  const double step = value - getTarget(frame);
  const double cornerTolerance = std::abs(slope) + std::abs(targetSlope_) + 1e-9;
  targetFrame_ = frame;
  targetValue_ = value;
  targetSlope_ = slope;
  if (std::abs(step) <= cornerTolerance) return;

  const auto t = static_cast<double>(std::min<Frame>(0, frame - offsetEndFrame_));
  const double offset = (offsetQuadratic_ + offsetCubic_ * t) * t * t - step;
  const double offsetSlope = (2 * offsetQuadratic_ + 3 * offsetCubic_ * t) * t;
  const double length = glideFrames_;
  offsetEndFrame_ = frame + glideFrames_;
  offsetQuadratic_ = (3 * offset + offsetSlope * length) / (length * length);
  offsetCubic_ = (2 * offset + offsetSlope * length) / (length * length * length);
}

void Glide::render(Segment segment, SegmentBuffer& output) const {
  const auto slope = static_cast<float>(targetSlope_);
  const auto glideCount = static_cast<int>(
      std::clamp<Frame>(offsetEndFrame_ - segment.startFrame, 0, segment.frameCount));
  if (glideCount > 0) {
    fillPolynomial<4>({static_cast<float>(getTarget(offsetEndFrame_)), slope,
                       static_cast<float>(offsetQuadratic_), static_cast<float>(offsetCubic_)},
                      static_cast<float>(segment.startFrame - offsetEndFrame_), 1, glideCount,
                      output.data());
  }
  fillPolynomial<2>({static_cast<float>(getTarget(segment.startFrame + glideCount)), slope}, 0, 1,
                    roundUpToVectors(segment.frameCount) - glideCount, &output[glideCount]);
}

}  // namespace gatefold
