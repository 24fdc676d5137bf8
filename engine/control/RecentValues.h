#pragma once

#include <algorithm>
#include <array>

#include "dsp/Segment.h"

namespace gatefold {

// The last few values of a variable, so that a late press can be applied as of its line.
template <typename Value>
class RecentValues {
 public:
  // `value` applies from `frame` until the next one.
  void addValue(Frame frame, const Value& value) {
    std::copy_backward(entries_.begin(), entries_.end() - 1, entries_.end());
    entries_.front() = {frame, value};
  }

  Value& getLatestValue() { return entries_.front().value; }

  // Returns the latest value if `frame` is older than all that are kept.
  const Value& findValue(Frame frame) const {
    for (const Entry& entry : entries_) {
      if (entry.frame <= frame) return entry.value;
    }
    return entries_.front().value;
  }

 private:
  struct Entry {
    Frame frame = kNoFrame;
    Value value;
  };

  std::array<Entry, 8> entries_{};  // Newest first.
};

}  // namespace gatefold
