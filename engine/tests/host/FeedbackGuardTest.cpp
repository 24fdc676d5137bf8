#include <doctest/doctest.h>

#include "host/FeedbackGuard.h"

namespace gatefold::test {
namespace {

constexpr double kBlockSeconds = 0.005;
constexpr double kRerouteSeconds = 0.2;

// A stream that has rendered its first block.
struct GuardedStream {
  FeedbackGuard guard;
  double timeSeconds = 0;

  GuardedStream() { renderBlock(); }

  // Returns whether the block used the input.
  bool renderBlock(double gapSeconds = 0, double durationSeconds = kBlockSeconds) {
    timeSeconds += durationSeconds + gapSeconds;
    return guard.admitBlock(timeSeconds, durationSeconds);
  }

  void reportSafeRoute() {
    guard.checkRoute([] { return true; });
  }

  void reportUnsafeRoute() {
    guard.checkRoute([] { return false; });
  }
};

TEST_CASE_FIXTURE(GuardedStream, "the input is blocked until the route is checked") {
  CHECK_FALSE(renderBlock());
}

TEST_CASE_FIXTURE(GuardedStream, "the first block requests a route check") {
  CHECK(guard.isRouteCheckPending());
}

TEST_CASE_FIXTURE(GuardedStream, "a safe route admits the input") {
  reportSafeRoute();
  CHECK(renderBlock());
}

TEST_CASE_FIXTURE(GuardedStream, "an unsafe route blocks the input without a gap") {
  reportSafeRoute();
  reportUnsafeRoute();
  CHECK_FALSE(renderBlock());
}

TEST_CASE_FIXTURE(GuardedStream, "an unsafe route is not checked again without a gap") {
  reportUnsafeRoute();
  renderBlock();
  CHECK_FALSE(guard.isRouteCheckPending());
}

TEST_CASE_FIXTURE(GuardedStream, "the first block after a gap has no input") {
  reportSafeRoute();
  CHECK_FALSE(renderBlock(kRerouteSeconds));
}

TEST_CASE_FIXTURE(GuardedStream, "a route check after a gap restores the input") {
  renderBlock(kRerouteSeconds);
  reportSafeRoute();
  CHECK(renderBlock());
}

TEST_CASE_FIXTURE(GuardedStream, "a gap during a route check invalidates its result") {
  guard.checkRoute([this] {
    renderBlock(kRerouteSeconds);
    return true;
  });
  CHECK_FALSE(renderBlock());
}

TEST_CASE_FIXTURE(GuardedStream, "callback jitter is not a gap") {
  reportSafeRoute();
  CHECK(renderBlock(FeedbackGuard::kMaxGapSeconds / 2));
}

TEST_CASE_FIXTURE(GuardedStream, "a larger block size is not a gap") {
  reportSafeRoute();
  CHECK(renderBlock(0, 4096 / 44100.0));
}

}  // namespace
}  // namespace gatefold::test
