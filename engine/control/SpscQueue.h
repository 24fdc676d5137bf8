#pragma once

#include <array>
#include <atomic>
#include <cstdint>

namespace gatefold {

// A wait-free queue for one producer thread and one consumer thread.
template <typename Item, std::uint32_t Capacity>
class SpscQueue {
  static_assert((Capacity & (Capacity - 1)) == 0, "Capacity must be a power of two");

 public:
  // Producer. Returns false if the queue is full.
  bool tryPush(const Item& item) {
    const std::uint32_t pushCount = pushCount_.load();
    if (pushCount - popCount_.load() == Capacity) return false;
    items_[pushCount % Capacity] = item;
    pushCount_.store(pushCount + 1);
    return true;
  }

  // Consumer. Handles only the items that are queued when it is called.
  template <typename Handler>
  void drainItems(Handler handleItem) {
    const std::uint32_t pushCount = pushCount_.load();
    for (std::uint32_t popCount = popCount_.load(); popCount != pushCount; ++popCount) {
      handleItem(items_[popCount % Capacity]);
      popCount_.store(popCount + 1);
    }
  }

 private:
  std::array<Item, Capacity> items_{};
  std::atomic<std::uint32_t> pushCount_ = 0;
  std::atomic<std::uint32_t> popCount_ = 0;
};

}  // namespace gatefold
