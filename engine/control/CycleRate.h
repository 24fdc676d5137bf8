#pragma once

#include "control/Clock.h"
#include "control/PadGeometry.h"
#include "control/Settings.h"
#include "dsp/AudioHistory.h"
#include "dsp/Fade.h"

namespace gatefold {

// How often the effect repeats: a division in Beat mode, or a frequency in Free Hz.
struct CycleRate {
  static constexpr int kNoDivision = -1;

  int divisionIndex = 0;
  double freeHz = 0;

  static CycleRate fromPad(double x, const Settings& settings) {
    if (settings.getBeatMode() == BeatMode::beat) return {getZoneIndex(x), 0};
    return {kNoDivision, getFreeHz(x, settings.getValue(ParameterId::minHz),
                                   settings.getValue(ParameterId::maxHz))};
  }

  bool isDivision() const { return divisionIndex != kNoDivision; }
  double getBeats() const { return kDivisionBeats[divisionIndex]; }
  double getFrames(double framesPerBeat, double sampleRate) const {
    return isDivision() ? getBeats() * framesPerBeat : sampleRate / freeHz;
  }

  // A full fade, or a quarter of the cycle if that is shorter.
  int getFadeFrames(const Clock& clock) const {
    const double cycleFrames = getFrames(clock.getFramesPerBeat(), clock.getSampleRate());
    return std::min(getFullFadeFrames(clock.getSampleRate()), static_cast<int>(cycleFrames / 4));
  }

  // Returns the rate that sounds: Roll halves a division, or limits a frequency, to fit its buffer.
  CycleRate applyCap(FxMode fxMode, double bpm) const {
    constexpr double kMinRollHz = 0.5;
    if (fxMode != FxMode::roll) return *this;
    if (!isDivision()) return {kNoDivision, std::max(freeHz, kMinRollHz)};
    double beats = getBeats();
    while (beats * 60 > kMaxRollSeconds * bpm) beats /= 2;
    int cappedIndex = divisionIndex;
    while (kDivisionBeats[cappedIndex] > beats) ++cappedIndex;
    return {cappedIndex, 0};
  }

  bool operator==(const CycleRate&) const = default;
};

}  // namespace gatefold
