#pragma once

#include <jsi/jsi.h>

namespace gatefold {

// Returns the `EngineBinding` of src/services/engine/engineBinding.ts. Its functions ignore `this`
// and hold no JSI value, so they can be copied to another runtime.
//
// A host may destroy the instance at any time, even before this call. The functions then have no
// effect and return default or empty values: an exception would end the process and its other
// instances.
facebook::jsi::Object createEngineBinding(facebook::jsi::Runtime& runtime, double instanceId);

}  // namespace gatefold
