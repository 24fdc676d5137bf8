#pragma once

#include <cstdint>

namespace gatefold {

// A complete MIDI 1.0 message other than SysEx. Unused data bytes are 0.
struct MidiMessage {
  static constexpr std::uint8_t kSongPosition = 0xF2;
  static constexpr std::uint8_t kClock = 0xF8;
  static constexpr std::uint8_t kStart = 0xFA;
  static constexpr std::uint8_t kContinue = 0xFB;
  static constexpr std::uint8_t kStop = 0xFC;

  static constexpr int kAllSoundOffController = 120;
  static constexpr int kAllNotesOffController = 123;

  std::uint8_t status = 0;
  std::uint8_t data1 = 0;
  std::uint8_t data2 = 0;

  // 1 to 16.
  constexpr int getChannel() const { return (status & 0x0F) + 1; }
  constexpr bool isNoteOn() const { return (status & 0xF0) == 0x90 && data2 > 0; }
  constexpr bool isNoteOff() const {
    return (status & 0xF0) == 0x80 || ((status & 0xF0) == 0x90 && data2 == 0);
  }
  constexpr bool isControlChange() const { return (status & 0xF0) == 0xB0; }
  constexpr bool isSystemMessage() const { return status >= 0xF0; }
  constexpr bool isClockMessage() const {
    return status == kClock || status == kStart || status == kContinue || status == kStop ||
           status == kSongPosition;
  }

  bool operator==(const MidiMessage&) const = default;
};

}  // namespace gatefold
