#pragma once

#include <atomic>

namespace gatefold {

// Holds at most one request for another thread; a later request replaces an earlier one.
// `Value{}` means empty.
template <typename Value>
class AtomicSlot {
 public:
  // Returns the value that it replaces.
  Value putValue(Value value) { return value_.exchange(value); }
  Value peekValue() const { return value_.load(); }
  // An empty slot costs only a load, since the audio thread calls this for every block.
  Value takeValue() { return peekValue() == Value{} ? Value{} : putValue(Value{}); }

 private:
  static_assert(std::atomic<Value>::is_always_lock_free);
  std::atomic<Value> value_{};
};

}  // namespace gatefold
