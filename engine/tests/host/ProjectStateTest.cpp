#include <doctest/doctest.h>

#include "tests/support/TestHost.h"

namespace gatefold::test {
namespace {

constexpr int kFadeFrameCount = 240;

// Stops the transport, resets the plugin and renders the project from its start. The result
// omits the first 5 ms, which fade from whatever was sounding before.
Signal renderBounce(TestHost& host) {
  const HostPosition stopped = {.bpm = TestHost::kBpm};
  host.engine.reset();
  host.engine.beginBlock({}, &stopped);
  host.engine.endBlock();
  host.frame = 0;
  host.renderBlock(kFadeFrameCount);
  return host.renderBeats(12);
}

TEST_CASE("a reopened project sounds the same with no library and no window") {
  PreparedHost original;
  original.engine.setParameter(ParameterId::intensity, 0.4);
  original.renderBeats(1);
  SUBCASE("saved while latched") {
    original.latchZone(kSixteenthZone, 0.7);
  }
  SUBCASE("saved while a recording plays") {
    original.engine.loadRecording(encodeRecording(createSweepRecording("sweep")));
    original.engine.recallRecording("sweep");
  }
  original.renderBeats(5.3);

  PreparedHost reopened;
  REQUIRE(reopened.engine.restoreState(original.engine.saveState()));
  PreparedHost idle;
  const Signal expected = renderBounce(original);
  REQUIRE(measureMaxDifference(expected, renderBounce(idle)) > 0.1);
  CHECK(measureMaxDifference(renderBounce(reopened), expected) < 0.00001);
}

TEST_CASE("state restored before the engine is prepared is kept") {
  HostState state;
  state.parameters[toIndex(ParameterId::latch)] = 1;
  state.parameters[toIndex(ParameterId::intensity)] = 0.4;
  state.latchedPoint = {getZoneCenter(kEighthZone), 0.5};
  TestHost host;
  REQUIRE(host.engine.restoreState(encodeHostState(state)));

  host.prepareEngine(96000);
  host.renderBeats(1);
  CHECK(host.engine.readStatus().isEngaged);
  CHECK(decodeHostState(host.engine.saveState()) == state);
}

TEST_CASE("state is restored and saved unchanged while no audio runs") {
  const Bytes fixture = readFixture("state/version1.bin");
  Engine engine;
  REQUIRE(engine.restoreState(fixture));
  HostState saved = decodeHostState(engine.saveState()).value();
  const HostState expected = decodeHostState(fixture).value();
  // A take's id is unique within its instance only.
  saved.takes.at(0).id = expected.takes.at(0).id;
  CHECK(saved == expected);
}

TEST_CASE("a setting changed while no audio runs is saved") {
  Engine engine;
  engine.setParameter(ParameterId::intensity, 0.4);
  CHECK(decodeHostState(engine.saveState()).value().parameters[toIndex(ParameterId::intensity)] ==
        0.4);
}

TEST_CASE_FIXTURE(PreparedHost, "damaged state is refused and the instance keeps what it had") {
  latchZone(kEighthZone);
  renderBeats(1);
  const Bytes expected = engine.saveState();
  Bytes damaged = readFixture("state/version1.bin");
  damaged.resize(damaged.size() - 10);

  CHECK_FALSE(engine.restoreState(replaceChecksum(damaged)));
  renderBeats(1);
  CHECK(engine.saveState() == expected);
}

TEST_CASE_FIXTURE(PreparedHost, "restoring idle state ends the effect") {
  SUBCASE("while latched") {
    latchZone(kEighthZone);
  }
  SUBCASE("while playing") {
    engine.loadRecording(encodeRecording(createHoldRecording("hold", kEighthZone)));
    engine.recallRecording("hold");
  }
  renderBeats(1);
  REQUIRE(engine.readStatus().isEngaged);
  engine.restoreState(encodeHostState({}));
  renderBlock(1);
  CHECK_FALSE(engine.readStatus().isEngaged);
}

TEST_CASE_FIXTURE(PreparedHost, "a finger that is down is not saved") {
  pressZone(kEighthZone);
  renderBeats(1);
  PreparedHost reopened;
  REQUIRE(reopened.engine.restoreState(engine.saveState()));
  reopened.renderBeats(1);
  CHECK_FALSE(reopened.engine.readStatus().isEngaged);
}

TEST_CASE("a restored instance is not pristine, even with default settings") {
  Engine engine;
  REQUIRE(engine.isPristine());
  engine.restoreState(encodeHostState({}));
  CHECK_FALSE(engine.isPristine());
}

struct HostWithTake : PreparedHost {
  HostWithTake() {
    engine.setRecording(true);
    renderBeats(1);
    pressZone(kEighthZone);
    renderBeats(7);
    engine.setRecording(false);
  }
};

TEST_CASE_FIXTURE(HostWithTake, "an unsaved take is carried in host state") {
  SUBCASE("with audio running") {
    renderBlock(kBlockSize);
  }
  SUBCASE("with no audio after the stop") {}
  Engine reopened;
  REQUIRE(reopened.restoreState(engine.saveState()));

  const std::vector<Take> takes = decodeTakeList(reopened.readTakes());
  REQUIRE(takes.size() == 1);
  CHECK(takes[0].gesture.lengthBeats == 8);
  CHECK(takes[0].gesture.points.back() == RecordingPoint{1, getZoneCenter(kEighthZone), 1, true});
}

TEST_CASE_FIXTURE(HostWithTake, "a removed take leaves host state") {
  renderBlock(kBlockSize);
  engine.removeTake(decodeTakeList(engine.readTakes()).at(0).id);
  CHECK(decodeHostState(engine.saveState()).value().takes.empty());
}

TEST_CASE_FIXTURE(HostWithTake, "a restore neither drops nor duplicates an unsaved take") {
  renderBlock(kBlockSize);
  SUBCASE("of the instance's own state") {
    engine.restoreState(engine.saveState());
  }
  SUBCASE("of a preset with no takes") {
    engine.restoreState(encodeHostState({}));
  }
  CHECK(decodeTakeList(engine.readTakes()).size() == 1);
}

TEST_CASE(
    "the state of an instance with a full project and a different full bank can be restored") {
  const auto createFullBank = [](int channel) {
    std::vector<Recording> recordings;
    for (int note = 0; note < 20; ++note) {
      recordings.push_back(
          createHoldRecording(std::to_string(channel * 128 + note), 0, {{channel, note}}));
      recordings.back().gesture.points.resize(kMaxRecordingPoints);
    }
    return recordings;
  };
  HostState state;
  state.recordings = createFullBank(1);
  Engine engine;
  REQUIRE(engine.setBank(encodeBank(createFullBank(2))));
  REQUIRE(engine.restoreState(encodeHostState(state)));
  CHECK(Engine().restoreState(engine.saveState()));
}

}  // namespace
}  // namespace gatefold::test
