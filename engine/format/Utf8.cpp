#include "format/Utf8.h"

#include <algorithm>
#include <array>
#include <bit>
#include <cstdint>

namespace gatefold {
namespace {

// Indexed by sequence length.
constexpr std::array<std::uint32_t, 5> kMinCodePoints = {0, 0, 0x80, 0x800, 0x10000};
constexpr std::uint32_t kMaxCodePoint = 0x10FFFF;

bool isContinuationByte(char byte) {
  return (byte & 0xC0) == 0x80;
}

}  // namespace

bool isValidUtf8(std::string_view text) {
  std::size_t index = 0;
  while (index < text.size()) {
    const auto leadByte = static_cast<std::uint8_t>(text[index++]);
    if (leadByte < 0x80) continue;
    const int sequenceLength = std::countl_one(leadByte);
    if (sequenceLength < 2 || sequenceLength > 4) return false;

    std::uint32_t codePoint = leadByte & (0x7F >> sequenceLength);
    for (int byteCount = 1; byteCount < sequenceLength; ++byteCount) {
      if (index == text.size() || !isContinuationByte(text[index])) return false;
      codePoint = (codePoint << 6) | (text[index++] & 0x3F);
    }
    const bool isSurrogate = codePoint >= 0xD800 && codePoint <= 0xDFFF;
    if (isSurrogate || codePoint < kMinCodePoints[sequenceLength] || codePoint > kMaxCodePoint) {
      return false;
    }
  }
  return true;
}

std::size_t countCodePoints(std::string_view text) {
  return text.size() - std::count_if(text.begin(), text.end(), isContinuationByte);
}

}  // namespace gatefold
