// Exports of the Engine methods that a plugin or standalone shell calls.

#include "bindings/c/Instance.h"

namespace gatefold::c_binding {

extern "C" {

// The embedder implements the two listeners.
[[clang::import_name("reportParameter")]]
void reportParameter(Instance* instance, ParameterId id, double value, GesturePhase phase);

[[clang::import_name("reportNote")]]
void reportNote(Instance* instance, const char* deviceId, bool isNoteOn, int channel, int note,
                int velocity);

[[clang::export_name("createInstance")]]
Instance* createInstance() {
  auto* instance = new Instance();
  instance->engine.setParameterListener(
      [instance](ParameterId id, double value, GesturePhase phase) {
        reportParameter(instance, id, value, phase);
      });
  instance->engine.setNoteListener([instance](const std::string& deviceId, MidiMessage message) {
    reportNote(instance, deviceId.c_str(), message.isNoteOn(), message.getChannel(), message.data1,
               message.data2);
  });
  return instance;
}

[[clang::export_name("destroyInstance")]]
void destroyInstance(Instance* instance) {
  delete instance;
}

[[clang::export_name("prepare")]]
bool prepare(Instance* instance, double sampleRate, int channelCount) {
  return instance->engine.prepare(sampleRate, channelCount);
}

[[clang::export_name("reset")]]
void reset(Instance* instance) {
  instance->engine.reset();
}

[[clang::export_name("setBypassed")]]
void setBypassed(Instance* instance, bool isBypassed) {
  instance->engine.setBypassed(isBypassed);
}

[[clang::export_name("isBypassed")]]
bool isBypassed(Instance* instance) {
  return instance->engine.isBypassed();
}

// Renders in place. The arguments after `hasHost` are the fields of HostPosition.
[[clang::export_name("beginBlock")]]
void beginBlock(Instance* instance, float* left, float* right, int frameCount, bool hasHost,
                bool isPlaying, double bpm, double beat, double beatsPerBar, double barStartBeat) {
  const AudioBlock block{{left, right}, {left, right}, frameCount};
  const HostPosition host{isPlaying, bpm, beat, beatsPerBar, barStartBeat};
  instance->engine.beginBlock(block, hasHost ? &host : nullptr);
}

[[clang::export_name("applyMidiBytes")]]
void applyMidiBytes(Instance* instance, int frameOffset, const std::uint8_t* bytes,
                    std::size_t length) {
  instance->engine.applyMidiBytes(frameOffset, {bytes, length});
}

[[clang::export_name("applyMidiWords")]]
void applyMidiWords(Instance* instance, int frameOffset, const std::uint32_t* words,
                    std::size_t wordCount) {
  instance->engine.applyMidiWords(frameOffset, {words, wordCount});
}

[[clang::export_name("applyParameter")]]
void applyParameter(Instance* instance, int frameOffset, std::uint32_t address, double value) {
  instance->engine.applyParameter(frameOffset, address, value);
}

[[clang::export_name("endBlock")]]
void endBlock(Instance* instance) {
  instance->engine.endBlock();
}

[[clang::export_name("setHostParameter")]]
void setHostParameter(Instance* instance, std::uint32_t address, double value) {
  instance->engine.setHostParameter(address, value);
}

[[clang::export_name("getHostParameter")]]
double getHostParameter(Instance* instance, std::uint32_t address) {
  return instance->engine.getHostParameter(address);
}

[[clang::export_name("saveState")]]
std::size_t saveState(Instance* instance) {
  return instance->storeResult(instance->engine.saveState());
}

[[clang::export_name("restoreState")]]
bool restoreState(Instance* instance, const std::uint8_t* state, std::size_t length) {
  return instance->engine.restoreState({state, length});
}

[[clang::export_name("handleWindowClosed")]]
void handleWindowClosed(Instance* instance) {
  instance->engine.handleWindowClosed();
}

[[clang::export_name("connectMidiDevice")]]
int connectMidiDevice(Instance* instance, const char* deviceId, std::size_t length) {
  return instance->engine.connectMidiDevice({deviceId, length});
}

[[clang::export_name("disconnectMidiDevice")]]
void disconnectMidiDevice(Instance* instance, int port) {
  instance->engine.disconnectMidiDevice(port);
}

[[clang::export_name("receiveMidiBytes")]]
void receiveMidiBytes(Instance* instance, int port, const std::uint8_t* bytes, std::size_t length,
                      double timeSeconds) {
  instance->engine.receiveMidiBytes(port, {bytes, length}, timeSeconds);
}

[[clang::export_name("receiveMidiWords")]]
void receiveMidiWords(Instance* instance, int port, const std::uint32_t* words,
                      std::size_t wordCount, double timeSeconds) {
  instance->engine.receiveMidiWords(port, {words, wordCount}, timeSeconds);
}

[[clang::export_name("setBlockTime")]]
void setBlockTime(Instance* instance, double timeSeconds) {
  instance->engine.setBlockTime(timeSeconds);
}

[[clang::export_name("setInputMuted")]]
void setInputMuted(Instance* instance, bool isMuted) {
  instance->engine.setInputMuted(isMuted);
}

}  // extern "C"

}  // namespace gatefold::c_binding
