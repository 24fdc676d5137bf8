#pragma once

#include <string>

#include "tests/support/RandomRenderer.h"

namespace gatefold::test {

// Each returns a description of the first violation, or an empty string.

// Releases every source and checks that the engine becomes idle.
std::string verifyRelease(Engine& engine, RandomRenderer& renderer);
// Renders `seconds` with random actions of every kind between blocks, then calls `verifyRelease`.
std::string runRandomSession(Engine& engine, RandomRenderer& renderer, RandomSource& random,
                             double seconds);

}  // namespace gatefold::test
