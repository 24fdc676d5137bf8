#pragma once

#include <array>
#include <cstdint>
#include <limits>

#include "dsp/AudioBlock.h"
#include "dsp/Simd.h"

namespace gatefold {

// A sample index, counted from the creation of the engine.
using Frame = std::int64_t;

inline constexpr Frame kNoFrame = std::numeric_limits<Frame>::max();
inline constexpr int kMaxSegmentFrames = 256;

// A run of frames with no control event inside it.
struct Segment {
  Frame startFrame = 0;
  int frameCount = 0;  // At most kMaxSegmentFrames.
};

// Vector loops round a frame count up to whole vectors, so every buffer has one spare vector.
using SegmentBuffer = std::array<float, kMaxSegmentFrames + kLaneCount>;
using ChannelBuffers = std::array<SegmentBuffer, kMaxChannelCount>;
using ChannelPointers = std::array<const float*, kMaxChannelCount>;

inline constexpr SegmentBuffer kSilence{};

inline ChannelPointers getPointers(const ChannelBuffers& buffers) {
  return {buffers[0].data(), buffers[1].data()};
}

}  // namespace gatefold
