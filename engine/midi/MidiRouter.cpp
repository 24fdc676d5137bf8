#include "midi/MidiRouter.h"

#include "control/PadGeometry.h"

namespace gatefold {
namespace {

constexpr double kMaxDataValue = 127;
constexpr int kSwitchOnValue = 64;
constexpr int kOmniChannel = 0;
constexpr double kLongPressSeconds = 0.4;

}  // namespace

bool MidiRouter::SwitchControl::applyValue(bool isPressed, bool isOn, double seconds) {
  if (isPressed) {
    pressSeconds_ = seconds;
    return !isOn;
  }
  const bool isLongPress = pressSeconds_ && seconds - *pressSeconds_ >= kLongPressSeconds;
  pressSeconds_.reset();
  return isOn && !isLongPress;
}

void MidiRouter::routeEvent(const MidiEvent& event) {
  const MidiMessage message = event.message;
  const int channel = message.getChannel();
  if (message.isNoteOn()) {
    routeNoteOn({event.port, channel, message.data1}, message.data2);
  } else if (message.isNoteOff()) {
    sources_.releaseNotes({event.port, channel, message.data1});
  } else if (message.isControlChange()) {
    routeControlChange(event.port, channel, message.data1, message.data2);
  }
}

void MidiRouter::releasePort(std::optional<int> port) {
  releaseHeldControls({port});
}

void MidiRouter::routeNoteOn(NoteKey key, int velocity) {
  if (player_.recallAssignment({key.channel, key.note})) return;
  const int triggerChannel = settings_.getInteger(ParameterId::triggerChannel);
  const int lowNote = settings_.getInteger(ParameterId::highlightLowNote);
  const int highNote = settings_.getInteger(ParameterId::highlightHighNote);
  if (triggerChannel != kOmniChannel && triggerChannel != key.channel) return;
  if (key.note < lowNote || key.note > highNote) return;
  sources_.pressNote(key, getZoneCenter((key.note - lowNote) % kZoneCount),
                     velocity / kMaxDataValue);
}

void MidiRouter::routeControlChange(int port, int channel, int controller, int value) {
  if (controller == MidiMessage::kAllNotesOffController) {
    releaseHeldControls({port, channel});
    return;
  }
  if (controller == MidiMessage::kAllSoundOffController) {
    releaseHeldControls({port, channel});
    player_.handleRequest(PlayRequest::stop);
    sources_.setLatchedPoint(std::nullopt);
    sources_.cancelReleaseWaits();
    return;
  }

  const int mapping = (channel - 1) * 128 + controller;
  const auto isMapped = [&](ParameterId ccId) { return settings_.getInteger(ccId) == mapping; };
  const double level = value / kMaxDataValue;
  const bool isPressed = value >= kSwitchOnValue;
  if (isMapped(ParameterId::ccX)) parameters_.setValue(ParameterId::x, level);
  if (isMapped(ParameterId::ccY)) parameters_.setValue(ParameterId::y, level);
  if (isMapped(ParameterId::ccIntensity)) parameters_.setValue(ParameterId::intensity, level);
  if (isMapped(ParameterId::ccMix)) parameters_.setValue(ParameterId::mix, level);
  if (isMapped(ParameterId::ccEngage)) {
    parameters_.setValue(ParameterId::engage, isPressed ? 1 : 0);
    engageKey_ = isPressed ? std::optional(NoteKey{port, channel, controller}) : std::nullopt;
  }
  if (isMapped(ParameterId::ccLatch)) {
    const bool isOn = settings_.isOn(ParameterId::latch);
    parameters_.setValue(ParameterId::latch,
                         latchSwitch_.applyValue(isPressed, isOn, clock_.getSeconds()) ? 1 : 0);
  }
  if (isMapped(ParameterId::ccPlay)) {
    const bool isOn = playSwitch_.applyValue(isPressed, player_.isPlayOn(), clock_.getSeconds());
    player_.handleRequest(toPlayRequest(isOn));
  }
}

void MidiRouter::releaseHeldControls(const NoteFilter& filter) {
  if (engageKey_ && filter.matchesKey(*engageKey_)) {
    engageKey_.reset();
    parameters_.setValue(ParameterId::engage, 0);
    sources_.releaseSource(PadSource::automation);
  }
  sources_.releaseNotes(filter);
}

}  // namespace gatefold
