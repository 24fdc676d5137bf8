#pragma once

#include "control/Clock.h"
#include "control/CycleRate.h"

namespace gatefold {

// The part of the held audio that one cycle plays. It begins on `startFrame`, and continues from
// `sliceStartFrame` if it reaches `sliceEndFrame`.
struct Repeat {
  Frame sliceStartFrame = 0;
  Frame sliceEndFrame = 1;
  Frame startFrame = 0;
  Frame frameCount = 1;

  Frame getSliceFrames() const { return sliceEndFrame - sliceStartFrame; }
  bool isInSlice(Frame position) const {
    return position >= sliceStartFrame && position < sliceEndFrame;
  }
  // The latest input frame that the repeat plays.
  Frame getLatestPosition() const { return std::min(sliceEndFrame, startFrame + frameCount) - 1; }
  // The read point `offset` frames into the repeat.
  Frame getPosition(Frame offset, bool isReversed) const;
  // The position as far from the repeat's end as `position` is from its start, if the slice has it.
  std::optional<Frame> mirrorPosition(Frame position) const;
};

// The audio that a roll holds, with the tempo and the grid at which it was played.
class RollCapture {
 public:
  RollCapture() = default;
  // The first slice is one cycle of `rate` that ends on `endFrame`.
  RollCapture(const Clock& clock, CycleRate rate, Frame endFrame);

  Frame getStartFrame() const;
  Frame getEndFrame() const { return endFrame_; }
  Repeat findRepeat(CycleRate rate, bool isQuantized) const;

 private:
  Frame getRepeatFrames(CycleRate rate) const;

  CycleRate firstRate_;
  Frame endFrame_ = 0;
  double endBeat_ = 0;
  Grid grid_;
  double framesPerBeat_ = 1;
  double sampleRate_ = 1;
  Frame firstSliceFrames_ = 1;
};

}  // namespace gatefold
