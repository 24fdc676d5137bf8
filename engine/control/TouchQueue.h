#pragma once

#include "control/AtomicSlot.h"
#include "control/SpscQueue.h"

namespace gatefold {

struct Touch {
  double x = 0;
  double y = 0;
  bool isDown = false;
};

// Carries touches to the audio thread. A full queue drops moves, but neither a lift nor the
// finger's final position.
class TouchQueue {
 public:
  // One producer at a time.
  void pushTouch(const Touch& touch) {
    latestX_ = touch.x;
    latestY_ = touch.y;
    isDown_ = touch.isDown;
    if (queue_.tryPush(touch)) return;
    if (!touch.isDown) hasDroppedLift_.putValue(true);
    hasOverflowed_.putValue(true);
  }

  // Any thread.
  Touch getLatestTouch() const { return {latestX_, latestY_, isDown_}; }

  // Audio thread.
  template <typename Handler>
  void drainTouches(Handler handleTouch) {
    const bool hasOverflowed = hasOverflowed_.takeValue();
    queue_.drainItems(handleTouch);
    if (!hasOverflowed) return;
    if (hasDroppedLift_.takeValue()) handleTouch(Touch{});
    handleTouch(getLatestTouch());
  }

 private:
  SpscQueue<Touch, 256> queue_;
  std::atomic<double> latestX_ = 0;
  std::atomic<double> latestY_ = 0;
  std::atomic<bool> isDown_ = false;
  AtomicSlot<bool> hasOverflowed_;
  AtomicSlot<bool> hasDroppedLift_;
};

}  // namespace gatefold
