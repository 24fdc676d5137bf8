#include "demo/DemoLoop.h"

#include <algorithm>
#include <cmath>
#include <limits>
#include <string_view>

namespace gatefold {
namespace {

constexpr int kStepsPerBeat = 4;
constexpr int kStepsPerBar = 16;

// One character per step. "X" is an accent: the full snare, the open hat, or the bass an octave up.
constexpr std::string_view kKickPattern = "x...x...x...x...";
constexpr std::string_view kSnarePattern = "....X..x....X..x";
constexpr std::string_view kHatPattern = "x.Xxx.Xxx.Xxx.Xx";
constexpr std::string_view kBassPattern = "..xx..xX..xx.xXx";

struct BarHarmony {
  int bassRootNote;
  demo::Chord chord;
};

constexpr std::array<BarHarmony, 4> kProgression = {{
    {33, {57, 60, 64, 67}},  // Am7.
    {29, {57, 60, 64, 69}},  // Fmaj7.
    {36, {55, 60, 64, 71}},  // Cmaj7.
    {31, {55, 59, 62, 69}},  // Gadd9.
}};
constexpr double kStepsPerLoop = kStepsPerBar * kProgression.size();

constexpr double kDetuneSemitones = 0.06;
// Keeps a step that begins exactly on a frame from being delayed by rounding error.
constexpr double kStepTolerance = 1e-7;
// A jump that lands later than this within a step plays none of its notes, which would be off the
// grid.
constexpr double kMaxTriggerDelaySteps = 0.25;
constexpr double kPeakLevel = 0.88;

// A cubic soft clipper with unity gain at zero.
double limitPeak(double sample) {
  const double normalized = std::clamp(sample / (1.5 * kPeakLevel), -1.0, 1.0);
  return kPeakLevel * normalized * (1.5 - 0.5 * normalized * normalized);
}

}  // namespace

DemoLoop::DemoLoop(double sampleRate)
    : drums_(sampleRate),
      bass_(sampleRate),
      chordChannels_{{{-kDetuneSemitones, sampleRate}, {kDetuneSemitones, sampleRate}}},
      currentStep_(std::numeric_limits<double>::lowest()) {}

void DemoLoop::render(float* const* outputs, int channelCount, int frameCount, double startBeat,
                      double beatsPerFrame) {
  for (int frame = 0; frame < frameCount; ++frame) {
    advanceSequencer(startBeat + frame * beatsPerFrame);
    const double center = drums_.renderSample() + bass_.renderSample();
    for (int channel = 0; channel < channelCount; ++channel) {
      const double sample = center + chordChannels_[channel].renderSample();
      outputs[channel][frame] = static_cast<float>(limitPeak(sample));
    }
  }
}

void DemoLoop::advanceSequencer(double beat) {
  const double position = beat * kStepsPerBeat + kStepTolerance;
  const bool isInCurrentStep = position >= currentStep_ && position < currentStep_ + 1;
  if (isInCurrentStep || !std::isfinite(position)) return;
  currentStep_ = std::floor(position);

  const double remainder = std::fmod(currentStep_, kStepsPerLoop);
  const int stepInLoop = static_cast<int>(remainder < 0 ? remainder + kStepsPerLoop : remainder);
  const BarHarmony& harmony = kProgression[stepInLoop / kStepsPerBar];
  for (demo::ChordSynth& channel : chordChannels_) channel.setChord(harmony.chord);
  if (position - currentStep_ < kMaxTriggerDelaySteps) {
    triggerNotes(stepInLoop % kStepsPerBar, harmony.bassRootNote);
  }
}

void DemoLoop::triggerNotes(int stepInBar, int bassRootNote) {
  if (kKickPattern[stepInBar] == 'x') drums_.triggerKick();
  if (kSnarePattern[stepInBar] == 'x') drums_.triggerSnare(0.3);
  if (kSnarePattern[stepInBar] == 'X') drums_.triggerSnare(1);
  if (kHatPattern[stepInBar] == 'x') drums_.triggerClosedHat();
  if (kHatPattern[stepInBar] == 'X') drums_.triggerOpenHat();
  if (kBassPattern[stepInBar] == 'x') bass_.triggerNote(bassRootNote);
  if (kBassPattern[stepInBar] == 'X') bass_.triggerNote(bassRootNote + 12);
}

}  // namespace gatefold
