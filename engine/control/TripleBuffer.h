#pragma once

#include <array>
#include <atomic>

namespace gatefold {

// Passes the latest value from one writer thread to one reader thread. Neither ever waits.
template <typename Value>
class TripleBuffer {
 public:
  void writeValue(const Value& value) {
    slots_[writerIndex_] = value;
    writerIndex_ = spare_.exchange(writerIndex_ | kFreshFlag) & kIndexMask;
  }

  const Value& readValue() {
    if ((spare_.load() & kFreshFlag) != 0)
      readerIndex_ = spare_.exchange(readerIndex_) & kIndexMask;
    return slots_[readerIndex_];
  }

 private:
  static constexpr unsigned kIndexMask = 3;
  static constexpr unsigned kFreshFlag = 4;

  std::array<Value, 3> slots_{};
  unsigned writerIndex_ = 0;
  unsigned readerIndex_ = 1;
  std::atomic<unsigned> spare_ = 2;
};

}  // namespace gatefold
