#include "recording/TakeStore.h"

#include <algorithm>

#include "recording/GestureBuilder.h"

namespace gatefold {

void TakeStore::setRecording(bool isOn) {
  if (!isOn) {
    if (TakeBuffer* const unstarted = channel_.startRequest.takeValue())
      unstarted->isFinished = true;
    channel_.stopRequest.putValue(true);
  } else if (channel_.startRequest.peekValue() == nullptr) {
    buffers_.push_back(std::make_unique<TakeBuffer>());
    channel_.startRequest.putValue(buffers_.back().get());
  }
  collectFinishedBuffers();
}

void TakeStore::addTake(Gesture gesture) {
  collectFinishedBuffers();
  takes_.push_back({++lastTakeId_, std::move(gesture)});
  ++channel_.takesRevision;
}

void TakeStore::restoreTakes(std::vector<Take> takes) {
  collectFinishedBuffers();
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
  collectFinishedBuffers();
  return takes_;
}

void TakeStore::collectFinishedBuffers() {
  for (std::unique_ptr<TakeBuffer>& buffer : buffers_) {
    if (!buffer->isFinished) continue;
    if (buffer->durationBeats > 0) {
      takes_.push_back({++lastTakeId_, buildGesture(buffer->log.readSamples(), buffer->startBeats,
                                                    buffer->durationBeats, buffer->beatMode)});
    }
    buffer.reset();
  }
  std::erase(buffers_, nullptr);
}

}  // namespace gatefold
