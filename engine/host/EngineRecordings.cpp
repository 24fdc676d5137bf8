// Engine's methods for takes and recordings.

#include "format/RecordingCodec.h"
#include "host/EngineComponents.h"
#include "recording/GestureBuilder.h"
#include "recording/PhraseFinder.h"

namespace gatefold {

void Engine::setRecording(bool isOn) {
  const std::lock_guard lock(components_->mutex);
  components_->takes.setRecording(isOn);
}

bool Engine::keepLastPhrase() {
  const std::vector<GestureSample> samples = components_->shared.gestureHistory.readSamples();
  const Snapshot snapshot = components_->readSnapshot();
  const double barLineBeats = snapshot.elapsedBeats - snapshot.status.beatInBar;
  const std::optional<BeatRange> phrase =
      findLastPhrase(samples, snapshot.elapsedBeats, barLineBeats);
  if (!phrase) return false;
  const BeatMode beatMode = Settings(readParameters()).getBeatMode();
  const std::lock_guard lock(components_->mutex);
  components_->takes.addTake(
      buildGesture(samples, phrase->startBeats, phrase->durationBeats, beatMode));
  return true;
}

std::vector<std::uint8_t> Engine::readTakes() {
  const std::lock_guard lock(components_->mutex);
  return encodeTakeList(components_->takes.readTakes());
}

void Engine::removeTake(std::uint32_t takeId) {
  const std::lock_guard lock(components_->mutex);
  components_->takes.removeTake(takeId);
}

void Engine::selectRecording(std::string_view id) {
  const std::lock_guard lock(components_->mutex);
  components_->catalog.selectRecording(id);
}

void Engine::recallRecording(std::string_view id) {
  selectRecording(id);
  const ParameterValues previous = readParameters();
  components_->shared.parameters.setValue(ParameterId::play, 1);
  components_->shared.player.request.putValue(PlayRequest::restart);
  components_->reporter.reportChanges(previous, readParameters());
}

std::string Engine::readSelectedRecordingId() {
  const std::lock_guard lock(components_->mutex);
  return components_->catalog.findId(components_->shared.player.selectedHandle);
}

std::string Engine::readPlayingRecordingId() {
  const std::lock_guard lock(components_->mutex);
  return components_->catalog.findId(components_->shared.player.playingHandle);
}

bool Engine::setBank(std::span<const std::uint8_t> bank) {
  std::optional<Bank> decoded = decodeBank(bank);
  if (!decoded) return false;
  const std::lock_guard lock(components_->mutex);
  components_->catalog.setBank(std::move(*decoded));
  return true;
}

bool Engine::loadRecording(std::span<const std::uint8_t> recording) {
  std::optional<Recording> decoded = decodeRecording(recording);
  if (!decoded) return false;
  const std::lock_guard lock(components_->mutex);
  components_->catalog.loadRecording(std::move(*decoded));
  return true;
}

std::vector<std::uint8_t> Engine::readInstanceRecordings() {
  const std::lock_guard lock(components_->mutex);
  return encodeRecordingList(components_->catalog.getRestoredCopies());
}

void Engine::releaseInstanceRecording(std::string_view id) {
  const std::lock_guard lock(components_->mutex);
  components_->catalog.releaseRestoredCopy(id);
}

void Engine::removeRecording(std::string_view id) {
  const std::lock_guard lock(components_->mutex);
  components_->catalog.removeRecording(id);
}

}  // namespace gatefold
