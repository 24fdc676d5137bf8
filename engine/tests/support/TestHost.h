#pragma once

#include <functional>

#include "host/Engine.h"
#include "tests/support/SignalMeasures.h"
#include "tests/support/TestData.h"

namespace gatefold::test {

// With this input the output equals the gain.
float getConstantSample(std::int64_t frame);
// A sine that does not repeat at any division.
float getSineSample(std::int64_t frame);

// Drives one engine as a shell does, at 120 BPM.
struct TestHost {
  static constexpr double kBpm = 120;
  static constexpr int kBlockSize = 250;

  void prepareEngine(double newSampleRate, int newChannelCount = 2);
  // Calls `applyEvents` between `beginBlock` and `endBlock`, and returns the first channel's
  // output.
  Signal renderBlock(int frameCount, const std::function<void()>& applyEvents = [] {});
  Signal renderBeats(double beatCount);
  // Returns the input of the next `frameCount` frames.
  Signal createInput(int frameCount) const;

  void sendHostMidi(const Bytes& bytes);
  void pressZone(int zoneIndex, double y = 1) {
    engine.sendTouch(getZoneCenter(zoneIndex), y, true);
  }
  void liftFinger() { engine.sendTouch(0, 0, false); }
  // Turns Latch on and taps the zone.
  void latchZone(int zoneIndex, double y = 1);
  void selectGate() { engine.setParameter(ParameterId::fxMode, static_cast<double>(FxMode::gate)); }

  Engine engine;
  // Null passes null input pointers.
  float (*inputSignal)(std::int64_t frame) = getSineSample;
  bool isInPlace = false;
  bool isStandalone = false;
  double sampleRate = 48000;
  int channelCount = 2;
  // The position on the host's timeline.
  std::int64_t frame = 0;
};

// A host whose engine is prepared for stereo at 48 kHz.
struct PreparedHost : TestHost {
  PreparedHost() { prepareEngine(48000); }
};

}  // namespace gatefold::test
