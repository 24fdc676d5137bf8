#pragma once

#include <algorithm>
#include <atomic>
#include <limits>

namespace gatefold {

// Blocks a device's input until the audio route is known to be free of acoustic feedback.
//
// A system may resume a stream on a new route before it reports the change, but rerouting always
// pauses the hardware. A gap between two blocks therefore blocks the input until another thread has
// checked the route again.
class FeedbackGuard {
 public:
  // Longer than the jitter of an audio callback, and shorter than a hardware restart.
  static constexpr double kMaxGapSeconds = 0.03;

  // Audio thread. Returns whether the block that is rendered at `timeSeconds` may use the input.
  bool admitBlock(double timeSeconds, double durationSeconds) {
    const double expectedInterval = std::max(durationSeconds, previousDurationSeconds_);
    if (timeSeconds - previousTimeSeconds_ > expectedInterval + kMaxGapSeconds) ++gapCount_;
    previousTimeSeconds_ = timeSeconds;
    previousDurationSeconds_ = durationSeconds;
    return safeGapCount_ == gapCount_;
  }

  // Control thread. True if a gap has occurred since `checkRoute` last began.
  bool isRouteCheckPending() const { return checkedGapCount_ != gapCount_; }

  // Control thread. The result of `isRouteSafe()` holds until the next gap or check.
  template <typename Predicate>
  void checkRoute(Predicate&& isRouteSafe) {
    // Read first, so that a gap during `isRouteSafe` invalidates its result.
    checkedGapCount_ = gapCount_;
    safeGapCount_ = isRouteSafe() ? checkedGapCount_ : kUnsafe;
  }

 private:
  static constexpr int kUnsafe = -1;

  // The first block counts as a gap.
  double previousTimeSeconds_ = std::numeric_limits<double>::lowest();
  double previousDurationSeconds_ = 0;
  int checkedGapCount_ = 0;
  std::atomic<int> gapCount_ = 0;
  std::atomic<int> safeGapCount_ = kUnsafe;
};

}  // namespace gatefold
