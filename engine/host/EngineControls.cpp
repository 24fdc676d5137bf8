// Engine's methods for the app's pad, settings and tempo controls.

#include "host/EngineComponents.h"

namespace gatefold {

void Engine::sendTouch(double x, double y, bool isDown) {
  const std::lock_guard lock(components_->touchMutex);
  TouchQueue& touches = components_->shared.touches;
  const Touch previous = touches.getLatestTouch();
  const bool isValid = isDown ? std::isfinite(x) && std::isfinite(y) : previous.isDown;
  if (!isValid) return;
  const Touch touch = isDown ? Touch{std::clamp(x, 0.0, 1.0), std::clamp(y, 0.0, 1.0), true}
                             : Touch{previous.x, previous.y, false};
  touches.pushTouch(touch);
  components_->hasBeenUsed = true;
  components_->reporter.reportTouch(previous, touch);
}

Status Engine::readStatus() {
  const SharedState& shared = components_->shared;
  // Requests that the audio thread has not taken yet show at once, even while no audio runs.
  const bool isStopRequested = shared.recorder.stopRequest.peekValue();
  const bool isRecordRequested = shared.recorder.startRequest.peekValue() != nullptr;
  const bool isPlayOn = shared.parameters.getValue(ParameterId::play) != 0;
  Status status = components_->readSnapshot().status;
  if (isStopRequested) status.isRecordArmed = status.isRecording = false;
  if (isRecordRequested && !status.isRecording) status.isRecordArmed = true;
  if (!isPlayOn) status.isPlayWaiting = status.isPlaying = false;
  if (isPlayOn && !status.isPlaying) status.isPlayWaiting = true;

  status.settingsRevision = shared.parameters.getSettingsRevision() +
                            shared.player.selectionRevision +
                            components_->midiDevices.getRevision();
  status.takesRevision = shared.recorder.takesRevision;
  status.shortTakeCount = shared.recorder.shortTakeCount;
  status.recordingsRevision = shared.player.recordingsRevision;
  shared.midiLearn.fillStatus(status);
  return status;
}

void Engine::setParameter(ParameterId id, double value) {
  const ParameterValues previous = readParameters();
  components_->setParameter(id, value);
  components_->reporter.reportChanges(previous, readParameters());
}

ParameterValues Engine::readParameters() const {
  return components_->shared.parameters.getValues();
}

bool Engine::isPristine() {
  const SharedState& shared = components_->shared;
  return !components_->hasBeenUsed && shared.parameters.getRevision() == 0 &&
         shared.player.selectionRevision == 0 && !components_->readSnapshot().hasEverEngaged;
}

void Engine::setMidiInputEnabled(std::string_view deviceId, bool isEnabled) {
  components_->hasBeenUsed = true;
  components_->midiDevices.setEnabled(deviceId, isEnabled);
}

std::vector<std::uint8_t> Engine::readMidiInputs() {
  return encodeMidiInputList(components_->midiDevices.getSettings());
}

void Engine::setLearnMode(LearnMode mode) {
  components_->shared.midiLearn.setMode(mode);
}

void Engine::setDemoLoopEnabled(bool isEnabled) {
  components_->shared.isDemoLoopEnabled = isEnabled;
}

void Engine::tapTempo(double timeSeconds) {
  const std::lock_guard lock(components_->mutex);
  if (const std::optional<double> bpm = components_->tapTempo.addTap(timeSeconds)) {
    components_->setParameter(ParameterId::standaloneBpm, std::round(*bpm * 10) / 10);
  }
}

void Engine::setDownbeat() {
  components_->shared.downbeatRequest.putValue(true);
}

void Engine::nudgeClock(double offsetSeconds) {
  if (!std::isfinite(offsetSeconds)) return;
  const std::lock_guard lock(components_->mutex);
  AtomicSlot<double>& pendingSeconds = components_->shared.nudgeSeconds;
  pendingSeconds.putValue(std::clamp(pendingSeconds.takeValue() + offsetSeconds, -1.0, 1.0));
}

}  // namespace gatefold
