#include "midi/MidiByteParser.h"

#include "midi/MidiDataLength.h"

namespace gatefold {
namespace {

constexpr std::uint8_t kSysExStart = 0xF0;
constexpr std::uint8_t kSysExEnd = 0xF7;

}  // namespace

std::optional<MidiMessage> MidiByteParser::parseByte(std::uint8_t byte) {
  return byte >= 0x80 ? parseStatusByte(byte) : parseDataByte(byte);
}

std::optional<MidiMessage> MidiByteParser::parseStatusByte(std::uint8_t status) {
  const std::optional<int> dataLength = getMidiDataLength(status);
  // Real-time bytes may appear inside any message and do not affect it.
  const bool isRealTime = status >= MidiMessage::kClock;
  if (!isRealTime) {
    isInSysEx_ = status == kSysExStart;
    // MIDI 1.0 has senders repeat the status after SysEx. Keeping it loses no note-off from a
    // sender that does not.
    if (status != kSysExStart && status != kSysExEnd) {
      runningStatus_ = dataLength.value_or(0) > 0 ? status : 0;
    }
    firstDataByte_.reset();
  }
  if (dataLength == 0) return MidiMessage{status, 0, 0};
  return std::nullopt;
}

std::optional<MidiMessage> MidiByteParser::parseDataByte(std::uint8_t data) {
  if (isInSysEx_ || runningStatus_ == 0) return std::nullopt;
  if (getMidiDataLength(runningStatus_) == 2 && !firstDataByte_) {
    firstDataByte_ = data;
    return std::nullopt;
  }
  const MidiMessage message = firstDataByte_ ? MidiMessage{runningStatus_, *firstDataByte_, data}
                                             : MidiMessage{runningStatus_, data, 0};
  firstDataByte_.reset();
  // Running status applies to channel messages only.
  if (message.isSystemMessage()) runningStatus_ = 0;
  return message;
}

}  // namespace gatefold
