#include "control/RollCapture.h"

namespace gatefold {

Frame Repeat::getPosition(Frame offset, bool isReversed) const {
  const Frame forwardOffset = isReversed ? frameCount - 1 - offset : offset;
  const Frame sliceOffset = (startFrame - sliceStartFrame + forwardOffset) % getSliceFrames();
  return (sliceOffset < 0 ? sliceEndFrame : sliceStartFrame) + sliceOffset;
}

std::optional<Frame> Repeat::mirrorPosition(Frame position) const {
  const Frame offset = position - startFrame;
  const bool isWholeSlice = frameCount == getSliceFrames();
  const bool hasMirror = isInSlice(isWholeSlice ? position : startFrame + frameCount - 1 - offset);
  if (!hasMirror) return std::nullopt;
  return getPosition(offset, true);
}

RollCapture::RollCapture(const Clock& clock, CycleRate rate, Frame endFrame)
    : firstRate_(rate),
      endFrame_(endFrame),
      endBeat_(clock.getBeatAt(endFrame)),
      grid_(clock.getGrid()),
      framesPerBeat_(clock.getFramesPerBeat()),
      sampleRate_(clock.getSampleRate()),
      firstSliceFrames_(getRepeatFrames(rate)) {}

Frame RollCapture::getStartFrame() const {
  constexpr double kHeldSeconds = 2;
  return endFrame_ - static_cast<Frame>(kHeldSeconds * sampleRate_);
}

Repeat RollCapture::findRepeat(CycleRate rate, bool isQuantized) const {
  const Frame frameCount = getRepeatFrames(rate);
  const Frame firstSliceStart = endFrame_ - firstSliceFrames_;
  const Frame sliceStart = endFrame_ - frameCount;
  // A triplet slice starts off the straight grid, so its start would put the music off the beat.
  const bool isLeavingTriplet =
      isQuantized && isTripletZone(firstRate_.divisionIndex) && !isTripletZone(rate.divisionIndex);
  if (sliceStart >= firstSliceStart && !isLeavingTriplet) {
    return {firstSliceStart, endFrame_, firstSliceStart, frameCount};
  }
  if (!isQuantized) return {sliceStart, endFrame_, sliceStart, frameCount};

  const double lastHeldBeat = endBeat_ - (1 - kFrameTolerance) / framesPerBeat_;
  const double lineBeat = grid_.findSpan(lastHeldBeat, rate.getBeats()).startBeat;
  const Frame lineFrame =
      endFrame_ - static_cast<Frame>((endBeat_ - lineBeat) * framesPerBeat_ + kFrameTolerance);
  // The slice's length is rounded, so a line one frame into it is its start.
  const bool isLineInside = lineFrame > sliceStart + 1 && lineFrame < endFrame_;
  return {sliceStart, endFrame_, isLineInside ? lineFrame : sliceStart, frameCount};
}

Frame RollCapture::getRepeatFrames(CycleRate rate) const {
  // After a tempo increase, a division can fit the cap although its held audio does not.
  return std::llround(
      std::min(rate.getFrames(framesPerBeat_, sampleRate_), kMaxRollSeconds * sampleRate_));
}

}  // namespace gatefold
