// Exports of the Engine methods that the app calls.

#include <algorithm>

#include "bindings/c/Instance.h"

namespace gatefold::c_binding {

extern "C" {

[[clang::export_name("getResultData")]]
const std::uint8_t* getResultData(Instance* instance) {
  return instance->result.data();
}

[[clang::export_name("sendTouch")]]
void sendTouch(Instance* instance, double x, double y, bool isDown) {
  instance->engine.sendTouch(x, y, isDown);
}

// `values` receives one number per status field.
[[clang::export_name("readStatus")]]
void readStatus(Instance* instance, double* values) {
  visitStatusFields(instance->engine.readStatus(),
                    [&](const char*, auto value) { *values++ = static_cast<double>(value); });
}

[[clang::export_name("setParameter")]]
void setParameter(Instance* instance, ParameterId id, double value) {
  instance->engine.setParameter(id, value);
}

// `values` receives one number per parameter.
[[clang::export_name("readParameters")]]
void readParameters(Instance* instance, double* values) {
  std::ranges::copy(instance->engine.readParameters(), values);
}

[[clang::export_name("isPristine")]]
bool isPristine(Instance* instance) {
  return instance->engine.isPristine();
}

[[clang::export_name("setMidiInputEnabled")]]
void setMidiInputEnabled(Instance* instance, const char* deviceId, std::size_t length,
                         bool isEnabled) {
  instance->engine.setMidiInputEnabled({deviceId, length}, isEnabled);
}

[[clang::export_name("readMidiInputs")]]
std::size_t readMidiInputs(Instance* instance) {
  return instance->storeResult(instance->engine.readMidiInputs());
}

[[clang::export_name("setRecording")]]
void setRecording(Instance* instance, bool isOn) {
  instance->engine.setRecording(isOn);
}

[[clang::export_name("keepLastPhrase")]]
bool keepLastPhrase(Instance* instance) {
  return instance->engine.keepLastPhrase();
}

[[clang::export_name("readTakes")]]
std::size_t readTakes(Instance* instance) {
  return instance->storeResult(instance->engine.readTakes());
}

[[clang::export_name("removeTake")]]
void removeTake(Instance* instance, std::uint32_t takeId) {
  instance->engine.removeTake(takeId);
}

[[clang::export_name("selectRecording")]]
void selectRecording(Instance* instance, const char* id, std::size_t length) {
  instance->engine.selectRecording({id, length});
}

[[clang::export_name("recallRecording")]]
void recallRecording(Instance* instance, const char* id, std::size_t length) {
  instance->engine.recallRecording({id, length});
}

[[clang::export_name("readSelectedRecordingId")]]
std::size_t readSelectedRecordingId(Instance* instance) {
  return instance->storeResult(instance->engine.readSelectedRecordingId());
}

[[clang::export_name("readPlayingRecordingId")]]
std::size_t readPlayingRecordingId(Instance* instance) {
  return instance->storeResult(instance->engine.readPlayingRecordingId());
}

[[clang::export_name("setBank")]]
bool setBank(Instance* instance, const std::uint8_t* bank, std::size_t length) {
  return instance->engine.setBank({bank, length});
}

[[clang::export_name("loadRecording")]]
bool loadRecording(Instance* instance, const std::uint8_t* recording, std::size_t length) {
  return instance->engine.loadRecording({recording, length});
}

[[clang::export_name("readInstanceRecordings")]]
std::size_t readInstanceRecordings(Instance* instance) {
  return instance->storeResult(instance->engine.readInstanceRecordings());
}

[[clang::export_name("releaseInstanceRecording")]]
void releaseInstanceRecording(Instance* instance, const char* id, std::size_t length) {
  instance->engine.releaseInstanceRecording({id, length});
}

[[clang::export_name("removeRecording")]]
void removeRecording(Instance* instance, const char* id, std::size_t length) {
  instance->engine.removeRecording({id, length});
}

[[clang::export_name("setLearnMode")]]
void setLearnMode(Instance* instance, LearnMode mode) {
  instance->engine.setLearnMode(mode);
}

[[clang::export_name("setDemoLoopEnabled")]]
void setDemoLoopEnabled(Instance* instance, bool isEnabled) {
  instance->engine.setDemoLoopEnabled(isEnabled);
}

[[clang::export_name("tapTempo")]]
void tapTempo(Instance* instance, double timeSeconds) {
  instance->engine.tapTempo(timeSeconds);
}

[[clang::export_name("setDownbeat")]]
void setDownbeat(Instance* instance) {
  instance->engine.setDownbeat();
}

[[clang::export_name("nudgeClock")]]
void nudgeClock(Instance* instance, double offsetSeconds) {
  instance->engine.nudgeClock(offsetSeconds);
}

}  // extern "C"

}  // namespace gatefold::c_binding
