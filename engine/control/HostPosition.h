#pragma once

namespace gatefold {

// What a host reports for the first frame of a block. Beats are quarter notes. The engine treats
// non-finite values, and a `bpm` or `beatsPerBar` that is not positive, as not reported.
struct HostPosition {
  bool isPlaying = false;
  double bpm = 0;
  double beat = 0;
  double beatsPerBar = 0;
  // The beat of any bar line; usually the current bar's.
  double barStartBeat = 0;
};

// Returns the bar length of a time signature, or 0 if `denominator` is not positive.
constexpr double getBeatsPerBar(double numerator, double denominator) {
  return denominator > 0 ? numerator * 4 / denominator : 0;
}

}  // namespace gatefold
