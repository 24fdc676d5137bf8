#pragma once

#include <cstdint>
#include <random>

namespace gatefold::test {

// A seeded generator. It avoids the standard distributions, whose output differs between libraries.
class RandomSource {
 public:
  explicit RandomSource(std::uint32_t seed) : generator_(seed) {}

  // In [minimum, maximum).
  double drawReal(double minimum = 0, double maximum = 1) {
    return minimum + (maximum - minimum) * (static_cast<double>(generator_()) / 4294967296.0);
  }
  // In [minimum, maximum].
  int drawInteger(int minimum, int maximum) {
    return minimum + static_cast<int>(drawReal(0, maximum - minimum + 1));
  }
  bool drawBool(double probability = 0.5) { return drawReal() < probability; }

 private:
  std::mt19937 generator_;
};

}  // namespace gatefold::test
