#include <doctest/doctest.h>

#include "format/HostState.h"
#include "tests/support/TestData.h"

namespace gatefold::test {
namespace {

constexpr std::size_t kVersionOffset = 4;
// The first stored parameter is fxMode.
constexpr std::size_t kFirstParameterIdOffset = 12;

// Returns the content of fixtures/state/version1.bin.
HostState createFixtureState() {
  HostState state;
  state.parameters[toIndex(ParameterId::fxMode)] = 1;
  state.parameters[toIndex(ParameterId::latch)] = 1;
  state.parameters[toIndex(ParameterId::intensity)] = 0.4;
  state.parameters[toIndex(ParameterId::ccMix)] = 135;
  state.midiInputs = {{"keys", true}, {"pads", false}};
  state.selectedRecordingId = "sweep";
  state.latchedPoint = {0.25, 0.75};
  state.isPlayOn = true;
  state.playbackStartBeat = -4;
  state.recordings = {createSweepRecording("sweep", {{10, 36}})};
  state.takes = {{7, {4, BeatMode::freeHz, {{0, 0.5, 0.125, true}}}}};
  return state;
}

TEST_CASE("host state survives a round trip") {
  for (const HostState& state : {HostState(), createFixtureState()}) {
    CHECK(decodeHostState(encodeHostState(state)) == state);
  }
}

TEST_CASE("the version 1 host state fixture decodes") {
  CHECK(decodeHostState(readFixture("state/version1.bin")) == createFixtureState());
}

TEST_CASE("host state without the Feel and CC parameters opens with their defaults") {
  HostState expected = createFixtureState();
  expected.parameters[toIndex(ParameterId::ccMix)] = kUnmappedCc;
  CHECK(decodeHostState(readFixture("state/version1-basic-parameters.bin")) == expected);
}

TEST_CASE("an unknown parameter id is skipped") {
  Bytes bytes = encodeHostState(HostState());
  bytes[kFirstParameterIdOffset] = 200;
  CHECK(decodeHostState(replaceChecksum(bytes)) == HostState());
}

TEST_CASE("performance parameters are not stored") {
  HostState state;
  state.parameters[toIndex(ParameterId::engage)] = 1;
  CHECK(decodeHostState(encodeHostState(state)) == HostState());
}

TEST_CASE("host state with any bit flipped is refused") {
  const Bytes original = encodeHostState(createFixtureState());
  for (std::size_t bitIndex = 0; bitIndex < original.size() * 8; ++bitIndex) {
    Bytes bytes = original;
    bytes[bitIndex / 8] ^= 1 << (bitIndex % 8);
    REQUIRE_FALSE(decodeHostState(bytes));
  }
}

TEST_CASE("truncated host state is refused even with a matching checksum") {
  Bytes bytes = encodeHostState(createFixtureState());
  while (!bytes.empty()) {
    bytes.pop_back();
    REQUIRE_FALSE(decodeHostState(replaceChecksum(bytes)));
  }
}

TEST_CASE("host state of an unknown version is refused") {
  Bytes bytes = encodeHostState(HostState());
  bytes[kVersionOffset] = 2;
  CHECK_FALSE(decodeHostState(replaceChecksum(bytes)));
}

TEST_CASE("host state with an invalid value is refused") {
  HostState state = createFixtureState();
  SUBCASE("parameter out of range") {
    state.parameters[toIndex(ParameterId::curve)] = 1.5;
  }
  SUBCASE("NaN parameter") {
    state.parameters[toIndex(ParameterId::mix)] = NAN;
  }
  SUBCASE("fractional choice") {
    state.parameters[toIndex(ParameterId::reverse)] = 0.5;
  }
  SUBCASE("latched point outside the pad") {
    state.latchedPoint = {-0.1, 0};
  }
  SUBCASE("infinite start beat") {
    state.playbackStartBeat = INFINITY;
  }
  SUBCASE("duplicate take id") {
    state.takes.push_back(state.takes.front());
  }
  CHECK_FALSE(decodeHostState(encodeHostState(state)));
}

}  // namespace
}  // namespace gatefold::test
