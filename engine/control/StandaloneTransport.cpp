#include "control/StandaloneTransport.h"

namespace gatefold {
namespace {

// Estimates from a jittery MIDI clock differ by less than this; a relocation differs by more.
constexpr double kMidiClockJumpSeconds = 0.03;
// Another port's clock is ignored until the followed port has been silent for this long.
constexpr double kClockPortTimeoutSeconds = 0.5;
constexpr double kStaleEventSeconds = 1;

}  // namespace

void StandaloneTransport::setEventTime(double timeSeconds) {
  if (!std::isfinite(timeSeconds)) return;
  hasJustResumed_ = !eventTimeOffset_ || timeSeconds - getEventTime() > kStaleEventSeconds;
  eventTimeOffset_ = timeSeconds - clock_.getSeconds();
}

bool StandaloneTransport::isEventStale(const MidiEvent& event) const {
  return hasJustResumed_ && getEventTime() - event.timeSeconds > kStaleEventSeconds;
}

ClockChange StandaloneTransport::followSettings() {
  if (!isFollowingMidiClock()) isMidiClockDriving_ = false;
  if (isMidiClockDriving_) return {};
  return clock_.followPosition({.bpm = settings_.getValue(ParameterId::standaloneBpm)}, 0);
}

ClockChange StandaloneTransport::handleClockMessage(const MidiEvent& event) {
  const double seconds = clock_.getSeconds();
  if (event.port != clockPort_ && seconds < clockPortExpirySeconds_) return {};
  clockPort_ = event.port;
  clockPortExpirySeconds_ = seconds + kClockPortTimeoutSeconds;
  if (event.message.status == MidiMessage::kStart) offsetBeats_ = 0;
  follower_.handleMessage(event.message, eventTimeOffset_ ? event.timeSeconds : seconds);

  HostPosition position = follower_.getPosition(getEventTime());
  isMidiClockDriving_ = isFollowingMidiClock() && (position.bpm > 0 || position.isPlaying);
  if (!isMidiClockDriving_) return {};
  if (position.bpm == 0) position.bpm = clock_.getBpm();
  position.beat += offsetBeats_;
  return clock_.followPosition(position, kMidiClockJumpSeconds);
}

ClockChange StandaloneTransport::setDownbeat() {
  const Grid& grid = clock_.getGrid();
  const ClockChange change =
      clock_.jumpToBeat(grid.findBarStart(clock_.getBeat() + grid.beatsPerBar / 2));
  if (isMidiClockDriving_) offsetBeats_ += change.jumpBeats;
  return change;
}

ClockChange StandaloneTransport::nudgeClock(double offsetSeconds) {
  const double beats = offsetSeconds * clock_.getBpm() / 60;
  clock_.nudgeBeat(beats);
  if (isMidiClockDriving_) offsetBeats_ += beats;
  return {ClockChange::Kind::adjustment};
}

bool StandaloneTransport::isMidiClockLocked() const {
  return isMidiClockDriving_ && follower_.isLocked(getEventTime());
}

}  // namespace gatefold
