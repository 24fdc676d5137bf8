#include "control/TapTempo.h"

#include <algorithm>
#include <cmath>

namespace gatefold {
namespace {

constexpr double kDebounceSeconds = 0.1;
constexpr double kTimeoutSeconds = 2;
constexpr double kMaxRelativeDeviation = 0.35;

}  // namespace

std::optional<double> TapTempo::addTap(double timeSeconds) {
  if (!std::isfinite(timeSeconds)) return std::nullopt;

  const double intervalSeconds = timeSeconds - tapSeconds_[0];
  if (intervalSeconds < 0 || intervalSeconds > kTimeoutSeconds) tapCount_ = 0;
  if (tapCount_ >= 1 && intervalSeconds < kDebounceSeconds) return std::nullopt;
  if (tapCount_ >= 2 &&
      std::abs(intervalSeconds / getMeanIntervalSeconds() - 1) > kMaxRelativeDeviation) {
    tapCount_ = 1;
  }

  std::copy_backward(tapSeconds_.begin(), tapSeconds_.end() - 1, tapSeconds_.end());
  tapSeconds_[0] = timeSeconds;
  tapCount_ = std::min(tapCount_ + 1, kMaxTapCount);
  if (tapCount_ < 2) return std::nullopt;
  return 60 / getMeanIntervalSeconds();
}

double TapTempo::getMeanIntervalSeconds() const {
  return (tapSeconds_[0] - tapSeconds_[tapCount_ - 1]) / (tapCount_ - 1);
}

}  // namespace gatefold
