#include "recording/Player.h"

#include <utility>

#include "recording/BarWait.h"

namespace gatefold {

Player::Intake Player::takeRequests() {
  const PlayRequest request = channel_.request.takeValue();
  const RecordingHandle selectedHandle = channel_.selectedHandle;
  const RecordingTable* const table = channel_.pendingTable.takeValue();
  const bool hasSelectionChanged = selectedHandle != selectedHandle_;
  if (request == PlayRequest::none && !hasSelectionChanged && table == nullptr) return {};

  Intake intake{true};
  const bool wasPlayOn = isPlayOn();
  selectedHandle_ = selectedHandle;
  if (table != nullptr) adoptTable(*table);
  if (table != nullptr && table->restoredState.restoreCount != restoreCount_) {
    intake.restoredState = &table->restoredState;
    restorePlayback(table->restoredState);
  } else if (wasPlayOn) {
    handleRequest(hasSelectionChanged ? PlayRequest::restart : PlayRequest::play);
  }
  if (request != PlayRequest::none) handleRequest(request);
  return intake;
}

void Player::handleRequest(PlayRequest request) {
  if (request == PlayRequest::stop || findGesture(selectedHandle_) == nullptr) {
    isWaiting_ = false;
    stopGesture();
  } else if (request == PlayRequest::restart || !isPlayOn()) {
    isWaiting_ = true;
    isRequestNew_ = true;
  }
  parameters_.setValue(ParameterId::play, isPlayOn() ? 1 : 0);
}

bool Player::recallAssignment(MidiAssignment assignment) {
  const RecordingHandle handle = table_ == nullptr
                                     ? kNoRecording
                                     : table_->handlesByAssignment[getAssignmentIndex(assignment)];
  if (handle == kNoRecording) return false;
  selectedHandle_ = handle;
  channel_.selectHandle(handle);
  handleRequest(PlayRequest::restart);
  return true;
}

void Player::handleJump(double jumpBeats, bool isRestart) {
  if (!isPlaying()) return;
  const double beatsPerBar = clock_.getGrid().beatsPerBar;
  const double wholeBarBeats = std::round(jumpBeats / beatsPerBar) * beatsPerBar;
  cursor_.seekGesture(*cursor_.getGesture(),
                      isRestart ? startBeat_ : cursor_.getPassStartBeat() + wholeBarBeats);
}

void Player::startIfDue(TimelineEvents& events, Deadline& deadline) {
  if (!isWaiting_) return;
  const bool mayBeLate =
      std::exchange(isRequestNew_, false) && settings_.isOn(ParameterId::catchLate);
  const LineRule requestRule = mayBeLate ? LineRule::catchLate : LineRule::exact;
  const std::optional<double> startBeat =
      findStartBeat(clock_, settings_, events.hasJumped ? LineRule::latest : requestRule, deadline);
  if (!startBeat) return;

  const Gesture& gesture = *findGesture(selectedHandle_);
  startGesture(gesture, *startBeat);
  parameters_.setValue(ParameterId::beatMode, static_cast<double>(gesture.beatMode));
  events.hasPassBegun = true;
  if (!events.hasJumped && clock_.findFrame(*startBeat) < clock_.getFrame()) {
    events.latePassBeat = startBeat;
  }
}

void Player::advancePlayback(TimelineEvents& events, Deadline& deadline) {
  if (isPlaying() && cursor_.advanceCursor(settings_.getBeatMode(), deadline)) {
    events.hasPassBegun = true;
  }
}

void Player::fillState(PerformanceState& state) const {
  const bool isSelectionPlaying = isPlaying() && !isWaiting_;
  state.restoreCount = restoreCount_;
  state.isPlayOn = isPlayOn();
  state.playbackStartBeat = isSelectionPlaying ? std::optional(startBeat_) : std::nullopt;
}

void Player::fillStatus(Status& status) const {
  status.isPlayWaiting = isWaiting_;
  status.isPlaying = isPlaying();
  status.playbackBeat = isPlaying() ? clock_.getLastRenderedBeat() - cursor_.getPassStartBeat() : 0;
}

void Player::adoptTable(const RecordingTable& table) {
  table_ = &table;
  const Gesture* const gesture = table.findGesture(channel_.playingHandle);
  if (gesture == nullptr) {
    stopGesture();
  } else if (gesture != cursor_.getGesture()) {
    cursor_.seekGesture(*gesture, cursor_.getPassStartBeat());
  }
  channel_.activeTableSequenceNumber = table.sequenceNumber;
}

void Player::restorePlayback(const PerformanceState& state) {
  restoreCount_ = state.restoreCount;
  // A restore publishes its selection before its table, so the handle read earlier may be stale.
  selectedHandle_ = channel_.selectedHandle;
  handleRequest(state.isPlayOn ? PlayRequest::restart : PlayRequest::stop);
  if (isWaiting_ && state.playbackStartBeat) {
    startGesture(*findGesture(selectedHandle_), *state.playbackStartBeat);
  }
}

const Gesture* Player::findGesture(RecordingHandle handle) const {
  return table_ == nullptr ? nullptr : table_->findGesture(handle);
}

void Player::startGesture(const Gesture& gesture, double startBeat) {
  isWaiting_ = false;
  // Only the start within a pass matters, and a restored start may be any finite number.
  startBeat_ = std::fmod(startBeat, gesture.lengthBeats);
  cursor_.seekGesture(gesture, startBeat_);
  setPlayingHandle(selectedHandle_);
}

void Player::stopGesture() {
  if (!isPlaying()) return;
  cursor_.stopGesture();
  setPlayingHandle(kNoRecording);
}

void Player::setPlayingHandle(RecordingHandle handle) {
  if (channel_.playingHandle.exchange(handle) != handle) ++channel_.recordingsRevision;
}

}  // namespace gatefold
