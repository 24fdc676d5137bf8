#include "tests/support/RandomRenderer.h"

#include "tests/support/RandomActions.h"
#include "tests/support/SignalMeasures.h"

#if __has_cpp_attribute(clang::nonblocking)
#define GATEFOLD_NONBLOCKING [[clang::nonblocking]]
#else
#define GATEFOLD_NONBLOCKING
#endif

namespace gatefold::test {
namespace {

// Above the demo loop's peak, so that one bound serves both sources.
constexpr float kInputPeak = 0.9F;
constexpr double kRoundingTolerance = 1e-6;

// RealtimeSanitizer aborts if `action` allocates, frees, locks or makes a system call.
template <typename Action>
void runAsRealTime(Action action) GATEFOLD_NONBLOCKING {
  action();
}

bool isStatusFinite(const Status& status) {
  bool isFinite = true;
  visitStatusFields(status, [&](const char* /*name*/, double value) {
    isFinite = isFinite && std::isfinite(value);
  });
  return isFinite;
}

}  // namespace

RandomRenderer::RandomRenderer(Engine& engine, std::uint32_t seed)
    : engine_(engine), random_(seed) {
  // Every sample is at the peak, so any gain or sum of fade weights above 1 shows.
  for (float& sample : noise_) sample = random_.drawBool() ? kInputPeak : -kInputPeak;
  prepareEngine(48000, 2);
}

void RandomRenderer::prepareEngine(double sampleRate, int channelCount) {
  sampleRate_ = sampleRate;
  channelCount_ = channelCount;
  engine_.prepare(sampleRate, channelCount);
}

bool RandomRenderer::renderRandomBlock() {
  if (random_.drawBool(0.01)) changeTransport();
  const int frameCount = random_.drawInteger(0, random_.drawBool(0.3) ? kMaxBlockSize : 128);
  const int eventCount = random_.drawBool(0.05) ? random_.drawInteger(1, 6) : 0;
  return renderBlock(createBlock(frameCount), eventCount);
}

bool RandomRenderer::renderWithoutEvents(double seconds) {
  const double endSeconds = elapsedSeconds_ + seconds;
  while (elapsedSeconds_ < endSeconds) {
    if (!renderBlock(createBlock(512), 0)) return false;
  }
  return true;
}

bool RandomRenderer::isOutputEqualToInput() {
  renderBlock(
      {{noise_.data(), noise_.data()}, {outputs_[0].data(), outputs_[1].data()}, kMaxBlockSize}, 0);
  return std::equal(outputs_[0].begin(), outputs_[0].end(), noise_.begin());
}

AudioBlock RandomRenderer::createBlock(int frameCount) {
  AudioBlock block{.frameCount = frameCount};
  for (int channel = 0; channel < channelCount_; ++channel) {
    float* const output = outputs_[channel].data();
    const float* input = noise_.data() + random_.drawInteger(0, kMaxBlockSize);
    if (const bool isInPlace = random_.drawBool(); isInPlace) {
      std::copy_n(input, frameCount, output);
      input = output;
    }
    block.inputs[channel] = random_.drawBool(0.01) ? nullptr : input;
    block.outputs[channel] = output;
  }
  return block;
}

void RandomRenderer::changeTransport() {
  runRandomAction(
      random_, [&] { isStandalone_ = random_.drawBool(0.3); },
      [&] { position_.isPlaying = random_.drawBool(0.8); },
      [&] { position_.bpm = random_.drawReal(20, random_.drawBool(0.8) ? 200 : 999); },
      [&] { position_.beat = random_.drawReal(-16, 2000); },
      [&] { position_.beat += random_.drawReal(-0.003, 0.003); },
      [&] {
        position_.beatsPerBar = getBeatsPerBar(random_.drawInteger(0, 13), 8);
        position_.barStartBeat = std::floor(position_.beat);
      });
}

void RandomRenderer::applyEvent(int frameOffset) {
  const MidiMessage message = drawMidiMessage(random_);
  const ParameterChange change = drawParameterChange(random_);
  runRandomAction(
      random_,
      [&] {
        engine_.applyMidiBytes(frameOffset,
                               std::array{message.status, message.data1, message.data2});
      },
      [&] { engine_.applyMidiWords(frameOffset, std::array{toUmpWord(message)}); },
      [&] { engine_.applyParameter(frameOffset, toIndex(change.id), change.value); },
      [&] { engine_.setHostParameter(toIndex(change.id), change.value); },
      [&] { engine_.getHostParameter(toIndex(change.id)); },
      [&] { engine_.setBypassed(random_.drawBool(0.1)); },
      [&] {
        if (random_.drawBool(0.1)) engine_.reset();
      });
}

bool RandomRenderer::renderBlock(const AudioBlock& block, int eventCount) {
  const int frameCount = block.frameCount;
  runAsRealTime([&] {
    engine_.setBlockTime(elapsedSeconds_);
    engine_.beginBlock(block, isStandalone_ ? nullptr : &position_);
    for (int index = 0; index < eventCount; ++index)
      applyEvent(random_.drawInteger(-1, frameCount + 1));
    engine_.endBlock();
  });
  const double blockSeconds = frameCount / sampleRate_;
  elapsedSeconds_ += blockSeconds;
  if (position_.isPlaying) position_.beat += blockSeconds * position_.bpm / 60;

  for (int channel = 0; channel < channelCount_; ++channel) {
    const double peak = measurePeak(std::span(outputs_[channel]).first(frameCount));
    if (peak > kInputPeak + kRoundingTolerance) return false;
  }
  return isStatusFinite(engine_.readStatus());
}

}  // namespace gatefold::test
