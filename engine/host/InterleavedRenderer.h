#pragma once

#include <algorithm>
#include <array>
#include <atomic>
#include <cstddef>
#include <span>

#include "host/Engine.h"

namespace gatefold {

// Drives an engine from a standalone device callback with interleaved stereo buffers.
class InterleavedRenderer {
 public:
  static constexpr int kChannelCount = 2;

  explicit InterleavedRenderer(Engine& engine) : engine_(engine) {}

  // Must not overlap `render`. Returns false if the engine does not support `sampleRate`.
  bool prepare(double sampleRate) {
    sampleRate_ = sampleRate;
    return engine_.prepare(sampleRate, kChannelCount);
  }

  // Applies from the next `render`. Unlike Engine::setInputMuted, it does not fade. Lock-free.
  void setInputMuted(bool isMuted) { isInputMuted_ = isMuted; }

  // Audio thread. Fills `output`; frames that `input` lacks are silence. `timeSeconds` is the
  // present time on the clock of MIDI timestamps.
  void render(std::span<const float> input, std::span<float> output, double timeSeconds) {
    const std::span<const float> audibleInput = isInputMuted_ ? input.first(0) : input;
    const std::size_t frameCount = output.size() / kChannelCount;
    for (std::size_t startFrame = 0; startFrame < frameCount; startFrame += kMaxBlockFrames) {
      const std::size_t blockFrames = std::min(kMaxBlockFrames, frameCount - startFrame);
      deinterleaveInput(audibleInput, startFrame, blockFrames);
      renderBlock(blockFrames, timeSeconds + static_cast<double>(startFrame) / sampleRate_);
      interleaveOutput(output, startFrame, blockFrames);
    }
  }

 private:
  static constexpr std::size_t kMaxBlockFrames = 1024;

  void deinterleaveInput(std::span<const float> input, std::size_t startFrame,
                         std::size_t frameCount) {
    for (std::size_t frame = 0; frame < frameCount; ++frame) {
      const std::size_t index = (startFrame + frame) * kChannelCount;
      const bool isAvailable = index + kChannelCount <= input.size();
      left_[frame] = isAvailable ? input[index] : 0.0f;
      right_[frame] = isAvailable ? input[index + 1] : 0.0f;
    }
  }

  void renderBlock(std::size_t frameCount, double timeSeconds) {
    const AudioBlock block{.inputs = {left_.data(), right_.data()},
                           .outputs = {left_.data(), right_.data()},
                           .frameCount = static_cast<int>(frameCount)};
    engine_.setBlockTime(timeSeconds);
    engine_.beginBlock(block, nullptr);
    engine_.endBlock();
  }

  void interleaveOutput(std::span<float> output, std::size_t startFrame,
                        std::size_t frameCount) const {
    for (std::size_t frame = 0; frame < frameCount; ++frame) {
      const std::size_t index = (startFrame + frame) * kChannelCount;
      output[index] = left_[frame];
      output[index + 1] = right_[frame];
    }
  }

  Engine& engine_;
  double sampleRate_ = 0.0;
  std::atomic<bool> isInputMuted_ = false;
  std::array<float, kMaxBlockFrames> left_{};
  std::array<float, kMaxBlockFrames> right_{};
};

}  // namespace gatefold
