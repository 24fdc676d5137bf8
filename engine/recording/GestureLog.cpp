#include "recording/GestureLog.h"

#include "control/PadGeometry.h"

namespace gatefold {
namespace {

// A plain move is dropped if its neighbors are closer together than this.
constexpr double kMoveMergeSeconds = 0.01;

bool isPlainMove(const GestureSample& from, const GestureSample& to) {
  return from.isTouching && to.isTouching && !isEdgeCrossed(from.x, from.y, to.x, to.y);
}

}  // namespace

void GestureLog::appendSample(GestureSample sample) {
  const std::size_t count = sampleCount_.load();
  if (count > 0) {
    if (isSameState(latest_, sample)) return;
    sample.beats = std::max(sample.beats, latest_.beats);
    sample.seconds = std::max(sample.seconds, latest_.seconds);
    sampleBudget_ += (sample.seconds - latest_.seconds) * kMaxSamplesPerSecond;
    sampleBudget_ = std::min<double>(sampleBudget_, kMaxBurstSamples);
  }
  if (count > 0 && shouldReplaceLatest(sample)) {
    writeSlot(count - 1, sample);
  } else {
    writeSlot(count, sample);
    sampleCount_.store(count + 1);
    beforeLatest_ = latest_;
    --sampleBudget_;
  }
  latest_ = sample;
}

std::vector<GestureSample> GestureLog::readSamples() const {
  const std::size_t capacity = slots_.size();
  const std::size_t endIndex = sampleCount_.load();
  std::vector<GestureSample> samples;
  for (std::size_t index = endIndex - std::min(endIndex, capacity); index < endIndex; ++index) {
    const Slot& slot = slots_[index % capacity];
    const GestureSample sample{slot.beats, slot.seconds, slot.x, slot.y, slot.isTouching};
    const bool mayBeOverwritten = sampleCount_.load() >= index + capacity;
    if (!mayBeOverwritten) samples.push_back(sample);
  }
  return samples;
}

bool GestureLog::shouldReplaceLatest(const GestureSample& sample) const {
  if (sampleBudget_ < 1) return true;
  if (sample.beats == latest_.beats && sample.isTouching == latest_.isTouching) return true;
  return isPlainMove(beforeLatest_, latest_) && isPlainMove(latest_, sample) &&
         sample.seconds - beforeLatest_.seconds < kMoveMergeSeconds;
}

void GestureLog::writeSlot(std::size_t sampleIndex, const GestureSample& sample) {
  Slot& slot = slots_[sampleIndex % slots_.size()];
  slot.beats = sample.beats;
  slot.seconds = sample.seconds;
  slot.x = sample.x;
  slot.y = sample.y;
  slot.isTouching = sample.isTouching;
}

}  // namespace gatefold
