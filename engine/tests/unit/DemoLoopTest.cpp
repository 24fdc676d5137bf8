#include <doctest/doctest.h>

#include <algorithm>
#include <span>
#include <vector>

#include "demo/DemoLoop.h"
#include "tests/support/SignalMeasures.h"

namespace gatefold::test {
namespace {

// 120 BPM at 48 kHz.
constexpr double kBeatsPerFrame = 1.0 / 24000;

Signal renderMono(DemoLoop& loop, int frameCount, double startBeat,
                  double beatsPerFrame = kBeatsPerFrame) {
  Signal output(frameCount);
  float* const channel = output.data();
  loop.render(&channel, 1, frameCount, startBeat, beatsPerFrame);
  return output;
}

TEST_CASE("the demo loop peaks between 0.4 and 0.9 at every rate and tempo") {
  for (const double sampleRate : {8000, 44100, 192000}) {
    for (const double bpm : {40, 120, 999}) {
      DemoLoop loop;
      loop.prepare(sampleRate);
      const auto frameCount = static_cast<int>(sampleRate);
      const double peak = measurePeak(renderMono(loop, frameCount, -2.0, bpm / 60 / sampleRate));
      CHECK(peak > 0.4);
      CHECK(peak < 0.9);
    }
  }
}

TEST_CASE("the demo loop has no silent gap, so a gate is audible at any division") {
  DemoLoop loop;
  const Signal output = renderMono(loop, 96000, 0, kBeatsPerFrame / 3);
  for (std::size_t frame = 0; frame < output.size(); frame += 960) {
    REQUIRE(measurePeak(std::span(output).subspan(frame, 960)) > 0.05);
  }
}

TEST_CASE("the demo loop does not depend on the block size") {
  DemoLoop wholeLoop;
  DemoLoop splitLoop;
  const Signal expected = renderMono(wholeLoop, 37 * 1000, 0);
  Signal actual;
  while (actual.size() < expected.size()) {
    const Signal block =
        renderMono(splitLoop, 37, static_cast<double>(actual.size()) * kBeatsPerFrame);
    actual.insert(actual.end(), block.begin(), block.end());
  }
  CHECK(measureMaxDifference(actual, expected) == 0);
}

TEST_CASE("negative beats play the same demo pattern") {
  DemoLoop negativeLoop;
  DemoLoop positiveLoop;
  CHECK(measureMaxDifference(renderMono(negativeLoop, 48000, -5),
                             renderMono(positiveLoop, 48000, 11)) == 0);
}

TEST_CASE("a jump does not step the demo loop's output") {
  for (const double targetBeat : {0.0, 5.0, 8.5, 13.37}) {
    DemoLoop continuedLoop;
    renderMono(continuedLoop, 13000, 0);
    DemoLoop jumpedLoop = continuedLoop;
    CHECK(measureMaxDifference(renderMono(jumpedLoop, 1, targetBeat),
                               renderMono(continuedLoop, 1, 13000 * kBeatsPerFrame)) < 0.03);
  }
}

}  // namespace
}  // namespace gatefold::test
