#pragma once

#include <cstdint>
#include <optional>

namespace gatefold {

// Returns the number of data bytes that follow `status`, or nullopt if `status` is a data byte, a
// SysEx delimiter or undefined in MIDI 1.0.
constexpr std::optional<int> getMidiDataLength(std::uint8_t status) {
  if (status < 0x80) return std::nullopt;
  if (status < 0xF0) {
    const bool isProgramChangeOrChannelPressure = status >= 0xC0 && status < 0xE0;
    return isProgramChangeOrChannelPressure ? 1 : 2;
  }
  switch (status) {
    case 0xF1:  // Time code quarter frame.
    case 0xF3:  // Song select.
      return 1;
    case 0xF2:  // Song position.
      return 2;
    case 0xF6:  // Tune request.
    case 0xF8:  // Clock.
    case 0xFA:  // Start.
    case 0xFB:  // Continue.
    case 0xFC:  // Stop.
    case 0xFE:  // Active sensing.
    case 0xFF:  // Reset.
      return 0;
    default:
      return std::nullopt;
  }
}

}  // namespace gatefold
