// Engine's methods for shells: lifecycle, rendering, host parameters and MIDI devices.

#include "host/EngineComponents.h"

namespace gatefold {

Engine::Engine() : components_(std::make_unique<Components>()) {
  prepare(48000, kMaxChannelCount);
}

Engine::~Engine() = default;

bool Engine::prepare(double sampleRate, int channelCount) {
  const bool isSupported = sampleRate >= 8000 && sampleRate <= 192000 && channelCount >= 1 &&
                           channelCount <= kMaxChannelCount;
  if (isSupported) components_->processor.prepare(sampleRate, channelCount);
  return isSupported;
}

void Engine::reset() {
  components_->shared.resetRequest.putValue(true);
}

void Engine::setBypassed(bool isBypassed) {
  components_->shared.isBypassed = isBypassed;
}

bool Engine::isBypassed() const {
  return components_->shared.isBypassed;
}

void Engine::beginBlock(const AudioBlock& block, const HostPosition* host) {
  components_->processor.beginBlock(block, host);
}

void Engine::applyMidiBytes(std::int64_t frameOffset, std::span<const std::uint8_t> bytes) {
  components_->processor.applyMidiBytes(frameOffset, bytes);
}

void Engine::applyMidiWords(std::int64_t frameOffset, std::span<const std::uint32_t> umpWords) {
  components_->processor.applyMidiWords(frameOffset, umpWords);
}

void Engine::applyParameter(std::int64_t frameOffset, std::uint64_t address, double value) {
  if (const auto id = findParameterByAddress(address)) {
    components_->processor.applyParameter(frameOffset, *id, value);
  }
}

void Engine::endBlock() {
  components_->processor.endBlock();
}

void Engine::setHostParameter(std::uint64_t address, double value) {
  const auto id = findParameterByAddress(address);
  if (id && !components_->reporter.isEcho(*id)) components_->setParameter(*id, value);
}

double Engine::getHostParameter(std::uint64_t address) const {
  const auto id = findParameterByAddress(address);
  if (!id) return 0;
  // The host has been told the finger's position, so it must read the same.
  const Touch touch = components_->shared.touches.getLatestTouch();
  if (touch.isDown && id == ParameterId::x) return touch.x;
  if (touch.isDown && id == ParameterId::y) return touch.y;
  if (touch.isDown && id == ParameterId::engage) return 1;
  return components_->shared.parameters.getValue(*id);
}

void Engine::setParameterListener(ParameterListener listener) {
  components_->reporter.setListener(std::move(listener));
}

void Engine::handleWindowClosed() {
  sendTouch(0, 0, false);
  setLearnMode(LearnMode::off);
}

int Engine::connectMidiDevice(std::string_view deviceId) {
  return components_->midiDevices.connectDevice(deviceId);
}

void Engine::disconnectMidiDevice(int port) {
  components_->midiDevices.disconnectDevice(port);
}

void Engine::receiveMidiBytes(int port, std::span<const std::uint8_t> bytes, double timeSeconds) {
  components_->midiDevices.receiveBytes(port, bytes, timeSeconds);
}

void Engine::receiveMidiWords(int port, std::span<const std::uint32_t> umpWords,
                              double timeSeconds) {
  components_->midiDevices.receiveWords(port, umpWords, timeSeconds);
}

void Engine::setBlockTime(double timeSeconds) {
  components_->processor.setBlockTime(timeSeconds);
}

void Engine::setNoteListener(NoteListener listener) {
  components_->midiDevices.setNoteListener(std::move(listener));
}

void Engine::setInputMuted(bool isMuted) {
  components_->shared.isInputMuted = isMuted;
}

}  // namespace gatefold
