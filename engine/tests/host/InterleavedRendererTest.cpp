#include <doctest/doctest.h>

#include <cstddef>
#include <vector>

#include "host/InterleavedRenderer.h"

namespace gatefold::test {
namespace {

using Samples = std::vector<float>;

constexpr std::size_t kChannelCount = InterleavedRenderer::kChannelCount;
constexpr std::size_t kFrameCount = 480;

// Every sample is distinct and nonzero.
Samples createRamp(std::size_t frameCount) {
  Samples samples(frameCount * kChannelCount);
  for (std::size_t index = 0; index < samples.size(); ++index) {
    samples[index] = static_cast<float>(index + 1) / static_cast<float>(samples.size());
  }
  return samples;
}

struct RendererFixture {
  RendererFixture() { REQUIRE(renderer.prepare(48000)); }

  Samples renderFrames(const Samples& input, std::size_t frameCount = kFrameCount) {
    Samples output(frameCount * kChannelCount, -1.0f);
    renderer.render(input, output, 0.0);
    return output;
  }

  Engine engine;
  InterleavedRenderer renderer{engine};
};

TEST_CASE_FIXTURE(RendererFixture, "interleaved audio of any length passes an idle engine") {
  for (const std::size_t frameCount : {1, 192, 1024, 1025, 5000}) {
    CAPTURE(frameCount);
    const Samples input = createRamp(frameCount);
    CHECK(renderFrames(input, frameCount) == input);
  }
}

TEST_CASE_FIXTURE(RendererFixture, "a short interleaved input is padded with silence") {
  const Samples input = createRamp(100);
  Samples expected = input;
  expected.resize(kFrameCount * kChannelCount);

  CHECK(renderFrames(input) == expected);
}

TEST_CASE_FIXTURE(RendererFixture, "muting the interleaved input silences its next sample") {
  const Samples input = createRamp(kFrameCount);
  renderFrames(input);

  renderer.setInputMuted(true);

  CHECK(renderFrames(input) == Samples(input.size()));
}

TEST_CASE_FIXTURE(RendererFixture, "muting one renderer does not mute the next on its engine") {
  const Samples input = createRamp(kFrameCount);
  renderer.setInputMuted(true);
  renderFrames(input);
  InterleavedRenderer nextRenderer(engine);
  REQUIRE(nextRenderer.prepare(48000));

  Samples output(input.size());
  nextRenderer.render(input, output, 0.0);

  CHECK(output == input);
}

}  // namespace
}  // namespace gatefold::test
