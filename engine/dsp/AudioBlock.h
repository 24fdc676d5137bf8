#pragma once

#include <array>

namespace gatefold {

inline constexpr int kMaxChannelCount = 2;

// Planar buffers for the prepared channel count. An input may be its own channel's output, and a
// null input is silence.
struct AudioBlock {
  std::array<const float*, kMaxChannelCount> inputs{};
  std::array<float*, kMaxChannelCount> outputs{};
  int frameCount = 0;
};

}  // namespace gatefold
