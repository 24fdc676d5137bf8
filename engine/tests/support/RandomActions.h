#pragma once

#include "host/Engine.h"
#include "tests/support/RandomSource.h"

namespace gatefold::test {

// Calls one of `actions`, each with equal probability. Never allocates.
template <typename... Actions>
void runRandomAction(RandomSource& random, Actions... actions) {
  const int chosenIndex = random.drawInteger(0, sizeof...(actions) - 1);
  int index = 0;
  const auto runIfChosen = [&](auto& action) {
    if (index++ == chosenIndex) action();
  };
  (runIfChosen(actions), ...);
}

struct ParameterChange {
  ParameterId id;
  double value;
};

// A few of the values are out of range or not finite. These three never allocate.
ParameterChange drawParameterChange(RandomSource& random);
MidiMessage drawMidiMessage(RandomSource& random);
std::uint32_t toUmpWord(MidiMessage message);

// Each makes a random call of the kind that one of a shell's threads makes.
void performTouchAction(Engine& engine, RandomSource& random);
void performAppAction(Engine& engine, RandomSource& random);
void performMidiAction(Engine& engine, RandomSource& random, double timeSeconds);
// Returns false if the engine refuses state that it has saved.
bool performStateAction(Engine& engine, RandomSource& random);

// Ends whatever drives the pad, as a user would: lift, note-offs, and Engage, Latch and Play off.
// Also stops Record. Renders a block of 0 frames, so the caller must own the audio thread.
void releaseAllSources(Engine& engine);
void discardTakes(Engine& engine);

}  // namespace gatefold::test
