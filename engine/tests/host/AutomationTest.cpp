#include <doctest/doctest.h>

#include "tests/support/TestHost.h"

namespace gatefold::test {
namespace {

struct Report {
  double value;
  GesturePhase phase;

  bool operator==(const Report&) const = default;
};

// A host that records each report and echoes it, as an AUParameterTree's value observer does.
struct RecordingHost : PreparedHost {
  RecordingHost() {
    engine.setParameterListener([this](ParameterId id, double value, GesturePhase phase) {
      reports[toIndex(id)].push_back({value, phase});
      engine.setHostParameter(toIndex(id), value);
    });
  }
  const std::vector<Report>& getReports(ParameterId id) const { return reports[toIndex(id)]; }

  std::array<std::vector<Report>, kParameterCount> reports;
};

// An unquantized full-depth gate on a constant input, whose output leaves 1 as soon as it engages.
struct FreeGateHost : PreparedHost {
  FreeGateHost() {
    inputSignal = getConstantSample;
    selectGate();
    engine.setParameter(ParameterId::quantize, 0);
    engine.setHostParameter(toIndex(ParameterId::y), 1);
  }
};

TEST_CASE("a host event within a block takes effect at its frame") {
  std::function<void(Engine&, std::int64_t)> applyEvent;
  SUBCASE("automation") {
    applyEvent = [](Engine& engine, std::int64_t offset) {
      engine.applyParameter(offset, toIndex(ParameterId::engage), 1);
    };
  }
  SUBCASE("MIDI bytes") {
    applyEvent = [](Engine& engine, std::int64_t offset) {
      engine.applyMidiBytes(offset, Bytes{0x90, 64, 127});
    };
  }
  SUBCASE("UMP words") {
    applyEvent = [](Engine& engine, std::int64_t offset) {
      engine.applyMidiWords(offset, std::array{0x2090407FU});
    };
  }
  FreeGateHost splitHost;
  Signal expected = splitHost.renderBlock(333);
  const Signal tail = splitHost.renderBlock(667, [&] { applyEvent(splitHost.engine, 0); });
  expected.insert(expected.end(), tail.begin(), tail.end());

  FreeGateHost host;
  const Signal actual = host.renderBlock(1000, [&] { applyEvent(host.engine, 333); });
  CHECK(actual[332] == 1);
  CHECK(actual[334] < 1);
  CHECK(measureMaxDifference(actual, expected) < 0.00001);
}

TEST_CASE_FIXTURE(FreeGateHost, "an event before the block takes effect at its first frame") {
  const Signal output =
      renderBlock(100, [&] { engine.applyParameter(INT64_MIN, toIndex(ParameterId::engage), 1); });
  CHECK(output[1] < 1);
}

TEST_CASE_FIXTURE(FreeGateHost, "an event after the block takes effect at the next block") {
  const Signal output =
      renderBlock(100, [&] { engine.applyParameter(INT64_MAX, toIndex(ParameterId::engage), 1); });
  CHECK(output.back() == 1);
  CHECK(renderBlock(100)[1] < 1);
}

TEST_CASE_FIXTURE(RecordingHost, "a touch is reported as one gesture on X, Y and Engage") {
  using enum GesturePhase;
  engine.sendTouch(0.25, 0.5, true);
  engine.sendTouch(0.75, 1, true);
  liftFinger();
  CHECK(getReports(ParameterId::x) ==
        std::vector<Report>{{0.25, begin}, {0.25, change}, {0.75, change}, {0.75, end}});
  CHECK(getReports(ParameterId::y) ==
        std::vector<Report>{{0.5, begin}, {0.5, change}, {1, change}, {1, end}});
  CHECK(getReports(ParameterId::engage) ==
        std::vector<Report>{{1, begin}, {1, change}, {0, change}, {0, end}});
}

TEST_CASE_FIXTURE(RecordingHost, "the echo of a touch does not move the automated position") {
  engine.setHostParameter(toIndex(ParameterId::x), getZoneCenter(kQuarterZone));
  engine.setHostParameter(toIndex(ParameterId::engage), 1);
  pressZone(kSixteenthZone);
  renderBeats(1);
  liftFinger();
  renderBeats(1.5);
  CHECK(engine.readStatus().isEngaged);
  CHECK(engine.readStatus().divisionIndex == kQuarterZone);
}

TEST_CASE_FIXTURE(RecordingHost, "the host's own changes are not reported back") {
  engine.setHostParameter(toIndex(ParameterId::mix), 0.3);
  renderBlock(100, [&] { engine.applyParameter(50, toIndex(ParameterId::mix), 0.6); });
  engine.restoreState(encodeHostState({}));
  CHECK(getReports(ParameterId::mix).empty());
}

TEST_CASE_FIXTURE(RecordingHost, "a fader that is pushed by the other is reported too") {
  engine.setParameter(ParameterId::minHz, 20);
  REQUIRE_FALSE(getReports(ParameterId::maxHz).empty());
  CHECK(getReports(ParameterId::maxHz).back().value == doctest::Approx(20.1));
}

TEST_CASE_FIXTURE(RecordingHost, "a setup parameter is not reported") {
  engine.setParameter(ParameterId::triggerChannel, 3);
  CHECK(getReports(ParameterId::triggerChannel).empty());
}

TEST_CASE_FIXTURE(PreparedHost, "automation reaches the app through the settings revision") {
  const std::uint32_t initialRevision = engine.readStatus().settingsRevision;
  renderBlock(100, [&] { engine.applyParameter(50, toIndex(ParameterId::intensity), 0.4); });
  CHECK(engine.readStatus().settingsRevision != initialRevision);
  CHECK(engine.readParameters()[toIndex(ParameterId::intensity)] == 0.4);
}

TEST_CASE_FIXTURE(PreparedHost, "non-finite parameter values are ignored on every path") {
  for (const ParameterInfo& info : kParameters) {
    for (const double value : {NAN, INFINITY, -INFINITY}) {
      engine.setParameter(info.id, value);
      engine.setHostParameter(toIndex(info.id), value);
      renderBlock(8, [&] { engine.applyParameter(4, toIndex(info.id), value); });
    }
  }
  CHECK(engine.readParameters() == getDefaultParameterValues());
}

TEST_CASE_FIXTURE(PreparedHost, "out-of-range automation is clamped") {
  engine.setHostParameter(toIndex(ParameterId::curve), -7);
  CHECK(engine.getHostParameter(toIndex(ParameterId::curve)) == -1);
}

TEST_CASE_FIXTURE(PreparedHost, "an unknown parameter address is ignored") {
  constexpr std::uint64_t kUnknownAddress = (1ULL << 32) + toIndex(ParameterId::mix);
  engine.setHostParameter(kUnknownAddress, 0.5);
  renderBlock(8, [&] { engine.applyParameter(0, kUnknownAddress, 0.5); });
  CHECK(engine.getHostParameter(kUnknownAddress) == 0);
  CHECK(engine.readParameters() == getDefaultParameterValues());
}

}  // namespace
}  // namespace gatefold::test
