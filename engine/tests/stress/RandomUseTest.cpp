#include <doctest/doctest.h>

#include <atomic>
#include <functional>
#include <thread>

#include "tests/support/RandomActions.h"
#include "tests/support/RandomRenderer.h"
#include "tests/support/RandomSession.h"

namespace gatefold::test {
namespace {

TEST_CASE("seeded random use keeps the output valid and leaves nothing stuck") {
  for (std::uint32_t seed = 1; seed <= 8; ++seed) {
    CAPTURE(seed);
    Engine engine;
    RandomRenderer renderer(engine, seed);
    RandomSource random(~seed);
    CHECK(runRandomSession(engine, renderer, random, 30) == "");
  }
}

TEST_CASE("touch, app, MIDI and state threads can all call while audio renders") {
  constexpr int kMinCallCount = 3000;
  Engine engine;
  RandomRenderer renderer(engine, 1);
  std::atomic<bool> isOutputValid = true;
  std::atomic<bool> isStateValid = true;
  const auto echoParameter = [&](ParameterId id, double value, GesturePhase) {
    engine.setHostParameter(toIndex(id), value);
  };
  const std::vector<std::function<void(RandomSource&)>> actions = {
      [&](RandomSource&) { isOutputValid = renderer.renderRandomBlock() && isOutputValid; },
      [&](RandomSource& random) { performTouchAction(engine, random); },
      [&](RandomSource& random) { performAppAction(engine, random); },
      // Android delivers each device's MIDI on a thread of its own.
      [&](RandomSource& random) { performMidiAction(engine, random, 0); },
      [&](RandomSource& random) { performMidiAction(engine, random, 0); },
      [&](RandomSource& random) {
        isStateValid = performStateAction(engine, random) && isStateValid;
        engine.setParameterListener(echoParameter);
        engine.setNoteListener([](const std::string&, MidiMessage) {});
      },
  };

  // Every thread runs until the slowest has made kMinCallCount calls, so all of them overlap.
  std::atomic<std::size_t> finishedCount = 0;
  std::vector<std::thread> threads;
  for (std::uint32_t index = 0; index < actions.size(); ++index) {
    threads.emplace_back([&, index] {
      RandomSource random(index);
      for (std::int64_t callCount = 1;
           finishedCount.load(std::memory_order_relaxed) < actions.size(); ++callCount) {
        actions[index](random);
        if (callCount == kMinCallCount) finishedCount.fetch_add(1, std::memory_order_relaxed);
        std::this_thread::yield();
      }
    });
  }
  for (std::thread& thread : threads) thread.join();

  CHECK(isOutputValid.load());
  CHECK(isStateValid.load());
  CHECK(verifyRelease(engine, renderer) == "");
}

}  // namespace
}  // namespace gatefold::test
