#include "midi/UmpParser.h"

#include <array>

#include "midi/MidiDataLength.h"

namespace gatefold {
namespace {

constexpr std::uint32_t kSystemType = 1;
constexpr std::uint32_t kChannelVoiceType = 2;

// Indexed by message type.
constexpr std::array<int, 16> kPacketWordCounts = {1, 1, 1, 2, 2, 4, 1, 1, 2, 2, 2, 3, 3, 4, 4, 4};

}  // namespace

std::optional<MidiMessage> UmpParser::parseWord(std::uint32_t word) {
  if (remainingWordCount_ > 0) {
    --remainingWordCount_;
    return std::nullopt;
  }
  const std::uint32_t type = word >> 28;
  remainingWordCount_ = kPacketWordCounts[type] - 1;

  MidiMessage message;
  message.status = static_cast<std::uint8_t>(word >> 16);
  const std::optional<int> dataLength = getMidiDataLength(message.status);
  const std::uint32_t expectedType = message.isSystemMessage() ? kSystemType : kChannelVoiceType;
  if (!dataLength || type != expectedType) return std::nullopt;

  if (*dataLength >= 1) message.data1 = (word >> 8) & 0x7F;
  if (*dataLength == 2) message.data2 = word & 0x7F;
  return message;
}

}  // namespace gatefold
