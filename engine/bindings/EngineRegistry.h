#pragma once

#include <memory>

#include "host/Engine.h"

namespace gatefold {

// Returns the `instanceId` that a shell passes to the instance's React Native surface. The registry
// holds weak references, so the shell remains the owner. Not for the audio thread.
int registerEngine(const std::shared_ptr<Engine>& engine);

// Returns null if `instanceId` is unknown or its engine is destroyed. Not for the audio thread.
std::shared_ptr<Engine> findEngine(int instanceId);

}  // namespace gatefold
