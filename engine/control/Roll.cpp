#include "control/Roll.h"

namespace gatefold {
namespace {

// Rounding makes a cycle up to this much longer than its slice. The read point runs on for those
// frames, since two seams so close together would be twice as loud as one.
constexpr Frame kSeamMergeFrames = 2;

ReadHead createHead(Frame frame, Frame position, bool isReversed) {
  return {frame, std::min(position, frame), isReversed};
}

}  // namespace

void Roll::captureAudio(Frame endFrame) {
  capture_ = RollCapture(clock_, cycle_.getRate(), endFrame);
  head_ = ReadHead();
  recentHeads_ = {};
  frame_ = clock_.getFrame();
}

void Roll::advanceHead() {
  if (recentHeads_.getLatestValue() != head_) recentHeads_.addValue(frame_, head_);
  const Frame exitFrame = findSliceExitFrame();
  frame_ = clock_.getFrame();
  if (frame_ >= exitFrame) head_ = getHeadAfterExit(exitFrame);
}

void Roll::rewindHead(Frame frame) {
  if (frame < frame_) head_ = recentHeads_.findValue(frame);
  frame_ = frame;
}

void Roll::followCycle(bool isReverseRequested) {
  repeat_ = capture_.findRepeat(cycle_.getRate(), cycle_.isQuantized());
  isReverseRequested_ = isReverseRequested;
  const bool isReversed = isReverseRequested && repeat_.getLatestPosition() <= frame_;
  if (isReversed == head_.isReversed()) return;
  const std::optional<Frame> mirror = repeat_.mirrorPosition(head_.getPosition(frame_));
  head_ = createHead(frame_, mirror.value_or(repeat_.getPosition(0, isReversed)), isReversed);
}

void Roll::seekRepeat(Frame repeatStartFrame) {
  const Frame position = repeat_.getPosition(frame_ - repeatStartFrame, isReversed());
  head_ = createHead(frame_, position, isReversed());
}

Roll::AudibleHead Roll::findAudibleHead(const std::optional<NextCycle>& nextCycle,
                                        Deadline& deadline) const {
  AudibleHead audible{head_, cycle_.getRate().getFadeFrames(clock_)};
  const Frame exitFrame = findSliceExitFrame();
  deadline.scheduleUpdate(std::max(exitFrame, frame_ + 1));
  if (isReversed()) return audible;
  if (isReverseRequested_) deadline.scheduleUpdate(repeat_.getLatestPosition() + 1);

  const auto anticipateSeam = [&](Frame seamFrame, const AudibleHead& afterSeam) {
    deadline.scheduleUpdate(seamFrame - afterSeam.fadeFrames);
    if (frame_ >= seamFrame - afterSeam.fadeFrames) audible = afterSeam;
  };
  if (exitFrame != kNoFrame) {
    anticipateSeam(exitFrame, {getHeadAfterExit(exitFrame), audible.fadeFrames});
  }
  if (nextCycle) {
    const Frame wrapFrame = cycle_.getNextWrapFrame();
    const Repeat next = capture_.findRepeat(nextCycle->rate, nextCycle->isQuantized);
    if (!nextCycle->isReversed || next.getLatestPosition() > wrapFrame) {
      anticipateSeam(wrapFrame, {createHead(wrapFrame, next.startFrame, false),
                                 nextCycle->rate.getFadeFrames(clock_)});
    }
  }
  return audible;
}

Frame Roll::findSliceExitFrame() const {
  Frame exitPosition = repeat_.sliceEndFrame;
  if (isReversed()) {
    const bool isBeforeSlice = head_.getPosition(frame_) < repeat_.sliceStartFrame;
    exitPosition = (isBeforeSlice ? capture_.getStartFrame() : repeat_.sliceStartFrame) - 1;
  }
  const Frame exitFrame = head_.findFrame(exitPosition);
  return exitFrame + kSeamMergeFrames < cycle_.getNextWrapFrame() ? exitFrame : kNoFrame;
}

ReadHead Roll::getHeadAfterExit(Frame exitFrame) const {
  const Frame position = isReversed() ? repeat_.sliceEndFrame - 1 : repeat_.sliceStartFrame;
  return createHead(exitFrame, position, isReversed());
}

}  // namespace gatefold
