#pragma once

#include <cstdint>
#include <optional>

#include "midi/MidiMessage.h"

namespace gatefold {

// Parses one port's Universal MIDI Packet stream. Returns system and MIDI 1.0 channel voice
// messages of any group, and skips packets of other types. Never allocates.
class UmpParser {
 public:
  std::optional<MidiMessage> parseWord(std::uint32_t word);

 private:
  int remainingWordCount_ = 0;
};

}  // namespace gatefold
