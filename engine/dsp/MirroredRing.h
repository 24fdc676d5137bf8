#pragma once

#include <algorithm>
#include <cstddef>
#include <vector>

#include "dsp/Segment.h"

namespace gatefold {

// A ring of samples addressed by frame. Its start is repeated after its end, so that a segment is
// contiguous wherever it begins.
class MirroredRing {
 public:
  MirroredRing() = default;
  explicit MirroredRing(int frameCount)
      : size_(frameCount), samples_(static_cast<std::size_t>(frameCount) + kMaxSegmentFrames) {}

  // Returns kMaxSegmentFrames samples. `frame` must be at least minus the ring's size.
  const float* getSamples(Frame frame) const { return samples_.data() + getIndex(frame); }

  // `fill(destination)` writes the `count` samples that begin on `frame`.
  template <typename Fill>
  void writeSamples(Frame frame, int count, Fill fill) {
    float* const ring = samples_.data();
    const int start = getIndex(frame);
    const int end = start + count;
    fill(ring + start);
    if (end > size_) std::copy(ring + size_, ring + end, ring);
    if (start < kMaxSegmentFrames) {
      std::copy(ring + start, ring + std::min(end, kMaxSegmentFrames), ring + size_ + start);
    }
  }

 private:
  int getIndex(Frame frame) const { return static_cast<int>((frame + size_) % size_); }

  int size_ = 0;
  std::vector<float> samples_;
};

}  // namespace gatefold
