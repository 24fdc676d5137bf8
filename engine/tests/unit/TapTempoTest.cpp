#include <doctest/doctest.h>

#include <cmath>
#include <initializer_list>

#include "control/TapTempo.h"

namespace gatefold::test {
namespace {

std::optional<double> addTaps(std::initializer_list<double> tapSeconds) {
  TapTempo tapTempo;
  std::optional<double> bpm;
  for (const double seconds : tapSeconds) bpm = tapTempo.addTap(seconds);
  return bpm;
}

TEST_CASE("the first tap gives no tempo") {
  CHECK_FALSE(addTaps({0.5}));
}

TEST_CASE("the second tap gives the tempo of its interval") {
  CHECK(addTaps({0, 0.5}).value() == doctest::Approx(120));
}

TEST_CASE("uneven taps are averaged") {
  CHECK(addTaps({10, 10.52, 10.99, 11.47, 12}).value() == doctest::Approx(120));
}

TEST_CASE("a pause begins a new tap sequence") {
  CHECK_FALSE(addTaps({0, 0.5, 1, 4}));
}

TEST_CASE("a very different tap interval replaces the average") {
  CHECK(addTaps({0, 0.5, 1, 1.5, 2.5}).value() == doctest::Approx(60));
}

TEST_CASE("a contact bounce is ignored") {
  CHECK(addTaps({0, 0.5, 0.52, 1}).value() == doctest::Approx(120));
}

TEST_CASE("a tap at a non-finite time is ignored") {
  CHECK(addTaps({0, NAN, INFINITY, 0.5}).value() == doctest::Approx(120));
}

}  // namespace
}  // namespace gatefold::test
