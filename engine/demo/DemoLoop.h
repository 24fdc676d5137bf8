#pragma once

#include <array>

#include "demo/DemoInstruments.h"

namespace gatefold {

// Synthesises four bars of drums, bass and chords at the caller's beat position. Never allocates.
class DemoLoop {
 public:
  DemoLoop() : DemoLoop(48000) {}

  // Also silences all voices.
  void prepare(double sampleRate) { *this = DemoLoop(sampleRate); }
  // Audio thread. Overwrites 1 or 2 `outputs`. `startBeat` may be negative, and may jump between
  // calls.
  void render(float* const* outputs, int channelCount, int frameCount, double startBeat,
              double beatsPerFrame);

 private:
  explicit DemoLoop(double sampleRate);

  void advanceSequencer(double beat);
  void triggerNotes(int stepInBar, int bassRootNote);

  demo::DrumKit drums_;
  demo::BassSynth bass_;
  std::array<demo::ChordSynth, 2> chordChannels_;
  // In sixteenth notes from beat 0.
  double currentStep_;
};

}  // namespace gatefold
