#pragma once

#include <cstdint>
#include <optional>
#include <span>
#include <string>
#include <vector>

#include "control/Parameters.h"
#include "recording/Recording.h"

namespace gatefold {

struct MidiInputSetting {
  std::string deviceId;
  bool isEnabled = true;

  bool operator==(const MidiInputSetting&) const = default;
};

struct LatchedPoint {
  double x = 0;
  double y = 0;

  bool operator==(const LatchedPoint&) const = default;
};

// What a host stores in its project for one instance.
struct HostState {
  // Parameters that are not stored, or that the state lacks, decode to their defaults.
  ParameterValues parameters = getDefaultParameterValues();
  std::vector<MidiInputSetting> midiInputs;
  std::string selectedRecordingId;
  std::optional<LatchedPoint> latchedPoint;
  bool isPlayOn = false;
  // Absent while Play waits for its bar.
  std::optional<double> playbackStartBeat;
  // At most a full bank and the selected recording, with unique ids.
  std::vector<Recording> recordings;
  std::vector<Take> takes;

  bool operator==(const HostState&) const = default;
};

// The layouts are in docs/formats.md. These functions allocate, so they are not for the audio
// thread.
std::vector<std::uint8_t> encodeMidiInputList(std::span<const MidiInputSetting> midiInputs);
std::vector<std::uint8_t> encodeHostState(const HostState& state);
// Returns nullopt if `bytes` is damaged or of an unknown version.
std::optional<HostState> decodeHostState(std::span<const std::uint8_t> bytes);

}  // namespace gatefold
