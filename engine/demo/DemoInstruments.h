#pragma once

#include <array>

#include "demo/SynthPrimitives.h"

namespace gatefold::demo {

// MIDI note numbers.
using Chord = std::array<int, 4>;

class DrumKit {
 public:
  explicit DrumKit(double sampleRate)
      : kick_(170, 50, 0.11, sampleRate),
        snareBody_(280, 185, 0.045, sampleRate),
        snareEnvelope_(sampleRate),
        snareHighPass_(900, sampleRate),
        snareLowPass_(6000, sampleRate),
        hatEnvelope_(sampleRate),
        hatHighPasses_{{{6000, sampleRate}, {6000, sampleRate}}} {}

  void triggerKick() { kick_.triggerHit(0.5); }
  void triggerSnare(double velocity) {
    snareBody_.triggerHit(0.16 * velocity);
    snareEnvelope_.triggerDecay(0.36 * velocity, 0.06);
  }
  void triggerOpenHat() { hatEnvelope_.triggerDecay(0.36, 0.055); }
  void triggerClosedHat() { hatEnvelope_.triggerDecay(0.22, 0.014); }

  double renderSample() {
    const double noise = noise_.renderSample();
    const double snareNoise = snareLowPass_.processLowPass(snareHighPass_.processHighPass(noise));
    double hatNoise = noise;
    for (OnePoleFilter& filter : hatHighPasses_) hatNoise = filter.processHighPass(hatNoise);
    return kick_.renderSample() + snareBody_.renderSample() +
           snareNoise * snareEnvelope_.renderSample() + hatNoise * hatEnvelope_.renderSample();
  }

 private:
  NoiseGenerator noise_;
  DrumResonator kick_;
  DrumResonator snareBody_;
  DecayEnvelope snareEnvelope_;
  OnePoleFilter snareHighPass_;
  OnePoleFilter snareLowPass_;
  DecayEnvelope hatEnvelope_;
  std::array<OnePoleFilter, 2> hatHighPasses_;
};

class BassSynth {
 public:
  explicit BassSynth(double sampleRate)
      : sampleRate_(sampleRate),
        envelope_(sampleRate),
        lowPasses_{{{600, sampleRate}, {900, sampleRate}}} {}

  void triggerNote(int midiNote) {
    oscillator_.setFrequency(getNoteHz(midiNote), sampleRate_);
    envelope_.triggerDecay(0.38, 0.13);
  }

  double renderSample() {
    double sample = oscillator_.renderSample() * envelope_.renderSample();
    for (OnePoleFilter& filter : lowPasses_) sample = filter.processLowPass(sample);
    return sample;
  }

 private:
  double sampleRate_;
  SawOscillator oscillator_;
  DecayEnvelope envelope_;
  std::array<OnePoleFilter, 2> lowPasses_;
};

// One channel of the sustained chord.
class ChordSynth {
 public:
  ChordSynth(double detuneSemitones, double sampleRate)
      : sampleRate_(sampleRate),
        detuneSemitones_(detuneSemitones),
        lowPasses_{{{1800, sampleRate}, {3000, sampleRate}}} {}

  void setChord(const Chord& chord) {
    for (std::size_t index = 0; index < chord.size(); ++index) {
      oscillators_[index].setFrequency(getNoteHz(chord[index] + detuneSemitones_), sampleRate_);
    }
  }

  double renderSample() {
    double sample = 0;
    for (SawOscillator& oscillator : oscillators_) sample += 0.085 * oscillator.renderSample();
    for (OnePoleFilter& filter : lowPasses_) sample = filter.processLowPass(sample);
    return sample;
  }

 private:
  double sampleRate_;
  double detuneSemitones_;
  std::array<SawOscillator, std::tuple_size_v<Chord>> oscillators_;
  std::array<OnePoleFilter, 2> lowPasses_;
};

}  // namespace gatefold::demo
