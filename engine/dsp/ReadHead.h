#pragma once

#include "dsp/AudioHistory.h"

namespace gatefold {

// A read point that moves through the history by one sample per frame. The default is the live
// input. Two heads are equal if they read the same sample on every frame.
class ReadHead {
 public:
  ReadHead() = default;
  // Reads the input of frame `position` on `frame`.
  ReadHead(Frame frame, Frame position, bool isReversed)
      : origin_(isReversed ? position + frame : position - frame), isReversed_(isReversed) {}

  bool isReversed() const { return isReversed_; }
  Frame getPosition(Frame frame) const { return isReversed_ ? origin_ - frame : origin_ + frame; }
  Frame findFrame(Frame position) const {
    return isReversed_ ? origin_ - position : position - origin_;
  }

  ChannelPointers readSamples(const AudioHistory& history, Segment segment,
                              ChannelBuffers& buffers) const {
    const Frame position = getPosition(segment.startFrame);
    if (!isReversed_) return history.getSamples(position);

    const int count = roundUpToVectors(segment.frameCount);
    const ChannelPointers forward = history.getSamples(position + 1 - count);
    for (int i = 0; i < count; i += kLaneCount) {
      for (int channel = 0; channel < kMaxChannelCount; ++channel) {
        const FloatVector samples = loadVector(forward[channel] + count - kLaneCount - i);
        storeVector(&buffers[channel][i], __builtin_shufflevector(samples, samples, 3, 2, 1, 0));
      }
    }
    return getPointers(buffers);
  }

  bool operator==(const ReadHead&) const = default;

 private:
  Frame origin_ = 0;  // The position on frame 0.
  bool isReversed_ = false;
};

}  // namespace gatefold
