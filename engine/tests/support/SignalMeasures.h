#pragma once

#include <algorithm>
#include <cmath>
#include <span>
#include <vector>

namespace gatefold::test {

using Signal = std::vector<float>;

// Returns infinity if `signal` contains NaN.
inline double measurePeak(std::span<const float> signal) {
  float peak = 0;
  for (const float sample : signal) {
    if (std::isnan(sample)) return INFINITY;
    peak = std::max(peak, std::abs(sample));
  }
  return peak;
}

// Returns infinity if the lengths differ.
inline double measureMaxDifference(Signal actual, const Signal& expected) {
  if (actual.size() != expected.size()) return INFINITY;
  for (std::size_t frame = 0; frame < actual.size(); ++frame) actual[frame] -= expected[frame];
  return measurePeak(actual);
}

}  // namespace gatefold::test
