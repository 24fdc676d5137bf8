#pragma once

#include <functional>
#include <span>
#include <string_view>
#include <vector>

#include "control/Mutex.h"
#include "format/HostState.h"
#include "midi/MidiByteParser.h"
#include "midi/MidiLearn.h"
#include "midi/MidiQueue.h"
#include "midi/UmpParser.h"

namespace gatefold {

// Parses each MIDI device's stream and queues the messages of those that are enabled.
// For any thread but the audio thread.
class MidiDevices {
 public:
  using NoteListener = std::function<void(const std::string& deviceId, MidiMessage)>;

  MidiDevices(MidiQueue& queue, MidiLearn& learn) : queue_(queue), learn_(learn) {}

  int connectDevice(std::string_view deviceId);
  // These three ignore a `port` that is not connected.
  void disconnectDevice(int port);
  void receiveBytes(int port, std::span<const std::uint8_t> bytes, double timeSeconds);
  void receiveWords(int port, std::span<const std::uint32_t> umpWords, double timeSeconds);
  // `listener` must not call this object.
  void setNoteListener(NoteListener listener);

  void setEnabled(std::string_view deviceId, bool isEnabled);
  std::vector<MidiInputSetting> getSettings();
  // Changes after the result of `getSettings` does.
  std::uint32_t getRevision() const { return revision_; }

 private:
  struct Device {
    MidiInputSetting setting;
    bool isConnected = false;
    MidiByteParser byteParser{};
    UmpParser umpParser{};
  };

  int findOrAddPort(std::string_view deviceId);
  bool isConnected(int port) const;
  void forwardEvent(const MidiEvent& event);

  MidiQueue& queue_;
  MidiLearn& learn_;
  Mutex mutex_;
  std::vector<Device> devices_;  // Indexed by port.
  NoteListener noteListener_;
  std::atomic<std::uint32_t> revision_ = 0;
};

}  // namespace gatefold
