#include "format/ByteReader.h"

#include <cstring>
#include <limits>

#include "format/Utf8.h"

namespace gatefold {

template <typename Value>
Value ByteReader::readValue() {
  Value value{};
  failUnless(remainingBytes_.size() >= sizeof value);
  if (hasFailed_) return value;
  std::memcpy(&value, remainingBytes_.data(), sizeof value);
  remainingBytes_ = remainingBytes_.subspan(sizeof value);
  return value;
}

std::uint8_t ByteReader::readUint8() {
  return readValue<std::uint8_t>();
}

std::uint32_t ByteReader::readUint32() {
  return readValue<std::uint32_t>();
}

double ByteReader::readDouble() {
  return readDoubleInRange(std::numeric_limits<double>::lowest(),
                           std::numeric_limits<double>::max());
}

double ByteReader::readDoubleInRange(double minimum, double maximum) {
  const auto value = readValue<double>();
  failUnless(value >= minimum && value <= maximum);
  return hasFailed_ ? 0 : value;
}

bool ByteReader::readBool() {
  const std::uint8_t value = readUint8();
  failUnless(value <= 1);
  return value == 1;
}

std::size_t ByteReader::readCount(std::size_t minElementSize, std::size_t maxCount) {
  const std::size_t count = readUint32();
  failUnless(count <= maxCount && count <= remainingBytes_.size() / minElementSize);
  return hasFailed_ ? 0 : count;
}

std::string ByteReader::readString() {
  const std::size_t byteCount = readCount(1);
  const std::span<const std::uint8_t> bytes = remainingBytes_.first(byteCount);
  remainingBytes_ = remainingBytes_.subspan(byteCount);
  std::string text(bytes.begin(), bytes.end());
  failUnless(isValidUtf8(text));
  return hasFailed_ ? std::string() : text;
}

}  // namespace gatefold
