#pragma once

#include <atomic>

#include "control/Status.h"
#include "midi/LearnMode.h"
#include "midi/MidiMessage.h"

namespace gatefold {

// Captures the next note-on or control change for the app. Lock-free, for any thread.
class MidiLearn {
 public:
  void setMode(LearnMode mode) { mode_ = mode; }

  // Returns true if `message` is captured, in which case it must trigger nothing.
  bool tryCapture(MidiMessage message) {
    LearnMode requiredMode = LearnMode::note;
    if (message.isControlChange() && message.data1 < MidiMessage::kAllSoundOffController) {
      requiredMode = LearnMode::controller;
    } else if (!message.isNoteOn()) {
      return false;
    }
    if (!mode_.compare_exchange_strong(requiredMode, LearnMode::off)) return false;
    channel_ = message.getChannel();
    number_ = message.data1;
    ++revision_;
    return true;
  }

  void fillStatus(Status& status) const {
    status.learnRevision = revision_;
    status.learnedChannel = channel_;
    status.learnedNumber = number_;
  }

 private:
  std::atomic<LearnMode> mode_ = LearnMode::off;
  std::atomic<std::uint32_t> revision_ = 0;
  std::atomic<int> channel_ = 0;
  std::atomic<int> number_ = 0;
};

}  // namespace gatefold
