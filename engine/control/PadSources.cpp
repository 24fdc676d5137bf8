#include "control/PadSources.h"

#include <cmath>

namespace gatefold {

void PadSources::setPoint(const PadPoint& point) {
  std::optional<PadPoint>& slot = getSlot(point.source);
  if (slot) {
    slot = point;
  } else {
    pressPoint(point);
  }
}

void PadSources::releaseSource(PadSource source) {
  replaceReleasedPoint(source, std::nullopt);
}

void PadSources::moveFinger(double x, double y) {
  // Slightly under 0.005, so that rounding does not reject a move of exactly that distance.
  constexpr double kMinMoveDistance = 0.005 - 1e-12;
  const std::optional<PadPoint>& finger = getSlot(PadSource::finger);
  if (finger && std::hypot(x - finger->x, y - finger->y) < kMinMoveDistance) return;
  setPoint({x, y, PadSource::finger});
}

void PadSources::pressNote(NoteKey key, double x, double y) {
  heldNotes_.addNote(key, x, y);
  pressPoint({x, y, PadSource::note});
}

void PadSources::releaseNotes(const NoteFilter& filter) {
  if (heldNotes_.removeNotes(filter)) {
    replaceReleasedPoint(PadSource::note, heldNotes_.getNewestPoint());
  }
}

void PadSources::setLatchAllowed(bool isAllowed) {
  isLatchAllowed_ = isAllowed;
  if (!isAllowed) setLatchedPoint(std::nullopt);
}

void PadSources::setLatchedPoint(const std::optional<PadPoint>& point) {
  if (!point && isDriver(latchedPoint_)) {
    presses_.handleRelease(*latchedPoint_, true);
    presses_.cancelReleaseWaits();
  }
  latchedPoint_ = point;
  if (latchedPoint_) latchedPoint_->isLatched = true;
}

const std::optional<PadPoint>& PadSources::getDriver() const {
  for (const std::optional<PadPoint>& point : points_) {
    if (point) return point;
  }
  return latchedPoint_;
}

void PadSources::pressPoint(const PadPoint& point) {
  std::optional<PadPoint>& slot = getSlot(point.source);
  slot = point;
  if (isDriver(slot)) presses_.handlePress();
}

void PadSources::replaceReleasedPoint(PadSource source, const std::optional<PadPoint>& successor) {
  std::optional<PadPoint>& slot = getSlot(source);
  const std::optional<PadPoint> releasedDriver = isDriver(slot) ? slot : std::nullopt;
  slot = successor;
  if (!releasedDriver) return;
  const bool isAnySourceDown = &getDriver() != &latchedPoint_;
  if (isLatchAllowed_ && !isAnySourceDown && source != PadSource::playback) {
    setLatchedPoint(releasedDriver);
  } else {
    presses_.handleRelease(*releasedDriver, !getDriver());
  }
}

}  // namespace gatefold
