#pragma once

#include <cstdint>
#include <optional>

#include "midi/MidiMessage.h"

namespace gatefold {

// Parses one port's MIDI 1.0 byte stream. Skips SysEx and data bytes that have no status. Never
// allocates.
class MidiByteParser {
 public:
  // Returns the message that `byte` completes, if any.
  std::optional<MidiMessage> parseByte(std::uint8_t byte);

 private:
  std::optional<MidiMessage> parseStatusByte(std::uint8_t status);
  std::optional<MidiMessage> parseDataByte(std::uint8_t data);

  // 0 while data bytes are skipped.
  std::uint8_t runningStatus_ = 0;
  std::optional<std::uint8_t> firstDataByte_;
  bool isInSysEx_ = false;
};

}  // namespace gatefold
