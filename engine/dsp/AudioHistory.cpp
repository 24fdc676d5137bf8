#include "dsp/AudioHistory.h"

#include <cmath>

namespace gatefold {
namespace {

// A read head runs past its slice, or outlives its capture, by less than this.
constexpr double kMarginSeconds = 0.02;

// Products of samples within these bounds and a gain are neither denormal nor infinite.
constexpr float kMinMagnitude = 1e-20F;
constexpr float kMaxMagnitude = 1e30F;

// Copies `count` samples, padded with zeros to whole vectors. Returns the peak of each lane.
FloatVector copySanitized(const float* input, int count, float* output) {
  FloatVector peaks{};
  const auto sanitizeVector = [&peaks](FloatVector samples) {
    const auto bits = reinterpret_cast<IntVector>(samples);
    const IntVector magnitudeBits = bits & 0x7FFFFFFF;
    const auto magnitudes = reinterpret_cast<FloatVector>(magnitudeBits);
    const IntVector isValid = (magnitudes > kMinMagnitude) & (magnitudes < kMaxMagnitude);
    peaks = getMaximum(peaks, reinterpret_cast<FloatVector>(magnitudeBits & isValid));
    return reinterpret_cast<FloatVector>(bits & isValid);
  };
  int index = 0;
  for (; index + kLaneCount <= count; index += kLaneCount) {
    storeVector(output + index, sanitizeVector(loadVector(input + index)));
  }
  if (index < count) {
    std::array<float, kLaneCount> remainder{};
    std::copy(input + index, input + count, remainder.begin());
    storeVector(output + index, sanitizeVector(loadVector(remainder.data())));
  }
  return peaks;
}

}  // namespace

void AudioHistory::prepare(double sampleRate, int channelCount, Frame frame) {
  *this = {};
  channelCount_ = channelCount;
  maxSliceFrames_ = static_cast<int>(std::ceil(kMaxRollSeconds * sampleRate));
  marginFrames_ = static_cast<int>(std::ceil(kMarginSeconds * sampleRate));
  // The oldest frame of a new capture is two slices and a margin old. A second margin lets the
  // previous capture fade out before the archive is overwritten, and a third lets it fade out
  // without any further archiving.
  archiveAgeFrames_ = 2 * maxSliceFrames_ + 2 * marginFrames_;
  recentAgeFrames_ = archiveAgeFrames_ + marginFrames_ + kMaxSegmentFrames;
  for (int channel = 0; channel < channelCount; ++channel) {
    recent_[channel] = MirroredRing(roundUpToVectors(recentAgeFrames_ + kLaneCount));
    archive_[channel] = MirroredRing(maxSliceFrames_ + 2 * marginFrames_);
  }
  firstFrame_ = frame;
  endFrame_ = frame;
}

float AudioHistory::appendInput(const ChannelPointers& input, int frameCount) {
  FloatVector peaks{};
  for (int channel = 0; channel < channelCount_; ++channel) {
    recent_[channel].writeSamples(endFrame_, roundUpToVectors(frameCount), [&](float* destination) {
      peaks = getMaximum(peaks, copySanitized(input[channel], frameCount, destination));
    });
  }
  archiveHeldFrames(endFrame_ - archiveAgeFrames_, endFrame_ + frameCount - archiveAgeFrames_);
  endFrame_ += frameCount;
  return std::max({peaks[0], peaks[1], peaks[2], peaks[3]});
}

void AudioHistory::clearAudio() {
  // A read that begins before firstFrame_ and ends after it sees at most one segment of old audio.
  firstFrame_ = endFrame_;
  for (int channel = 0; channel < channelCount_; ++channel) {
    recent_[channel].writeSamples(
        firstFrame_ - kMaxSegmentFrames, kMaxSegmentFrames,
        [](float* destination) { std::fill_n(destination, kMaxSegmentFrames, 0.0F); });
  }
}

void AudioHistory::holdAudio(Frame endFrame) {
  heldStartFrame_ =
      std::max(endFrame - maxSliceFrames_ - marginFrames_, firstFrame_ - kMaxSegmentFrames);
  heldEndFrame_ = endFrame + marginFrames_;
}

const float* AudioHistory::getSamples(int channel, Frame startFrame) const {
  if (startFrame + kMaxSegmentFrames <= firstFrame_) return kSilence.data();
  const bool isRecent = startFrame >= endFrame_ - recentAgeFrames_;
  return (isRecent ? recent_ : archive_)[channel].getSamples(startFrame);
}

void AudioHistory::archiveHeldFrames(Frame startFrame, Frame endFrame) {
  startFrame = std::max(startFrame, heldStartFrame_);
  endFrame = std::min(endFrame, heldEndFrame_);
  if (startFrame >= endFrame) return;
  const auto count = static_cast<int>(endFrame - startFrame);
  for (int channel = 0; channel < channelCount_; ++channel) {
    archive_[channel].writeSamples(startFrame, count, [&](float* destination) {
      std::copy_n(recent_[channel].getSamples(startFrame), count, destination);
    });
  }
}

}  // namespace gatefold
