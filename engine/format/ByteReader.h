#pragma once

#include <cstddef>
#include <cstdint>
#include <span>
#include <string>

namespace gatefold {

// Reads the primitive types of docs/formats.md from untrusted bytes. After the first failure every
// read returns zero or an empty string, so a decoder checks `isComplete` once, at its end.
class ByteReader {
 public:
  explicit ByteReader(std::span<const std::uint8_t> bytes) : remainingBytes_(bytes) {}

  std::uint8_t readUint8();
  std::uint32_t readUint32();
  // Fails on NaN and infinities.
  double readDouble();
  double readDoubleInRange(double minimum, double maximum);
  // Fails on a byte other than 0 and 1.
  bool readBool();
  // Fails above `maxCount`, or if the remaining bytes cannot hold that many elements of
  // `minElementSize` bytes, so the result is safe to allocate.
  std::size_t readCount(std::size_t minElementSize, std::size_t maxCount = SIZE_MAX);
  // Fails on malformed UTF-8.
  std::string readString();

  void failUnless(bool condition) { hasFailed_ = hasFailed_ || !condition; }
  // True if nothing has failed and no byte remains.
  bool isComplete() const { return !hasFailed_ && remainingBytes_.empty(); }

 private:
  template <typename Value>
  Value readValue();

  std::span<const std::uint8_t> remainingBytes_;
  bool hasFailed_ = false;
};

}  // namespace gatefold
