#include <doctest/doctest.h>

#include <cmath>

#include "midi/MidiClockFollower.h"
#include "tests/support/RandomSource.h"

namespace gatefold::test {
namespace {

constexpr int kTicksPerBeat = 24;
constexpr int kTicksPerBar = 4 * kTicksPerBeat;

// A sender connected to a follower. `timeSeconds` and `beat` are those of its latest tick, without
// jitter.
struct ClockSender {
  void sendMessage(std::uint8_t status, std::uint8_t data1 = 0, std::uint8_t data2 = 0) {
    follower.handleMessage({status, data1, data2}, timeSeconds);
  }
  void sendStart() {
    sendMessage(MidiMessage::kStart);
    beat = -1.0 / kTicksPerBeat;
  }
  void sendTicks(int tickCount) {
    for (int tick = 0; tick < tickCount; ++tick) {
      timeSeconds += 60 / (bpm * kTicksPerBeat);
      beat += 1.0 / kTicksPerBeat;
      follower.handleMessage({MidiMessage::kClock, 0, 0},
                             timeSeconds + random.drawReal(-jitterSeconds, jitterSeconds));
    }
  }
  HostPosition getPosition() const { return follower.getPosition(timeSeconds); }
  double getBpmError() const { return std::abs(getPosition().bpm - bpm); }
  double getGridErrorSeconds() const { return std::abs(getPosition().beat - beat) * 60 / bpm; }

  double bpm = 120;
  double jitterSeconds = 0;
  RandomSource random{1};
  double timeSeconds = 100000;
  double beat = 0;
  MidiClockFollower follower{};
};

TEST_CASE(
    "with 2 ms of jitter the tempo stays within 0.1 BPM and the grid within 2 ms after four bars") {
  for (const double bpm : {40.0, 93.7, 128.0, 174.0, 300.0}) {
    double maxBpmError = 0;
    double maxGridErrorSeconds = 0;
    for (std::uint32_t seed = 1; seed <= 10; ++seed) {
      ClockSender sender{.bpm = bpm, .jitterSeconds = 0.002, .random = RandomSource(seed)};
      sender.sendStart();
      sender.sendTicks(4 * kTicksPerBar);
      for (int tick = 0; tick < 8 * kTicksPerBar; ++tick) {
        maxBpmError = std::max(maxBpmError, sender.getBpmError());
        maxGridErrorSeconds = std::max(maxGridErrorSeconds, sender.getGridErrorSeconds());
        sender.sendTicks(1);
      }
    }
    CAPTURE(bpm);
    CHECK(maxBpmError < 0.1);
    CHECK(maxGridErrorSeconds < 0.002);
  }
}

TEST_CASE_FIXTURE(ClockSender, "a tempo step is followed within one beat") {
  jitterSeconds = 0.002;
  sendStart();
  sendTicks(8 * kTicksPerBar);
  bpm = 140;
  sendTicks(kTicksPerBeat);
  CHECK(getBpmError() < 1);
  CHECK(getGridErrorSeconds() < 0.002);
}

TEST_CASE_FIXTURE(ClockSender, "the grid stays within 6 ms during a ramp of 20 BPM in four bars") {
  jitterSeconds = 0.002;
  sendStart();
  sendTicks(4 * kTicksPerBar);
  for (int tick = 0; tick < 4 * kTicksPerBar; ++tick) {
    bpm += 20.0 / (4 * kTicksPerBar);
    sendTicks(1);
    REQUIRE(getGridErrorSeconds() < 0.006);
  }
}

TEST_CASE_FIXTURE(ClockSender, "one delayed tick does not change the tempo") {
  sendTicks(4 * kTicksPerBar);
  timeSeconds += 0.01;
  sendTicks(1);
  timeSeconds -= 0.01;
  for (int tick = 0; tick < 4 * kTicksPerBar; ++tick) {
    REQUIRE(getBpmError() < 0.1);
    sendTicks(1);
  }
}

TEST_CASE_FIXTURE(ClockSender, "one tick gives no tempo and no lock") {
  sendStart();
  sendTicks(1);
  CHECK(getPosition().bpm == 0);
  CHECK_FALSE(follower.isLocked(timeSeconds));
}

TEST_CASE_FIXTURE(ClockSender, "ticks with no Start give the tempo only") {
  sendTicks(kTicksPerBeat);
  CHECK(follower.isLocked(timeSeconds));
  CHECK(getPosition().bpm == doctest::Approx(120));
  CHECK_FALSE(getPosition().isPlaying);
}

TEST_CASE_FIXTURE(ClockSender, "the first tick after Start is beat 0") {
  sendTicks(37);
  sendStart();
  CHECK_FALSE(getPosition().isPlaying);
  sendTicks(1);
  CHECK(getPosition().isPlaying);
  CHECK(getPosition().beat == doctest::Approx(0));
}

TEST_CASE_FIXTURE(ClockSender, "the position advances between ticks") {
  sendStart();
  sendTicks(kTicksPerBeat + 1);
  CHECK(follower.getPosition(timeSeconds + 0.01).beat == doctest::Approx(1.02));
}

TEST_CASE_FIXTURE(ClockSender, "a sender that resets its tick phase on Start keeps its tempo") {
  sendTicks(kTicksPerBar);
  timeSeconds -= 0.012;
  sendStart();
  for (int tick = 0; tick < kTicksPerBeat; ++tick) {
    sendTicks(1);
    REQUIRE(getBpmError() < 0.001);
    REQUIRE(getGridErrorSeconds() < 0.0001);
  }
}

TEST_CASE_FIXTURE(ClockSender, "Continue resumes at the tick after Stop") {
  sendStart();
  sendTicks(kTicksPerBar);
  sendMessage(MidiMessage::kStop);
  sendTicks(50);
  CHECK_FALSE(getPosition().isPlaying);
  sendMessage(MidiMessage::kContinue);
  sendTicks(1);
  CHECK(getPosition().beat == doctest::Approx(4));
}

TEST_CASE_FIXTURE(ClockSender, "song position counts sixteenth notes") {
  sendTicks(kTicksPerBeat);
  sendMessage(MidiMessage::kSongPosition, 2, 1);
  sendMessage(MidiMessage::kContinue);
  sendTicks(1);
  CHECK(getPosition().beat == doctest::Approx(130 / 4.0));
}

TEST_CASE_FIXTURE(ClockSender, "the last tempo is kept when ticks stop arriving") {
  bpm = 97;
  sendStart();
  sendTicks(kTicksPerBar);
  timeSeconds += 1;
  CHECK(getPosition().bpm == doctest::Approx(97));
  CHECK_FALSE(getPosition().isPlaying);
  CHECK_FALSE(follower.isLocked(timeSeconds));
}

TEST_CASE_FIXTURE(ClockSender, "ticks with one timestamp give the maximum tempo") {
  for (int tick = 0; tick < kTicksPerBar; ++tick) sendMessage(MidiMessage::kClock);
  CHECK(getPosition().bpm == doctest::Approx(999));
}

}  // namespace
}  // namespace gatefold::test
