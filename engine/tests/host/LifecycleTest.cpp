#include <doctest/doctest.h>

#include "bindings/EngineRegistry.h"
#include "tests/support/TestHost.h"

namespace gatefold::test {
namespace {

// Returns the gain of a full-depth gate with the default envelope.
Signal computeGateGain(int frameCount, double cycleFrames, double startPhase = 0) {
  Signal gain(frameCount);
  for (int frame = 0; frame < frameCount; ++frame) {
    const double phase = std::fmod(startPhase + frame / cycleFrames, 1);
    gain[frame] = static_cast<float>(phase < 0.1 ? phase / 0.1 : (1 - phase) / 0.9);
  }
  return gain;
}

struct GateHost : PreparedHost {
  GateHost() {
    inputSignal = getConstantSample;
    selectGate();
  }
};

TEST_CASE("this processor's vector code is within 0.0001 of the envelope formula") {
  for (const double curve : {-1.0, 0.0, 0.37, 1.0}) {
    CAPTURE(curve);
    GateHost host;
    host.engine.setParameter(ParameterId::curve, curve);
    host.pressZone(kEighthZone);
    host.renderBlock(12002);

    Signal expected = computeGateGain(11996, 12000, 2 / 12000.0);
    for (float& gain : expected) gain = static_cast<float>(std::pow(gain, std::exp2(3 * curve)));
    CHECK(measureMaxDifference(host.renderBlock(11996), expected) < 0.0001);
  }
}

TEST_CASE_FIXTURE(GateHost, "a 1/8 gate is still 250 ms after a change from 48 to 44.1 kHz") {
  latchZone(kEighthZone);
  renderBeats(2);
  prepareEngine(44100);
  renderBeats(0.5);
  CHECK(measureMaxDifference(renderBeats(2), computeGateGain(44100, 0.25 * 44100)) < 0.0001);
}

TEST_CASE_FIXTURE(GateHost, "a 1/4 gate bypassed from beat 1.3 to 2.75 resumes at phase 0.75") {
  constexpr double kFadeBeats = 0.01;
  pressZone(kQuarterZone);
  renderBeats(1.3);
  engine.setBypassed(true);
  renderBeats(1.45);
  engine.setBypassed(false);
  renderBeats(kFadeBeats);
  CHECK(measureMaxDifference(renderBeats(1), computeGateGain(24000, 24000, 0.75 + kFadeBeats)) <
        0.0001);
}

TEST_CASE_FIXTURE(PreparedHost, "bypassed output equals the input after the fade") {
  renderBeats(1);
  pressZone(kEighthZone);
  renderBeats(1);
  engine.setBypassed(true);
  renderBeats(0.011);
  const Signal input = createInput(24000);
  CHECK(measureMaxDifference(renderBeats(1), input) == 0);
}

TEST_CASE_FIXTURE(PreparedHost, "an audio device that reopens in another format keeps the latch") {
  isStandalone = true;
  latchZone(kSixteenthZone);
  renderBeats(1);
  engine.reset();
  prepareEngine(16000, 1);
  renderBeats(1);
  CHECK(engine.readStatus().isEngaged);
  CHECK(engine.readStatus().divisionIndex == kSixteenthZone);
}

TEST_CASE_FIXTURE(GateHost, "an unsupported format is refused and the previous one is kept") {
  CHECK_FALSE(engine.prepare(7999, 2));
  CHECK_FALSE(engine.prepare(192001, 2));
  CHECK_FALSE(engine.prepare(NAN, 2));
  CHECK_FALSE(engine.prepare(44100, 0));
  CHECK_FALSE(engine.prepare(44100, 3));
  pressZone(kQuarterZone);
  renderBeats(1);
  CHECK(measureMaxDifference(renderBeats(1), computeGateGain(24000, 24000)) < 0.0001);
}

TEST_CASE("two instances in one process each match their solo render") {
  const auto renderStep = [](TestHost& host, int zoneIndex, int step) {
    if (step == 0 && zoneIndex == kEighthZone) host.selectGate();
    if (step == 20) host.pressZone(zoneIndex);
    return host.renderBlock(1000);
  };
  constexpr int kStepCount = 60;
  const auto renderSolo = [&](int zoneIndex) {
    PreparedHost host;
    std::vector<Signal> blocks;
    for (int step = 0; step < kStepCount; ++step)
      blocks.push_back(renderStep(host, zoneIndex, step));
    return blocks;
  };
  const std::vector<Signal> expectedGate = renderSolo(kEighthZone);
  const std::vector<Signal> expectedRoll = renderSolo(kSixteenthZone);

  PreparedHost gateHost;
  PreparedHost rollHost;
  for (int step = 0; step < kStepCount; ++step) {
    REQUIRE(renderStep(gateHost, kEighthZone, step) == expectedGate[step]);
    REQUIRE(renderStep(rollHost, kSixteenthZone, step) == expectedRoll[step]);
  }
}

TEST_CASE("in-place buffers give the same output as separate ones") {
  for (const FxMode fxMode : {FxMode::roll, FxMode::gate}) {
    const auto renderEffect = [fxMode](bool isInPlace) {
      PreparedHost host;
      host.isInPlace = isInPlace;
      host.engine.setParameter(ParameterId::fxMode, static_cast<double>(fxMode));
      host.engine.setParameter(ParameterId::mix, 0.7);
      host.renderBeats(1);
      host.pressZone(kEighthZone, 0.6);
      return host.renderBeats(2);
    };
    CHECK(measureMaxDifference(renderEffect(true), renderEffect(false)) == 0);
  }
}

TEST_CASE_FIXTURE(PreparedHost, "a null input is silence") {
  inputSignal = nullptr;
  CHECK(measurePeak(renderBeats(1)) == 0);
}

TEST_CASE_FIXTURE(PreparedHost, "a held roll keeps sounding when the input becomes null") {
  renderBeats(1);
  pressZone(kEighthZone, 0);
  renderBeats(1);
  inputSignal = nullptr;
  renderBeats(1);
  CHECK(measurePeak(renderBeats(1)) == doctest::Approx(0.5).epsilon(0.001));
}

TEST_CASE_FIXTURE(PreparedHost, "reset forgets buffered audio") {
  renderBeats(1);
  pressZone(kEighthZone, 0);
  renderBeats(1.2);
  engine.reset();
  inputSignal = nullptr;
  CHECK(measurePeak(renderBeats(2)) == 0);
}

TEST_CASE_FIXTURE(PreparedHost, "reset releases held notes") {
  sendHostMidi({0x90, 64, 100});
  renderBeats(1);
  REQUIRE(engine.readStatus().isEngaged);
  engine.reset();
  renderBlock(1);
  CHECK_FALSE(engine.readStatus().isEngaged);
}

TEST_CASE_FIXTURE(PreparedHost, "closing the window lifts the finger") {
  pressZone(kEighthZone);
  renderBeats(1);
  engine.handleWindowClosed();
  renderBlock(1);
  CHECK_FALSE(engine.readStatus().isEngaged);
}

TEST_CASE_FIXTURE(PreparedHost, "closing the window cancels Learn") {
  engine.setLearnMode(LearnMode::note);
  engine.handleWindowClosed();
  sendHostMidi({0x90, 64, 100});
  renderBeats(1);
  CHECK(engine.readStatus().isEngaged);
  CHECK(engine.readStatus().learnRevision == 0);
}

TEST_CASE("the registry finds each instance until it is destroyed") {
  auto first = std::make_shared<Engine>();
  const auto second = std::make_shared<Engine>();
  const int firstId = registerEngine(first);
  const int secondId = registerEngine(second);
  CHECK(findEngine(firstId).get() == first.get());
  first.reset();
  CHECK(findEngine(firstId).get() == nullptr);
  CHECK(findEngine(secondId).get() == second.get());
}

}  // namespace
}  // namespace gatefold::test
