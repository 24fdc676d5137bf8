#pragma once

#include <bit>
#include <cstddef>
#include <cstdint>
#include <cstring>
#include <span>
#include <string_view>
#include <utility>
#include <vector>

namespace gatefold {

static_assert(std::endian::native == std::endian::little, "The stored formats are little-endian.");

// Appends the primitive types of docs/formats.md to a buffer.
class ByteWriter {
 public:
  void writeUint8(std::uint8_t value) { writeValue(value); }
  void writeUint32(std::uint32_t value) { writeValue(value); }
  void writeDouble(double value) { writeValue(value); }
  void writeBool(bool value) { writeUint8(value ? 1 : 0); }
  void writeCount(std::size_t count) { writeUint32(static_cast<std::uint32_t>(count)); }

  void writeString(std::string_view text) {
    writeCount(text.size());
    bytes_.insert(bytes_.end(), text.begin(), text.end());
  }

  std::span<const std::uint8_t> getBytes() const { return bytes_; }
  std::vector<std::uint8_t> releaseBytes() { return std::move(bytes_); }

 private:
  template <typename Value>
  void writeValue(Value value) {
    const std::size_t offset = bytes_.size();
    bytes_.resize(offset + sizeof value);
    std::memcpy(bytes_.data() + offset, &value, sizeof value);
  }

  std::vector<std::uint8_t> bytes_;
};

}  // namespace gatefold
