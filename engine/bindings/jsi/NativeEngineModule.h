#pragma once

#include <GatefoldSpecsJSI.h>

#include <memory>

namespace facebook::react {

// Implements src/specs/NativeEngine.ts for iOS and Android.
class NativeEngineModule : public NativeEngineCxxSpec<NativeEngineModule> {
 public:
  explicit NativeEngineModule(std::shared_ptr<CallInvoker> jsInvoker);

  jsi::Object createBinding(jsi::Runtime& runtime, double instanceId);
};

}  // namespace facebook::react
