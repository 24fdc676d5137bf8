#pragma once

#include <array>
#include <optional>

namespace gatefold {

// The timing of a tick stream with its jitter removed.
struct TickEstimate {
  double latestTickSeconds = 0;
  double periodSeconds = 0;
};

// Fits a least-squares line to the arrival times of recent ticks. A long window averages jitter out
// and a short one follows tempo changes, so it uses the longest window that agrees with all shorter
// ones (the "intersection of confidence intervals" rule). Never allocates.
class TickEstimator {
 public:
  void addTick(double timeSeconds);
  void clearTicks() { tickCount_ = 0; }

  // Returns nullopt until there are enough ticks for a usable period.
  std::optional<TickEstimate> computeEstimate() const;
  // Returns the largest deviation of one tick that the measured jitter explains.
  double computeToleranceSeconds() const;

 private:
  static constexpr int kCapacity = 384;

  // `age` is 0 for the latest tick.
  double getTickSeconds(int age) const;
  double measureJitterSeconds(int windowSize) const;
  TickEstimate fitLine(int windowSize) const;

  std::array<double, kCapacity> tickSeconds_{};
  int latestIndex_ = 0;
  int tickCount_ = 0;
};

}  // namespace gatefold
