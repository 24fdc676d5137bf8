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
// something, every port is released, so nothing sticks. All Sound Off is never dropped.
class MidiQueue {
 public:
  // One producer at a time.
  void pushEvent(const MidiEvent& event) {
    if (queue_.tryPush({event, false})) return;
    const MidiMessage message = event.message;
    if (message.isControlChange() && message.data1 == MidiMessage::kAllSoundOffController) {
      allSoundOffStatus_.putValue(message.status);
    }
    if (message.isNoteOff() || message.isControlChange()) hasDroppedRelease_.putValue(true);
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
    if (!hasDroppedRelease) return;
    releasePort(std::nullopt);
    if (const std::uint8_t status = allSoundOffStatus_.takeValue()) {
      handleEvent(MidiEvent{{status, MidiMessage::kAllSoundOffController}});
    }
  }

 private:
  struct Item {
    MidiEvent event;
    bool isPortRelease = false;
  };

  SpscQueue<Item, 1024> queue_;
  AtomicSlot<bool> hasDroppedRelease_;
  // The status byte of an All Sound Off that did not fit.
  AtomicSlot<std::uint8_t> allSoundOffStatus_;
};

}  // namespace gatefold
