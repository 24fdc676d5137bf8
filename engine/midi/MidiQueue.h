#pragma once

#include <optional>

#include "control/AtomicSlot.h"
#include "control/SpscQueue.h"
#include "midi/MidiMessage.h"

namespace gatefold {

// The port of MIDI that arrives from a plugin host. Devices have ports from 0.
inline constexpr int kHostPort = -1;

struct MidiEvent {
  MidiMessage message;
  int port = kHostPort;
  double timeSeconds = 0;
};

// Carries device MIDI to the audio thread. If a full queue drops a message that could have released
// something, every port is released, so nothing sticks.
class MidiQueue {
 public:
  // One producer at a time.
  void pushEvent(const MidiEvent& event) {
    const bool mayRelease = event.message.isNoteOff() || event.message.isControlChange();
    if (!queue_.tryPush({event, false}) && mayRelease) hasDroppedRelease_.putValue(true);
  }
  void pushPortRelease(int port) {
    if (!queue_.tryPush({MidiEvent{{}, port}, true})) hasDroppedRelease_.putValue(true);
  }

  // Audio thread. `releasePort(std::nullopt)` means every port.
  template <typename EventHandler, typename ReleaseHandler>
  void drainEvents(EventHandler handleEvent, ReleaseHandler releasePort) {
    const bool hasDroppedRelease = hasDroppedRelease_.takeValue();
    queue_.drainItems([&](const Item& item) {
      if (item.isPortRelease) {
        releasePort(item.event.port);
      } else {
        handleEvent(item.event);
      }
    });
    if (hasDroppedRelease) releasePort(std::nullopt);
  }

 private:
  struct Item {
    MidiEvent event;
    bool isPortRelease = false;
  };

  SpscQueue<Item, 1024> queue_;
  AtomicSlot<bool> hasDroppedRelease_;
};

}  // namespace gatefold
