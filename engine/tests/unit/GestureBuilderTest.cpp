#include <doctest/doctest.h>

#include "format/RecordingCodec.h"
#include "recording/GestureBuilder.h"
#include "tests/support/RandomSource.h"
#include "tests/support/TestData.h"

namespace gatefold::test {
namespace {

using Points = std::vector<RecordingPoint>;

Gesture buildFromPerformance(const Points& performance, double startBeats, double durationBeats,
                             double bpm = 120) {
  std::vector<GestureSample> samples;
  for (const RecordingPoint& point : performance) {
    samples.push_back({point.tBeats, point.tBeats * 60 / bpm, point.x, point.y, point.isTouching});
  }
  return buildGesture(samples, startBeats, durationBeats, BeatMode::beat);
}

// An independent statement of the playback rule.
RecordingPoint interpolatePoints(const Points& points, double beats) {
  const auto next =
      std::partition_point(points.begin(), points.end(),
                           [beats](const RecordingPoint& point) { return point.tBeats <= beats; });
  const RecordingPoint& previous = *std::prev(next);
  if (next == points.end() || !next->isTouching || !previous.isTouching) return previous;
  const double fraction = (beats - previous.tBeats) / (next->tBeats - previous.tBeats);
  return {beats, std::lerp(previous.x, next->x, fraction), std::lerp(previous.y, next->y, fraction),
          true};
}

// Returns a number that differs between the two sides of any edge.
int getRegionIndex(const RecordingPoint& point) {
  return point.isTouching ? 2 * getZoneIndex(point.x) + (point.y > kReverseThreshold ? 1 : 0) : -1;
}

bool isWithinPointRate(const Points& points, double bpm = 120) {
  for (std::size_t index = 60; index < points.size(); ++index) {
    if (points[index].tBeats - points[index - 60].tBeats <= bpm / 60) return false;
  }
  return true;
}

TEST_CASE("a take's length is rounded to bars, trimming less than one late beat") {
  const std::vector<std::pair<double, int>> cases = {{1, 4},   {4.99, 4}, {5 - 1e-9, 8}, {7.8, 8},
                                                     {8.4, 8}, {64, 64},  {70, 64}};
  for (const auto& [durationBeats, expectedBeats] : cases) {
    CHECK(buildFromPerformance({}, 0, durationBeats).lengthBeats == expectedBeats);
  }
}

TEST_CASE("a take with no samples has one lifted point at beat 0") {
  CHECK(buildFromPerformance({}, 3, 4).points == Points{{0, 0.5, 0.5, false}});
}

TEST_CASE("the position before the start becomes the point at beat 0") {
  CHECK(buildFromPerformance({{1, 0.1, 0.1, true}, {2, 0.3, 0.4, true}}, 8, 4).points ==
        Points{{0, 0.3, 0.4, true}});
}

TEST_CASE("trimming removes the points after the bar line") {
  CHECK(buildFromPerformance({{0, 0.3, 0.4, true}, {4.2, 0.3, 0.4, false}}, 0, 4.5).points.size() ==
        1);
}

TEST_CASE("padding ignores samples after the take has stopped") {
  CHECK(buildFromPerformance({{0, 0.3, 0.4, true}, {3, 0.3, 0.4, false}}, 0, 2).points.size() == 1);
}

TEST_CASE("unchanged samples are skipped") {
  const Points performance = {
      {0, 0.3, 0.4, true}, {1, 0.3, 0.4, true}, {2, 0.3, 0.4, false}, {3, 0.9, 0.9, false}};
  CHECK(buildFromPerformance(performance, 0, 4).points == Points{performance[0], performance[2]});
}

TEST_CASE("crossing a zone edge gives the old and the new position at one time") {
  CHECK(buildFromPerformance({{0, 0.39, 0.4, true}, {0.01, 0.41, 0.4, true}}, 0, 4).points ==
        Points{{0, 0.39, 0.4, true}, {0.01, 0.39, 0.4, true}, {0.01, 0.41, 0.4, true}});
}

TEST_CASE("crossing the reverse threshold gives the old and the new position at one time") {
  CHECK(buildFromPerformance({{0, 0.5, 0.85, true}, {0.01, 0.5, 0.86, true}}, 0, 4).points ==
        Points{{0, 0.5, 0.85, true}, {0.01, 0.5, 0.85, true}, {0.01, 0.5, 0.86, true}});
}

TEST_CASE("a lift and a touch-down on one beat are both kept") {
  Points performance;
  SUBCASE("as a new engage") {
    performance = {{0, 0.3, 0.4, true}, {1, 0.3, 0.4, false}, {1, 0.3, 0.4, true}};
  }
  SUBCASE("as a tap") {
    performance = {{0, 0.5, 0.5, false}, {1, 0.3, 0.4, true}, {1, 0.3, 0.4, false}};
  }
  CHECK(buildFromPerformance(performance, 0, 4).points == performance);
}

TEST_CASE("a hold does not drift toward the next move") {
  const Gesture gesture = buildFromPerformance({{0, 0.5, 0.2, true}, {3, 0.5, 0.7, true}}, 0, 4);
  CHECK(interpolatePoints(gesture.points, 2.99).y == 0.2);
}

TEST_CASE("an event on a line gets the line's exact time") {
  const double startBeats = 1000.1;
  const Gesture gesture =
      buildFromPerformance({{startBeats + 2.0 / 3 + 1e-10, 0.5, 0.5, true}}, startBeats, 4);
  CHECK(gesture.points.back().tBeats == 2.0 / 3);
}

TEST_CASE("a 240 Hz drag is thinned to 60 points a second with its shape and edges intact") {
  Points performance;
  for (int index = 0; index < 960; ++index) {
    const double beats = index / 120.0;
    performance.push_back(
        {beats, 0.5 + 0.49 * std::sin(beats * 1.3), 0.5 + 0.49 * std::cos(beats * 2), true});
  }
  const Gesture gesture = buildFromPerformance(performance, 0, 8);

  CHECK(isWithinPointRate(gesture.points));
  for (const RecordingPoint& expected : performance) {
    const RecordingPoint actual = interpolatePoints(gesture.points, expected.tBeats + 1e-5);
    REQUIRE(getRegionIndex(actual) == getRegionIndex(expected));
    REQUIRE(std::hypot(actual.x - expected.x, actual.y - expected.y) < 0.015);
  }
}

TEST_CASE("25 taps a second all keep their times") {
  Points performance;
  for (int index = 0; index < 200; ++index)
    performance.push_back({index * 0.0401, 0.5, 0.5, index % 2 == 0});
  CHECK(buildFromPerformance(performance, 0, 8).points == performance);
}

TEST_CASE("a state that lasts after a burst of edges begins at its exact time") {
  for (std::uint32_t seed = 1; seed <= 50; ++seed) {
    CAPTURE(seed);
    RandomSource random(seed);
    Points performance;
    Points lastingStates;
    for (double beats = 0.1; beats < 14;) {
      performance.push_back({beats, random.drawReal(), random.drawReal(), random.drawBool(0.7)});
      const bool isLasting = random.drawBool(0.01);
      if (isLasting) lastingStates.push_back(performance.back());
      beats += isLasting ? 0.4 : random.drawReal(0.001, 0.01);
    }
    const Gesture gesture = buildFromPerformance(performance, 0, 16);

    REQUIRE(isWithinPointRate(gesture.points));
    for (const RecordingPoint& expected : lastingStates) {
      for (const double offsetBeats : {1e-5, 0.39}) {
        const RecordingPoint actual =
            interpolatePoints(gesture.points, expected.tBeats + offsetBeats);
        REQUIRE(getRegionIndex(actual) == getRegionIndex(expected));
      }
    }
  }
}

TEST_CASE("65,536 samples at the slowest tempo give a gesture that the decoder accepts") {
  RandomSource random(1);
  Points performance;
  for (int index = 0; index < 65536; ++index)
    performance.push_back({index / 1024.0, 0.55, random.drawReal(0, 0.86), true});
  const Gesture gesture = buildFromPerformance(performance, 0, 64, 20);

  CHECK(isWithinPointRate(gesture.points, 20));
  CHECK(decodeRecording(encodeRecording({"id", "Dense", std::nullopt, gesture})));
}

}  // namespace
}  // namespace gatefold::test
