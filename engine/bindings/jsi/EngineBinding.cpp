#include "bindings/jsi/EngineBinding.h"

#include <climits>
#include <functional>
#include <memory>
#include <utility>

#include "bindings/EngineRegistry.h"
#include "bindings/jsi/JsiConversions.h"
#include "format/HostState.h"
#include "format/RecordingCodec.h"

namespace gatefold {
namespace {

// Defines host functions on `target`. react-native-worklets copies a host function's closure to the
// UI runtime, so a closure holds no JSI value and uses only the runtime that it is called with.
class BindingBuilder {
 public:
  BindingBuilder(jsi::Runtime& runtime, jsi::Object& target, std::weak_ptr<Engine> engine)
      : runtime_(runtime), target_(target), engine_(std::move(engine)) {}

  void defineCommand(const char* name, void (*command)(Engine&, const JsiArguments&)) {
    defineFunction(name, [weakEngine = engine_, command](
                             jsi::Runtime& runtime, const jsi::Value& /*thisValue*/,
                             const jsi::Value* values, std::size_t count) {
      if (const auto engine = weakEngine.lock())
        command(*engine, JsiArguments(runtime, {values, count}));
      return jsi::Value::undefined();
    });
  }

  // `fallback` is the result once the instance is destroyed.
  template <typename Result, typename Query>
  void defineQuery(const char* name, Result fallback, Query query) {
    defineFunction(name, [weakEngine = engine_, fallback, query](
                             jsi::Runtime& runtime, const jsi::Value& /*thisValue*/,
                             const jsi::Value* values, std::size_t count) {
      const auto engine = weakEngine.lock();
      if (!engine) return toJsiValue(runtime, fallback);
      return toJsiValue(runtime, query(*engine, JsiArguments(runtime, {values, count})));
    });
  }

  // Defines a query that calls an Engine `method` with no parameters.
  template <typename Result, typename Method>
  void defineMethod(const char* name, Result fallback, Method method) {
    defineQuery(name, std::move(fallback),
                [method](Engine& engine, const JsiArguments& /*arguments*/) {
                  return std::invoke(method, engine);
                });
  }

 private:
  void defineFunction(const char* name, jsi::HostFunctionType function) {
    const auto propertyName = jsi::PropNameID::forAscii(runtime_, name);
    target_.setProperty(
        runtime_, propertyName,
        jsi::Function::createFromHostFunction(runtime_, propertyName, 0, std::move(function)));
  }

  jsi::Runtime& runtime_;
  jsi::Object& target_;
  std::weak_ptr<Engine> engine_;
};

void definePadFunctions(BindingBuilder& builder) {
  builder.defineCommand("sendTouch", [](Engine& engine, const JsiArguments& arguments) {
    engine.sendTouch(arguments.getNumber(0), arguments.getNumber(1), arguments.getBool(2));
  });
  builder.defineMethod("readStatus", Status(), &Engine::readStatus);
}

void defineSettingsFunctions(BindingBuilder& builder) {
  builder.defineCommand("setParameter", [](Engine& engine, const JsiArguments& arguments) {
    engine.setParameter(arguments.getParameterId(0), arguments.getNumber(1));
  });
  builder.defineMethod("readParameters", getDefaultParameterValues(), &Engine::readParameters);
  builder.defineMethod("isPristine", false, &Engine::isPristine);
  builder.defineCommand("setMidiInputEnabled", [](Engine& engine, const JsiArguments& arguments) {
    engine.setMidiInputEnabled(arguments.getString(0), arguments.getBool(1));
  });
  builder.defineMethod("readMidiInputs", encodeMidiInputList({}), &Engine::readMidiInputs);
  builder.defineCommand("setLearnMode", [](Engine& engine, const JsiArguments& arguments) {
    constexpr auto kLastModeIndex = static_cast<std::uint32_t>(LearnMode::controller);
    engine.setLearnMode(static_cast<LearnMode>(arguments.getUnsignedInteger(0, kLastModeIndex)));
  });
}

void defineTakeFunctions(BindingBuilder& builder) {
  builder.defineCommand("setRecording", [](Engine& engine, const JsiArguments& arguments) {
    engine.setRecording(arguments.getBool(0));
  });
  builder.defineMethod("keepLastPhrase", false, &Engine::keepLastPhrase);
  builder.defineMethod("readTakes", encodeTakeList({}), &Engine::readTakes);
  builder.defineCommand("removeTake", [](Engine& engine, const JsiArguments& arguments) {
    engine.removeTake(arguments.getUnsignedInteger(0));
  });
}

void defineRecordingFunctions(BindingBuilder& builder) {
  builder.defineCommand("selectRecording", [](Engine& engine, const JsiArguments& arguments) {
    engine.selectRecording(arguments.getString(0));
  });
  builder.defineCommand("recallRecording", [](Engine& engine, const JsiArguments& arguments) {
    engine.recallRecording(arguments.getString(0));
  });
  builder.defineMethod("readSelectedRecordingId", std::string(), &Engine::readSelectedRecordingId);
  builder.defineMethod("readPlayingRecordingId", std::string(), &Engine::readPlayingRecordingId);
  builder.defineQuery("setBank", false, [](Engine& engine, const JsiArguments& arguments) {
    return engine.setBank(arguments.getBytes(0));
  });
  builder.defineQuery("loadRecording", false, [](Engine& engine, const JsiArguments& arguments) {
    return engine.loadRecording(arguments.getBytes(0));
  });
  builder.defineMethod("readInstanceRecordings", encodeRecordingList({}),
                       &Engine::readInstanceRecordings);
  builder.defineCommand("releaseInstanceRecording",
                        [](Engine& engine, const JsiArguments& arguments) {
                          engine.releaseInstanceRecording(arguments.getString(0));
                        });
  builder.defineCommand("removeRecording", [](Engine& engine, const JsiArguments& arguments) {
    engine.removeRecording(arguments.getString(0));
  });
}

void defineStandaloneFunctions(BindingBuilder& builder) {
  builder.defineCommand("setDemoLoopEnabled", [](Engine& engine, const JsiArguments& arguments) {
    engine.setDemoLoopEnabled(arguments.getBool(0));
  });
  builder.defineCommand("tapTempo", [](Engine& engine, const JsiArguments& arguments) {
    engine.tapTempo(arguments.getNumber(0));
  });
  builder.defineCommand("setDownbeat", [](Engine& engine, const JsiArguments& /*arguments*/) {
    engine.setDownbeat();
  });
  builder.defineCommand("nudgeClock", [](Engine& engine, const JsiArguments& arguments) {
    engine.nudgeClock(arguments.getNumber(0));
  });
}

}  // namespace

jsi::Object createEngineBinding(jsi::Runtime& runtime, double instanceId) {
  const bool isInRange = instanceId >= 1 && instanceId <= INT_MAX;
  if (!isInRange) throw jsi::JSError(runtime, "Invalid instanceId " + std::to_string(instanceId));

  jsi::Object binding(runtime);
  BindingBuilder builder(runtime, binding, findEngine(static_cast<int>(instanceId)));
  definePadFunctions(builder);
  defineSettingsFunctions(builder);
  defineTakeFunctions(builder);
  defineRecordingFunctions(builder);
  defineStandaloneFunctions(builder);
  return binding;
}

}  // namespace gatefold
