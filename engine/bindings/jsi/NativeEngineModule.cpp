#include "bindings/jsi/NativeEngineModule.h"

#include <utility>

#include "bindings/jsi/EngineBinding.h"

namespace facebook::react {

NativeEngineModule::NativeEngineModule(std::shared_ptr<CallInvoker> jsInvoker)
    : NativeEngineCxxSpec(std::move(jsInvoker)) {}

jsi::Object NativeEngineModule::createBinding(jsi::Runtime& runtime, double instanceId) {
  return gatefold::createEngineBinding(runtime, instanceId);
}

}  // namespace facebook::react
