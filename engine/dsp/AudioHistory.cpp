#include "dsp/AudioHistory.h"

#include <bit>
#include <cmath>

namespace gatefold {
namespace {

// A read head runs past its slice, or outlives its capture, by less than this.
constexpr double kMarginSeconds = 0.02;

// Input is copied four vectors at a time, so that the running peak is not a dependency of each.
constexpr int kGroupFrames = 4 * kLaneCount;

// Products of samples within these bounds and a gain are neither denormal nor infinite.
constexpr auto kMinMagnitudeBits = std::bit_cast<std::uint32_t>(1e-20F);
constexpr auto kMaxMagnitudeBits = std::bit_cast<std::uint32_t>(1e30F);

// Copies one vector, with samples outside the bounds replaced by 0. Returns the input's magnitudes.
FloatVector copySanitizedVector(const float* input, float* output) {
  const auto bits = reinterpret_cast<BitsVector>(loadVector(input));
  const BitsVector magnitudeBits = bits & 0x7FFFFFFF;
  // Magnitudes order as their bits do. Shifting the valid range to the top of the signed integers
  // wraps everything above it, so that one comparison tests both bounds.
  constexpr std::uint32_t kShift = 0x7FFFFFFF - kMaxMagnitudeBits;
  const auto isValid = reinterpret_cast<IntVector>(magnitudeBits + kShift) >
                       static_cast<std::int32_t>(kMinMagnitudeBits + kShift);
  storeVector(output, reinterpret_cast<FloatVector>(bits & reinterpret_cast<BitsVector>(isValid)));
  return reinterpret_cast<FloatVector>(magnitudeBits);
}

// Copies `count` samples, padded with zeros to whole groups. Returns the peak of each lane.
FloatVector copySanitized(const float* input, int count, float* output) {
  FloatVector peaks{};
  const auto copyGroup = [&peaks](const float* source, float* destination) {
    FloatVector groupPeaks = copySanitizedVector(source, destination);
    for (int i = kLaneCount; i < kGroupFrames; i += kLaneCount) {
      groupPeaks = getMaximum(groupPeaks, copySanitizedVector(source + i, destination + i));
    }
    peaks = getMaximum(peaks, groupPeaks);
  };
  int index = 0;
  for (; index + kGroupFrames <= count; index += kGroupFrames)
    copyGroup(input + index, output + index);
  if (index < count) {
    std::array<float, kGroupFrames> remainder{};
    std::copy(input + index, input + count, remainder.begin());
    copyGroup(remainder.data(), output + index);
  }
  return peaks;
}

}  // namespace

void AudioHistory::prepare(double sampleRate, int channelCount) {
  if (sampleRate != sampleRate_ || channelCount != channelCount_)
    allocateRings(sampleRate, channelCount);
  clearAudio();
}

void AudioHistory::allocateRings(double sampleRate, int channelCount) {
  sampleRate_ = sampleRate;
  channelCount_ = channelCount;
  maxSliceFrames_ = static_cast<int>(std::ceil(kMaxRollSeconds * sampleRate));
  marginFrames_ = static_cast<int>(std::ceil(kMarginSeconds * sampleRate));
  // The oldest frame of a new capture is two slices and a margin old. A second margin lets the
  // previous capture fade out before the archive is overwritten, and a third lets it fade out
  // without any further archiving.
  archiveAgeFrames_ = 2 * maxSliceFrames_ + 2 * marginFrames_;
  recentAgeFrames_ = archiveAgeFrames_ + marginFrames_ + kMaxSegmentFrames;
  recent_ = MirroredRing(recentAgeFrames_ + kGroupFrames, channelCount);
  archive_ = MirroredRing(maxSliceFrames_ + 2 * marginFrames_, channelCount);
}

float AudioHistory::appendInput(const ChannelPointers& input, int frameCount) {
  FloatVector peaks{};
  const int paddedCount = roundUpToMultiple(frameCount, kGroupFrames);
  recent_.writeSamples(endFrame_, paddedCount, [&](int channel, float* destination) {
    peaks = getMaximum(peaks, copySanitized(input[channel], frameCount, destination));
  });
  archiveHeldFrames(endFrame_ - archiveAgeFrames_, endFrame_ + frameCount - archiveAgeFrames_);
  endFrame_ += frameCount;
  return std::min(1.0F, std::max({peaks[0], peaks[1], peaks[2], peaks[3]}));
}

void AudioHistory::clearAudio() {
  // A read that begins before firstFrame_ and ends after it sees at most one segment of old audio.
  firstFrame_ = endFrame_;
  recent_.writeSamples(
      firstFrame_ - kMaxSegmentFrames, kMaxSegmentFrames,
      [](int, float* destination) { std::fill_n(destination, kMaxSegmentFrames, 0.0F); });
}

void AudioHistory::holdAudio(Frame endFrame) {
  heldStartFrame_ =
      std::max(endFrame - maxSliceFrames_ - marginFrames_, firstFrame_ - kMaxSegmentFrames);
  heldEndFrame_ = endFrame + marginFrames_;
}

ChannelPointers AudioHistory::getSamples(Frame startFrame) const {
  if (startFrame + kMaxSegmentFrames <= firstFrame_) return {kSilence.data(), kSilence.data()};
  const bool isRecent = startFrame >= endFrame_ - recentAgeFrames_;
  return (isRecent ? recent_ : archive_).getSamples(startFrame);
}

void AudioHistory::archiveHeldFrames(Frame startFrame, Frame endFrame) {
  startFrame = std::max(startFrame, heldStartFrame_);
  endFrame = std::min(endFrame, heldEndFrame_);
  if (startFrame >= endFrame) return;
  const auto count = static_cast<int>(endFrame - startFrame);
  const ChannelPointers samples = recent_.getSamples(startFrame);
  archive_.writeSamples(startFrame, count, [&](int channel, float* destination) {
    std::copy_n(samples[channel], count, destination);
  });
}

}  // namespace gatefold
