#pragma once

#include <optional>

#include "control/PadPoint.h"

namespace gatefold {

// The presses and releases that the sound has not yet followed. PadSources reports them as they
// happen, and the Sequencer resolves them on grid lines.
class PressTracker {
 public:
  // A new source takes the pad.
  void handlePress() {
    isPressPending_ = true;
    isPressNew_ = true;
    isPressOverlapping_ = !isReleased_;
    pendingTap_.reset();
  }

  // The source that drives the pad lets go of `point`. Handing over to another source is a move,
  // which waits only so that a short press gets one whole cycle.
  void handleRelease(const PadPoint& point, bool isLastSource) {
    if (isPressPending_) pendingTap_ = PadPoint{point.x, point.y, point.source};
    if (isLastSource || (isFirstCycle_ && !isPressPending_)) isFinishingCycle_ = true;
    if (isLastSource) isReleased_ = true;
  }

  // Makes the releases so far take effect at once, and drops a tap that has not sounded.
  void cancelReleaseWaits() {
    if (pendingTap_) isPressPending_ = isPressNew_ = false;
    pendingTap_.reset();
    isFinishingCycle_ = false;
  }

  // The sound has taken the requested point. A tap now plays its one cycle.
  void acknowledgePoint(bool hasSource) {
    isFinishingCycle_ = pendingTap_.has_value();
    isReleased_ = !hasSource;
    if (isPressPending_) isFirstCycle_ = true;
    isPressPending_ = false;
    pendingTap_.reset();
  }

  void handleCycleEnd() { isFinishingCycle_ = isFirstCycle_ = false; }
  void handleUpdateEnd() { isPressNew_ = false; }

  // Returns the point that the sound should take, if any, given the one that drives the pad.
  std::optional<PadPoint> getRequestedPoint(const std::optional<PadPoint>& driver) const {
    if (pendingTap_) return pendingTap_;
    if (isFinishingCycle_ && !isPressPending_) return std::nullopt;
    return driver;
  }

  // A tap that waits for its line, and that began while another source was down.
  std::optional<PadPoint> getOverlappingTap() const {
    return isPressOverlapping_ ? pendingTap_ : std::nullopt;
  }
  // The latest press came since the last control update.
  bool isPressNew() const { return isPressNew_; }
  // Every source has let go since the sound engaged, so the next point is a new engage.
  bool isReleased() const { return isReleased_; }
  // A release waits for the end of the cycle.
  bool isFinishingCycle() const { return isFinishingCycle_; }

 private:
  bool isPressPending_ = false;
  bool isPressNew_ = false;
  bool isPressOverlapping_ = false;
  bool isFirstCycle_ = false;
  bool isReleased_ = true;
  bool isFinishingCycle_ = false;
  // A press that was released before its line.
  std::optional<PadPoint> pendingTap_;
};

}  // namespace gatefold
