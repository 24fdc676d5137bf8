#include "midi/MidiDevices.h"

#include <algorithm>

namespace gatefold {

int MidiDevices::connectDevice(std::string_view deviceId) {
  const std::lock_guard lock(mutex_);
  const int port = findOrAddPort(deviceId);
  devices_[port] = {devices_[port].setting, true};
  return port;
}

void MidiDevices::disconnectDevice(int port) {
  const std::lock_guard lock(mutex_);
  if (!isConnected(port)) return;
  devices_[port].isConnected = false;
  queue_.pushPortRelease(port);
}

void MidiDevices::receiveBytes(int port, std::span<const std::uint8_t> bytes, double timeSeconds) {
  const std::lock_guard lock(mutex_);
  if (!isConnected(port)) return;
  for (const std::uint8_t byte : bytes) {
    if (const auto message = devices_[port].byteParser.parseByte(byte)) {
      forwardEvent({*message, port, timeSeconds});
    }
  }
}

void MidiDevices::receiveWords(int port, std::span<const std::uint32_t> umpWords,
                               double timeSeconds) {
  const std::lock_guard lock(mutex_);
  if (!isConnected(port)) return;
  for (const std::uint32_t word : umpWords) {
    if (const auto message = devices_[port].umpParser.parseWord(word)) {
      forwardEvent({*message, port, timeSeconds});
    }
  }
}

void MidiDevices::setNoteListener(NoteListener listener) {
  const std::lock_guard lock(mutex_);
  noteListener_ = std::move(listener);
}

void MidiDevices::setEnabled(std::string_view deviceId, bool isEnabled) {
  const std::lock_guard lock(mutex_);
  const int port = findOrAddPort(deviceId);
  if (devices_[port].setting.isEnabled == isEnabled) return;
  devices_[port].setting.isEnabled = isEnabled;
  if (!isEnabled && isConnected(port)) queue_.pushPortRelease(port);
  ++revision_;
}

std::vector<MidiInputSetting> MidiDevices::getSettings() {
  const std::lock_guard lock(mutex_);
  std::vector<MidiInputSetting> settings;
  settings.reserve(devices_.size());
  for (const Device& device : devices_) settings.push_back(device.setting);
  return settings;
}

int MidiDevices::findOrAddPort(std::string_view deviceId) {
  const auto device = std::find_if(devices_.begin(), devices_.end(), [&](const Device& candidate) {
    return candidate.setting.deviceId == deviceId;
  });
  const auto port = static_cast<int>(device - devices_.begin());
  if (device == devices_.end()) {
    devices_.push_back({{std::string(deviceId), true}});
    ++revision_;
  }
  return port;
}

bool MidiDevices::isConnected(int port) const {
  return port >= 0 && port < std::ssize(devices_) && devices_[port].isConnected;
}

void MidiDevices::forwardEvent(const MidiEvent& event) {
  const MidiInputSetting& setting = devices_[event.port].setting;
  if (!setting.isEnabled) return;
  // Learn is resolved here, so that it works while no audio runs.
  if (!learn_.tryCapture(event.message)) queue_.pushEvent(event);
  const bool isNote = event.message.isNoteOn() || event.message.isNoteOff();
  if (isNote && noteListener_) noteListener_(setting.deviceId, event.message);
}

}  // namespace gatefold
