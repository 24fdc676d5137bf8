#include <doctest/doctest.h>

#include "tests/support/TestHost.h"

namespace gatefold::test {
namespace {

// Far more events than any queue holds.
constexpr int kFloodEventCount = 50'000;

// A standalone engine with one MIDI device.
struct DeviceHost : PreparedHost {
  DeviceHost() { isStandalone = true; }

  void sendDeviceMidi(const Bytes& bytes) { engine.receiveMidiBytes(port, bytes, 0); }
  void holdNote() {
    sendDeviceMidi({0x90, 64, 100});
    REQUIRE(isEngagedAfterOneBeat());
  }
  void floodMidiQueue() {
    for (int index = 0; index < kFloodEventCount; ++index) sendDeviceMidi({0x90, 10, 100});
  }
  bool isEngagedAfterOneBeat() {
    renderBeats(1);
    return engine.readStatus().isEngaged;
  }

  int port = engine.connectMidiDevice("pads");
};

TEST_CASE_FIXTURE(DeviceHost, "a full touch queue does not lose the lift") {
  pressZone(kEighthZone);
  REQUIRE(isEngagedAfterOneBeat());
  for (int index = 0; index < kFloodEventCount; ++index) pressZone(kEighthZone + index % 3);
  liftFinger();
  CHECK_FALSE(isEngagedAfterOneBeat());
}

TEST_CASE_FIXTURE(DeviceHost, "a full touch queue ends at the finger's latest position") {
  for (int index = 0; index < kFloodEventCount; ++index) {
    pressZone(kEighthZone);
    liftFinger();
  }
  pressZone(kSixteenthZone);
  CHECK(isEngagedAfterOneBeat());
  CHECK(engine.readStatus().divisionIndex == kSixteenthZone);
}

TEST_CASE_FIXTURE(DeviceHost, "a full MIDI queue does not lose the release of a held note") {
  holdNote();
  floodMidiQueue();
  SUBCASE("by a note-off") {
    sendDeviceMidi({0x80, 64, 0});
  }
  SUBCASE("by All Notes Off") {
    sendDeviceMidi({0xB0, 123, 0});
  }
  SUBCASE("by unplugging the device") {
    engine.disconnectMidiDevice(port);
  }
  SUBCASE("by disabling the device") {
    engine.setMidiInputEnabled("pads", false);
  }
  floodMidiQueue();
  CHECK_FALSE(isEngagedAfterOneBeat());
}

TEST_CASE_FIXTURE(DeviceHost, "a note played and released while no audio runs is not stuck") {
  sendDeviceMidi({0x90, 64, 100});
  floodMidiQueue();
  sendDeviceMidi({0x80, 64, 0});
  CHECK_FALSE(isEngagedAfterOneBeat());
}

TEST_CASE_FIXTURE(DeviceHost, "a full MIDI queue does not lose All Sound Off") {
  latchZone(kEighthZone);
  REQUIRE(isEngagedAfterOneBeat());
  floodMidiQueue();
  sendDeviceMidi({0xB0, 120, 0});
  CHECK_FALSE(isEngagedAfterOneBeat());
}

TEST_CASE_FIXTURE(DeviceHost, "notes play again after the MIDI queue has overflowed") {
  floodMidiQueue();
  renderBeats(1);
  sendDeviceMidi({0x90, 64, 100});
  CHECK(isEngagedAfterOneBeat());
}

TEST_CASE_FIXTURE(DeviceHost, "unplugging a MIDI device keeps another device's note") {
  holdNote();
  const int otherPort = engine.connectMidiDevice("keys");
  engine.receiveMidiBytes(otherPort, Bytes{0x90, 64, 100}, 0);
  engine.disconnectMidiDevice(otherPort);
  CHECK(isEngagedAfterOneBeat());
}

TEST_CASE_FIXTURE(DeviceHost, "unplugging a MIDI device keeps the latch") {
  engine.setParameter(ParameterId::latch, 1);
  holdNote();
  engine.disconnectMidiDevice(port);
  CHECK(isEngagedAfterOneBeat());
}

TEST_CASE_FIXTURE(DeviceHost, "a split message is not affected by another device's bytes") {
  sendDeviceMidi({0x90, 64});
  engine.receiveMidiBytes(engine.connectMidiDevice("keys"), Bytes{0xB0, 7}, 0);
  sendDeviceMidi({100});
  CHECK(isEngagedAfterOneBeat());
}

}  // namespace
}  // namespace gatefold::test
