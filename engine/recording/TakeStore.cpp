#include "recording/TakeStore.h"

#include <algorithm>

#include "recording/BeatTolerance.h"
#include "recording/GestureBuilder.h"

namespace gatefold {

void TakeStore::setRecording(bool isOn) {
  collectReleasedBuffers();
  if (isOn && !activeBuffer_) {
    activeBuffer_ = std::make_unique<TakeBuffer>();
    channel_.startRequest.putValue(activeBuffer_.get());
  } else if (!isOn && activeBuffer_) {
    if (channel_.startRequest.takeValue() != nullptr) activeBuffer_->isReleased = true;
    channel_.stopRequest.putValue(true);
    collectTake();
  }
}

void TakeStore::addTake(Gesture gesture) {
  takes_.push_back({++lastTakeId_, std::move(gesture)});
  ++channel_.takesRevision;
}

void TakeStore::restoreTakes(std::vector<Take> takes) {
  collectReleasedBuffers();
  const auto heldCount = std::ssize(takes_);
  for (Take& take : takes) {
    const bool isHeld = std::any_of(takes_.begin(), takes_.begin() + heldCount,
                                    [&](const Take& held) { return held.gesture == take.gesture; });
    if (!isHeld) addTake(std::move(take.gesture));
  }
}

void TakeStore::removeTake(std::uint32_t takeId) {
  std::erase_if(takes_, [&](const Take& take) { return take.id == takeId; });
  ++channel_.takesRevision;
}

const std::vector<Take>& TakeStore::readTakes() {
  collectReleasedBuffers();
  return takes_;
}

void TakeStore::collectTake() {
  const TakeBuffer& buffer = *retiredBuffers_.emplace_back(std::move(activeBuffer_));
  if (!buffer.hasStarted) return;
  const double durationBeats = buffer.durationBeats;
  if (durationBeats < 1 - kElapsedBeatsTolerance) {
    ++channel_.shortTakeCount;
    return;
  }
  addTake(
      buildGesture(buffer.log.readSamples(), buffer.startBeats, durationBeats, buffer.beatMode));
}

void TakeStore::collectReleasedBuffers() {
  if (activeBuffer_ && activeBuffer_->isReleased) collectTake();
  std::erase_if(retiredBuffers_, [](const auto& buffer) { return buffer->isReleased.load(); });
}

}  // namespace gatefold
