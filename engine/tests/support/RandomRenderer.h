#pragma once

#include <array>

#include "host/Engine.h"
#include "tests/support/RandomSource.h"

namespace gatefold::test {

// The audio thread of an erratic host: random block sizes, buffer layouts, transport changes,
// automation and MIDI.
class RandomRenderer {
 public:
  RandomRenderer(Engine& engine, std::uint32_t seed);

  void prepareEngine(double sampleRate, int channelCount);
  // Each returns false if an output sample is NaN or exceeds the input's peak, or if a status field
  // is not finite. RealtimeSanitizer checks their calls to the engine's audio-thread methods.
  bool renderRandomBlock();
  bool renderWithoutEvents(double seconds);
  // Renders one more block.
  bool isOutputEqualToInput();

  double getElapsedSeconds() const { return elapsedSeconds_; }

 private:
  static constexpr int kMaxBlockSize = 4096;

  AudioBlock createBlock(int frameCount);
  void changeTransport();
  void applyEvent(int frameOffset);
  bool renderBlock(const AudioBlock& block, int eventCount);

  Engine& engine_;
  RandomSource random_;
  double sampleRate_ = 0;
  int channelCount_ = 0;
  double elapsedSeconds_ = 0;
  bool isStandalone_ = false;
  HostPosition position_ = {.isPlaying = true, .bpm = 120};
  std::array<float, 2 * kMaxBlockSize> noise_{};
  std::array<std::array<float, kMaxBlockSize>, kMaxChannelCount> outputs_{};
};

}  // namespace gatefold::test
