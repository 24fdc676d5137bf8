#pragma once

#include <algorithm>
#include <vector>

#include "dsp/Segment.h"

namespace gatefold {

// A ring of audio addressed by frame. Its start is repeated after its end, so that a segment is
// contiguous wherever it begins. A frame must be at least minus the ring's size.
class MirroredRing {
 public:
  MirroredRing() = default;
  MirroredRing(int minFrameCount, int channelCount)
      : size_(roundUpToVectors(minFrameCount)), channelCount_(channelCount) {
    for (int channel = 0; channel < channelCount; ++channel) {
      channels_[channel].resize(static_cast<std::size_t>(size_) + kMaxSegmentFrames);
    }
  }

  // Returns kMaxSegmentFrames frames of the first channel and of the last.
  ChannelPointers getSamples(Frame frame) const {
    const int index = getIndex(frame);
    return {&channels_[0][index], &channels_[channelCount_ - 1][index]};
  }

  // `fill(channel, destination)` writes the `count` samples that begin on `frame`.
  template <typename Fill>
  void writeSamples(Frame frame, int count, Fill fill) {
    const int start = getIndex(frame);
    const int end = start + count;
    for (int channel = 0; channel < channelCount_; ++channel) {
      float* const ring = channels_[channel].data();
      fill(channel, ring + start);
      if (end > size_) std::copy(ring + size_, ring + end, ring);
      if (start < kMaxSegmentFrames) {
        std::copy(ring + start, ring + std::min(end, kMaxSegmentFrames), ring + size_ + start);
      }
    }
  }

 private:
  int getIndex(Frame frame) const { return static_cast<int>((frame + size_) % size_); }

  int size_ = 0;
  int channelCount_ = 0;
  std::array<std::vector<float>, kMaxChannelCount> channels_;
};

}  // namespace gatefold
