#include <doctest/doctest.h>

#include "recording/PhraseFinder.h"

namespace gatefold::test {
namespace {

// `edgeBeats` alternates between touch-down and lift.
std::vector<GestureSample> createTouches(std::initializer_list<double> edgeBeats) {
  std::vector<GestureSample> samples;
  for (const double beats : edgeBeats)
    samples.push_back({beats, beats / 2, 0.5, 0.5, samples.size() % 2 == 0});
  return samples;
}

TEST_CASE("no touch gives no phrase") {
  CHECK_FALSE(findLastPhrase({}, 10, 8));
}

TEST_CASE("a phrase extends back to the last untouched bar") {
  CHECK(findLastPhrase(createTouches({1, 2, 9, 10, 14, 15}), 25, 24) == BeatRange{8, 8});
}

TEST_CASE("a phrase includes the unfinished bar of a held touch") {
  CHECK(findLastPhrase(createTouches({5}), 13, 12) == BeatRange{4, 12});
}

TEST_CASE("a touch from bar line to bar line is a one-bar phrase despite rounding error") {
  CHECK(findLastPhrase(createTouches({4 - 1e-9, 8 + 1e-9}), 10, 8) == BeatRange{4, 4});
}

TEST_CASE("a tap of no duration on a bar line touches that bar") {
  CHECK(findLastPhrase(createTouches({4, 4}), 10, 8) == BeatRange{4, 4});
}

TEST_CASE("a bar that has not begun is not part of the phrase") {
  CHECK(findLastPhrase(createTouches({4}), 8, 8) == BeatRange{4, 4});
}

TEST_CASE("a phrase is aligned to the latest bar line") {
  CHECK(findLastPhrase(createTouches({2, 3}), 7, 5.5) == BeatRange{1.5, 4});
}

TEST_CASE("a host bar of over 4 beats is split into recording bars") {
  CHECK(findLastPhrase(createTouches({12, 12.5}), 13, 7) == BeatRange{11, 4});
}

TEST_CASE("a phrase is limited to the last 16 bars") {
  CHECK(findLastPhrase(createTouches({0}), 101, 100) == BeatRange{40, 64});
}

TEST_CASE("a touch older than 16 bars gives no phrase") {
  CHECK_FALSE(findLastPhrase(createTouches({1, 2}), 65, 64));
}

}  // namespace
}  // namespace gatefold::test
