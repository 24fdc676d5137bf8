#pragma once

#include <atomic>
#include <vector>

#include "recording/Recording.h"

namespace gatefold {

// The latest gesture samples. The audio thread appends, and any thread may read.
//
// Appending merges samples that come faster than kMaxSamplesPerSecond, plain moves first, so a log
// of a given capacity always covers a known time.
class GestureLog {
 public:
  static constexpr int kMaxSamplesPerSecond = 250;
  static constexpr int kMaxBurstSamples = 2000;

  // Allocates.
  explicit GestureLog(std::size_t capacity) : slots_(capacity) {}

  // Ignores a sample that changes nothing. Time never goes backwards in the log.
  void appendSample(GestureSample sample);
  std::vector<GestureSample> readSamples() const;

 private:
  struct Slot {
    std::atomic<double> beats;
    std::atomic<double> seconds;
    std::atomic<double> x;
    std::atomic<double> y;
    std::atomic<bool> isTouching;
  };

  bool shouldReplaceLatest(const GestureSample& sample) const;
  void writeSlot(std::size_t sampleIndex, const GestureSample& sample);

  std::vector<Slot> slots_;
  std::atomic<std::size_t> sampleCount_ = 0;
  GestureSample latest_;
  GestureSample beforeLatest_;
  double sampleBudget_ = kMaxBurstSamples;
};

}  // namespace gatefold
