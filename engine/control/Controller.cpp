#include "control/Controller.h"

#include <utility>

namespace gatefold {
namespace {

// Host positions jitter by less than this.
constexpr double kHostJumpSeconds = 0.001;

}  // namespace

void Controller::setSampleRate(double sampleRate) {
  clock_.setSampleRate(sampleRate);
  needsUpdate_ = true;
}

void Controller::takeInputs(const HostPosition* host) {
  hasHost_ = host != nullptr;
  const Player::Intake intake = player_.takeRequests();
  syncSettings();
  if (intake.hasChanged) handleSourcesChanged();
  if (intake.restoredState != nullptr) applyRestoredState(*intake.restoredState);
  if (recorder_.takeRequests()) needsUpdate_ = true;
  shared_.touches.drainTouches([this](const Touch& touch) { handleTouch(touch); });
  shared_.midiEvents.drainEvents([this](const MidiEvent& event) { handleMidiEvent(event); },
                                 [this](std::optional<int> port) { releaseMidiPort(port); });
  if (hasHost_) {
    handleClockChange(clock_.followPosition(*host, kHostJumpSeconds));
    return;
  }
  handleClockChange(transport_.followSettings());
  if (shared_.downbeatRequest.takeValue()) handleClockChange(transport_.setDownbeat());
  const double nudgeSeconds = shared_.nudgeSeconds.takeValue();
  if (nudgeSeconds != 0) handleClockChange(transport_.nudgeClock(nudgeSeconds));
}

void Controller::handleHostMidi(MidiMessage message) {
  if (shared_.midiLearn.tryCapture(message)) return;
  handleMidiEvent({message, kHostPort, transport_.getEventTime()});
}

void Controller::handleHostParameter(ParameterId id, double value) {
  shared_.parameters.setValue(id, value);
  if (id == ParameterId::play) {
    player_.handleRequest(toPlayRequest(shared_.parameters.getValue(id) != 0));
  }
  syncSettings();
}

void Controller::handleHistoryCleared() {
  if (!sequencer_.isRolling()) return;
  timelineEvents_.hasRestarted = true;
  needsUpdate_ = true;
}

void Controller::releaseMidiPort(std::optional<int> port) {
  midiRouter_.releasePort(port);
  syncSettings();
  handleSourcesChanged();
}

VoiceTarget Controller::updateTarget(Deadline& deadline) {
  deadline.scheduleUpdate(clock_.getSlewEndFrame());
  player_.startIfDue(timelineEvents_, deadline);
  syncSettings();
  player_.advancePlayback(timelineEvents_, deadline);
  // Playback has taken the pad by now, so it replaces a latched point with no gap.
  updateLatchPermission();
  sequencer_.updateState(sources_.getDriver(), timelineEvents_);
  unloggedPress_.reset();
  recorder_.logPosition(
      getRecordableDriver() ? std::optional(sequencer_.getFollowedPoint()) : std::nullopt,
      sequencer_.getCaughtLineBeat());
  recorder_.updateTake(timelineEvents_.hasJumped, deadline);
  timelineEvents_ = {};
  needsUpdate_ = false;
  isSnapshotOutdated_ = true;
  return sequencer_.getTarget(deadline);
}

void Controller::publishState() {
  recorder_.publishDuration();
  if (!isSnapshotOutdated_ && !needsUpdate_) return;
  const Snapshot snapshot = createSnapshot();
  shared_.snapshots.publishSnapshot(snapshot);
  // The lock on a MIDI clock is lost without any event. An update on a frame that is not rendered
  // yet gives a snapshot of that frame, which extrapolation would count twice.
  isSnapshotOutdated_ =
      snapshot.status.isMidiClockLocked || sequencer_.getUpdateFrame() == clock_.getFrame();
}

Snapshot Controller::createSnapshot() const {
  Snapshot snapshot;
  Status& status = snapshot.status;
  sequencer_.fillStatus(status, snapshot.slopes);
  player_.fillStatus(status);
  recorder_.fillStatus(status);
  const double beat = clock_.getLastRenderedBeat();
  const std::optional<PadPoint>& driver = sources_.getDriver();
  status.isLatched = driver && driver->isLatched;
  status.bpm = clock_.getBpm();
  status.beatInBar = beat - clock_.getGrid().findBarStart(beat);
  status.beatsPerBar = clock_.getGrid().beatsPerBar;
  status.isMidiClockLocked = transport_.isMidiClockLocked();
  status.renderedFrameCount = static_cast<double>(clock_.getFrame());
  snapshot.slopes.beats = clock_.getBeatsPerFrame();

  player_.fillState(snapshot.performance);
  const std::optional<PadPoint>& latched = sources_.getLatchedPoint();
  snapshot.performance.latchedPoint =
      latched ? std::optional(LatchedPoint{latched->x, latched->y}) : std::nullopt;
  snapshot.elapsedBeats = clock_.toElapsedBeats(beat);
  snapshot.hasEverEngaged = sequencer_.hasEverEngaged();
  return snapshot;
}

void Controller::syncSettings() {
  const std::uint32_t revision = shared_.parameters.getRevision();
  if (revision == settingsRevision_) return;
  settingsRevision_ = revision;
  const bool wasLatchOn = settings_.isOn(ParameterId::latch);
  settings_ = Settings(shared_.parameters.getValues());
  if (settings_.isOn(ParameterId::latch) != wasLatchOn) updateLatchPermission();
  if (settings_.isOn(ParameterId::engage)) {
    sources_.setPoint({settings_.getValue(ParameterId::x), settings_.getValue(ParameterId::y),
                       PadSource::automation});
  } else {
    sources_.releaseSource(PadSource::automation);
  }
  needsUpdate_ = true;
}

void Controller::applyRestoredState(const PerformanceState& state) {
  const std::optional<LatchedPoint>& point = state.latchedPoint;
  sources_.setLatchedPoint(point ? std::optional(PadPoint{point->x, point->y}) : std::nullopt);
  timelineEvents_.hasJumped = true;
  timelineEvents_.hasRestarted = true;
}

void Controller::handleTouch(const Touch& touch) {
  if (touch.isDown) {
    sources_.moveFinger(touch.x, touch.y);
  } else {
    sources_.releaseSource(PadSource::finger);
  }
  handleSourcesChanged();
}

void Controller::handleMidiEvent(const MidiEvent& event) {
  if (event.message.isNoteOn() && transport_.isEventStale(event)) return;
  if (event.message.isClockMessage() && !hasHost_) {
    handleClockChange(transport_.handleClockMessage(event));
  }
  if (event.message.isSystemMessage()) return;
  midiRouter_.routeEvent(event);
  syncSettings();
  handleSourcesChanged();
}

void Controller::handleClockChange(const ClockChange& change) {
  if (change.kind != ClockChange::Kind::none) needsUpdate_ = true;
  if (!change.isJump()) return;
  timelineEvents_.hasJumped = true;
  if (change.kind == ClockChange::Kind::start) timelineEvents_.hasRestarted = true;
  player_.handleJump(change.jumpBeats, timelineEvents_.hasRestarted);
}

void Controller::handleSourcesChanged() {
  needsUpdate_ = true;
  updateLatchPermission();
  // The update logs only the last state of a frame, which would hide a tap or a gap within it.
  if (const std::optional<PadPoint> driver = getRecordableDriver()) {
    if (!recorder_.isTouching()) unloggedPress_ = driver;
    return;
  }
  if (recorder_.isTouching() && settings_.isOn(ParameterId::releaseOnGrid)) {
    // An overlapping tap was logged as a move. It needs a press of its own to play its cycle.
    recorder_.logPosition(std::nullopt);
    unloggedPress_ = presses_.getOverlappingTap();
  }
  if (unloggedPress_) recorder_.logPosition(std::exchange(unloggedPress_, std::nullopt));
  recorder_.logPosition(std::nullopt);
}

void Controller::updateLatchPermission() {
  sources_.setLatchAllowed(settings_.isOn(ParameterId::latch) && !player_.isPlaying());
}

std::optional<PadPoint> Controller::getRecordableDriver() const {
  const std::optional<PadPoint>& driver = sources_.getDriver();
  return driver && driver->isRecordable() ? driver : std::nullopt;
}

}  // namespace gatefold
