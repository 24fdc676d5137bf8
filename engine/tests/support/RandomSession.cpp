#include "tests/support/RandomSession.h"

#include "tests/support/RandomActions.h"

namespace gatefold::test {
namespace {

constexpr const char* kInvalidOutput = "the output or the status has a NaN or an overshoot";

}  // namespace

std::string verifyRelease(Engine& engine, RandomRenderer& renderer) {
  releaseAllSources(engine);
  engine.setDemoLoopEnabled(false);
  engine.setBypassed(false);
  if (!renderer.renderWithoutEvents(0.2)) return kInvalidOutput;

  const Status status = engine.readStatus();
  if (status.isEngaged || status.isWaiting || status.isLatched)
    return "the pad is stuck after the release";
  if (status.isPlaying || status.isRecording) return "Play or Record is stuck after the release";
  if (!renderer.isOutputEqualToInput())
    return "the output differs from the input after the release";
  return "";
}

std::string runRandomSession(Engine& engine, RandomRenderer& renderer, RandomSource& random,
                             double seconds) {
  // A quiet session lets long waits, takes and loops finish; a busy one makes fades overlap.
  const double actionProbability = random.drawBool() ? 0.02 : 0.4;
  const double endSeconds = renderer.getElapsedSeconds() + seconds;
  while (renderer.getElapsedSeconds() < endSeconds) {
    if (random.drawBool(actionProbability)) performTouchAction(engine, random);
    if (random.drawBool(actionProbability))
      performMidiAction(engine, random, renderer.getElapsedSeconds());
    if (random.drawBool(actionProbability / 2)) performAppAction(engine, random);
    if (random.drawBool(actionProbability / 50) && !performStateAction(engine, random)) {
      return "valid state or a valid bank was refused";
    }
    if (!renderer.renderRandomBlock()) return kInvalidOutput;
  }
  return verifyRelease(engine, renderer);
}

}  // namespace gatefold::test
