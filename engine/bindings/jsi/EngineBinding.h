#pragma once

#include <jsi/jsi.h>

namespace gatefold {

// Returns the `EngineBinding` of src/services/engine/engineBinding.ts for a registered instance, or
// throws a JavaScript error. Its functions ignore `this` and hold no JSI value, so they can be
// copied to another runtime. They do not keep the instance alive: once it is destroyed they have no
// effect and return default or empty values.
facebook::jsi::Object createEngineBinding(facebook::jsi::Runtime& runtime, double instanceId);

}  // namespace gatefold
