#include "recording/GestureCursor.h"

#include <utility>

#include "control/PadGeometry.h"

namespace gatefold {
namespace {

// A swept frequency is held for this long at its mean, which keeps the phase of a continuous sweep.
constexpr Frame kSweepStepFrames = 256;

// A ramp is evaluated this far ahead, so that an edge that it reaches on a line is crossed there.
constexpr double kEdgeLeadBeats = 1e-9;

}  // namespace

void GestureCursor::seekGesture(const Gesture& gesture, double passStartBeat) {
  gesture_ = &gesture;
  const double lengthBeats = gesture.lengthBeats;
  const double elapsedBeats = clock_.getBeat() - passStartBeat;
  passStartBeat_ = passStartBeat + std::floor(elapsedBeats / lengthBeats) * lengthBeats;
  hasPassEnded_ = passStartBeat_ > passStartBeat;
  const auto nextPoint = std::partition_point(
      gesture.points.begin(), gesture.points.end(),
      [this](const RecordingPoint& point) { return findFrame(point.tBeats) < clock_.getFrame(); });
  nextPointIndex_ = static_cast<std::size_t>(nextPoint - gesture.points.begin());
}

void GestureCursor::stopGesture() {
  gesture_ = nullptr;
  sources_.releaseSource(PadSource::playback);
  sources_.cancelReleaseWaits();
}

bool GestureCursor::advanceCursor(BeatMode beatMode, Deadline& deadline) {
  if (clock_.getFrame() >= findFrame(gesture_->lengthBeats)) {
    hasPassEnded_ = true;
    passStartBeat_ += gesture_->lengthBeats;
    nextPointIndex_ = 0;
  }
  applyDuePoints();

  const std::vector<RecordingPoint>& points = gesture_->points;
  const bool hasNextPoint = nextPointIndex_ < points.size();
  deadline.scheduleUpdate(
      findFrame(hasNextPoint ? points[nextPointIndex_].tBeats : gesture_->lengthBeats));
  const RecordingPoint current =
      nextPointIndex_ > 0 ? points[nextPointIndex_ - 1] : RecordingPoint{};
  if (current.isTouching && hasNextPoint && points[nextPointIndex_].isTouching) {
    applyRamp(current, points[nextPointIndex_], beatMode, deadline);
  } else {
    applyPoint(current);
  }
  return std::exchange(hasPassEnded_, false);
}

// Each point is applied, so that a lift and a touch on one frame are a release and a new engage.
void GestureCursor::applyDuePoints() {
  const std::vector<RecordingPoint>& points = gesture_->points;
  while (nextPointIndex_ < points.size() &&
         findFrame(points[nextPointIndex_].tBeats) <= clock_.getFrame()) {
    applyPoint(points[nextPointIndex_++]);
  }
}

void GestureCursor::applyPoint(const RecordingPoint& point) {
  if (point.isTouching) {
    sources_.setPoint({point.x, point.y, PadSource::playback});
  } else {
    sources_.releaseSource(PadSource::playback);
  }
}

void GestureCursor::applyRamp(const RecordingPoint& from, const RecordingPoint& to,
                              BeatMode beatMode, Deadline& deadline) {
  const Frame frame = clock_.getFrame();
  const double rampBeats = to.tBeats - from.tBeats;
  const double elapsedBeats = clock_.getBeat() - passStartBeat_ - from.tBeats + kEdgeLeadBeats;
  const double fraction = std::clamp(elapsedBeats / rampBeats, 0.0, 1.0);
  const double fractionPerFrame = clock_.getBeatsPerFrame() / rampBeats;
  const double xChange = to.x - from.x;
  const double yChange = to.y - from.y;
  PadPoint point{.x = std::clamp(from.x + xChange * fraction, 0.0, 1.0),
                 .y = std::clamp(from.y + yChange * fraction, 0.0, 1.0),
                 .source = PadSource::playback,
                 .xSlope = xChange * fractionPerFrame,
                 .ySlope = yChange * fractionPerFrame};

  const auto scheduleCrossing = [&](double crossingFraction) {
    deadline.scheduleUpdate(
        std::max(frame + 1, findFrame(from.tBeats + crossingFraction * rampBeats)));
  };
  if ((point.y > kReverseThreshold) != (to.y > kReverseThreshold)) {
    scheduleCrossing((kReverseThreshold - from.y) / yChange);
  }
  const int zoneIndex = getZoneIndex(point.x);
  if (beatMode == BeatMode::beat && zoneIndex != getZoneIndex(to.x)) {
    const double edge = static_cast<double>(xChange > 0 ? zoneIndex + 1 : zoneIndex) / kZoneCount;
    scheduleCrossing((edge - from.x) / xChange);
  }
  if (beatMode == BeatMode::freeHz && xChange != 0) {
    const Frame stepEndFrame = std::min(frame + kSweepStepFrames, findFrame(to.tBeats));
    deadline.scheduleUpdate(stepEndFrame);
    point.xLead = point.xSlope * static_cast<double>(stepEndFrame - 1 - frame) / 2;
  }
  sources_.setPoint(point);
}

}  // namespace gatefold
