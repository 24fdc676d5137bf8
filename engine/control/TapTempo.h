#pragma once

#include <array>
#include <optional>

namespace gatefold {

// Averages the intervals of the latest taps. A pause, or an interval far from the average, begins a
// new sequence. Never allocates.
class TapTempo {
 public:
  // Returns the unclamped BPM from the second tap of a sequence on. Ignores a contact bounce and a
  // `timeSeconds` that is not finite.
  std::optional<double> addTap(double timeSeconds);

 private:
  static constexpr int kMaxTapCount = 8;

  double getMeanIntervalSeconds() const;

  // Latest first.
  std::array<double, kMaxTapCount> tapSeconds_{};
  int tapCount_ = 0;
};

}  // namespace gatefold
