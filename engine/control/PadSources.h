#pragma once

#include "control/HeldNotes.h"
#include "control/PressTracker.h"

namespace gatefold {

// Decides which source drives the pad, and keeps the latched point.
class PadSources {
 public:
  explicit PadSources(PressTracker& presses) : presses_(presses) {}

  // Presses or moves `point.source`.
  void setPoint(const PadPoint& point);
  void releaseSource(PadSource source);

  // Like `setPoint`, but ignores a tremble.
  void moveFinger(double x, double y);
  void pressNote(NoteKey key, double x, double y);
  void releaseNotes(const NoteFilter& filter);
  // Makes the releases so far take effect at once, even with Release on the beat.
  void cancelReleaseWaits() { presses_.cancelReleaseWaits(); }

  // While latching is allowed, a release leaves a latched point. Disallowing it drops that point.
  void setLatchAllowed(bool isAllowed);
  // Replaces the latched point at once.
  void setLatchedPoint(const std::optional<PadPoint>& point);
  const std::optional<PadPoint>& getLatchedPoint() const { return latchedPoint_; }

  // The point of the strongest source that is down, else the latched point.
  const std::optional<PadPoint>& getDriver() const;

 private:
  static constexpr std::size_t kSourceCount = 4;

  std::optional<PadPoint>& getSlot(PadSource source) {
    return points_[static_cast<std::size_t>(source)];
  }
  bool isDriver(const std::optional<PadPoint>& slot) const { return slot && &slot == &getDriver(); }
  void pressPoint(const PadPoint& point);
  void replaceReleasedPoint(PadSource source, const std::optional<PadPoint>& successor);

  PressTracker& presses_;
  std::array<std::optional<PadPoint>, kSourceCount> points_;  // Indexed by PadSource.
  std::optional<PadPoint> latchedPoint_;
  HeldNotes heldNotes_;
  bool isLatchAllowed_ = false;
};

}  // namespace gatefold
