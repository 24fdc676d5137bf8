#pragma once

#include <cmath>
#include <cstdint>
#include <numbers>

// The demo loop's generators and filters. Retriggering or retuning one never steps its output.
namespace gatefold::demo {

// Returns the per-frame factor of an exponential decay.
inline double getDecayFactor(double timeConstantSeconds, double sampleRate) {
  return std::exp(-1 / (timeConstantSeconds * sampleRate));
}

inline double getNoteHz(double midiNote) {
  return 440 * std::exp2((midiNote - 69) / 12);
}

class OnePoleFilter {
 public:
  OnePoleFilter(double cutoffHz, double sampleRate)
      : coefficient_(1 - getDecayFactor(1 / (2 * std::numbers::pi * cutoffHz), sampleRate)) {}

  double processLowPass(double input) {
    state_ += coefficient_ * (input - state_);
    return state_;
  }
  double processHighPass(double input) { return input - processLowPass(input); }

 private:
  double coefficient_;
  double state_ = 0;
};

// An exponential decay with an attack of about 2 ms.
class DecayEnvelope {
 public:
  explicit DecayEnvelope(double sampleRate) : sampleRate_(sampleRate), smoother_(200, sampleRate) {}

  void triggerDecay(double level, double decaySeconds) {
    level_ = level;
    decayFactor_ = getDecayFactor(decaySeconds, sampleRate_);
  }
  double renderSample() {
    level_ *= decayFactor_;
    return smoother_.processLowPass(level_);
  }

 private:
  double sampleRate_;
  OnePoleFilter smoother_;
  double level_ = 0;
  double decayFactor_ = 0;
};

// A decaying sine whose pitch falls from `startHz` to `endHz`: the body of a drum.
class DrumResonator {
 public:
  DrumResonator(double startHz, double endHz, double decaySeconds, double sampleRate)
      : startRadians_(2 * std::numbers::pi * startHz / sampleRate),
        endRadians_(2 * std::numbers::pi * endHz / sampleRate),
        sweepFactor_(getDecayFactor(0.02, sampleRate)),
        decayFactor_(getDecayFactor(decaySeconds, sampleRate)) {}

  void triggerHit(double level) {
    cosine_ = level;
    radiansPerFrame_ = startRadians_;
  }
  double renderSample() {
    radiansPerFrame_ = endRadians_ + (radiansPerFrame_ - endRadians_) * sweepFactor_;
    cosine_ = (cosine_ - radiansPerFrame_ * sine_) * decayFactor_;
    sine_ = (sine_ + radiansPerFrame_ * cosine_) * decayFactor_;
    return sine_;
  }

 private:
  double startRadians_;
  double endRadians_;
  double sweepFactor_;
  double decayFactor_;
  double radiansPerFrame_ = 0;
  double sine_ = 0;
  double cosine_ = 0;
};

// A sawtooth whose discontinuity is band-limited by a polynomial (PolyBLEP).
class SawOscillator {
 public:
  void setFrequency(double hz, double sampleRate) { increment_ = hz / sampleRate; }

  double renderSample() {
    phase_ += increment_;
    if (phase_ >= 1) phase_ -= 1;
    const double ramp = 2 * phase_ - 1;
    if (phase_ < increment_) return ramp + computeResidual(phase_);
    if (1 - phase_ < increment_) return ramp - computeResidual(1 - phase_);
    return ramp;
  }

 private:
  double computeResidual(double distanceToWrap) const {
    const double proximity = 1 - distanceToWrap / increment_;
    return proximity * proximity;
  }

  double phase_ = 0.5;
  double increment_ = 0;
};

// White noise in [-1, 1) from a linear congruential generator.
class NoiseGenerator {
 public:
  double renderSample() {
    state_ = state_ * 1664525 + 1013904223;
    return state_ / 2147483648.0 - 1;
  }

 private:
  std::uint32_t state_ = 1;
};

}  // namespace gatefold::demo
