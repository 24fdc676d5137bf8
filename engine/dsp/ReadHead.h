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
    const int count = roundUpToVectors(segment.frameCount);
    ChannelPointers samples = getPointers(buffers);
    for (int channel = 0; channel < history.getChannelCount(); ++channel) {
      if (isReversed_) {
        copyReversed(history.getSamples(channel, position + 1 - count), count, buffers[channel]);
      } else {
        samples[channel] = history.getSamples(channel, position);
      }
    }
    return samples;
  }

  bool operator==(const ReadHead&) const = default;

 private:
  static void copyReversed(const float* input, int count, SegmentBuffer& output) {
    for (int i = 0; i < count; i += kLaneCount) {
      const FloatVector samples = loadVector(input + count - kLaneCount - i);
      storeVector(&output[i], __builtin_shufflevector(samples, samples, 3, 2, 1, 0));
    }
  }

  Frame origin_ = 0;  // The position on frame 0.
  bool isReversed_ = false;
};

}  // namespace gatefold
