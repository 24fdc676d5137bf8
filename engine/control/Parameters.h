#pragma once

#include <array>
#include <cstddef>
#include <cstdint>
#include <optional>
#include <string_view>

namespace gatefold {

// Hosts store these values as automation addresses and host state stores them as keys:
// append new ids, and never renumber.
enum class ParameterId : std::uint32_t {
  x = 0,
  y = 1,
  engage = 2,
  play = 3,
  fxMode = 4,
  beatMode = 5,
  quantize = 6,
  latch = 7,
  riseFall = 8,
  curve = 9,
  intensity = 10,
  retrigger = 11,
  minHz = 12,
  maxHz = 13,
  standaloneBpm = 14,
  triggerChannel = 15,
  highlightLowNote = 16,
  highlightHighNote = 17,
  catchLate = 18,
  releaseOnGrid = 19,
  capture = 20,
  reverse = 21,
  mix = 22,
  followMidiClock = 23,
  ccX = 24,
  ccY = 25,
  ccEngage = 26,
  ccPlay = 27,
  ccLatch = 28,
  ccIntensity = 29,
  ccMix = 30,
};

enum class FxMode : std::uint8_t { roll, gate };
enum class BeatMode : std::uint8_t { beat, freeHz };
enum class CaptureMode : std::uint8_t { last, next };
enum class ReverseMode : std::uint8_t { top, never, always };

// Values of every kind but `continuous` and `frequency` are rounded to integers.
enum class ParameterKind : std::uint8_t { continuous, frequency, toggle, choice, integer };

enum class ParameterScope : std::uint8_t {
  performance,  // Automatable; not stored as a setting.
  sound,        // Automatable and stored.
  setup,        // Stored; hidden from the host.
};

struct ParameterInfo {
  ParameterId id;
  const char* key;
  const char* displayName;
  ParameterKind kind;
  ParameterScope scope;
  double minimum;
  double maximum;
  double defaultValue;
  // Display names of the values 0 to `maximum` of a `choice`.
  std::array<const char*, 3> choiceNames{};

  constexpr bool isAutomatable() const { return scope != ParameterScope::setup; }
  constexpr bool isStored() const { return scope != ParameterScope::performance; }
};

// A CC mapping is stored as (channel - 1) * 128 + controller.
inline constexpr double kUnmappedCc = -1;
inline constexpr double kMaxCcMapping = 16 * 128 - 1;

// Indexed by ParameterId.
inline constexpr auto kParameters = [] {
  using enum ParameterId;
  using enum ParameterKind;
  using enum ParameterScope;
  return std::to_array<ParameterInfo>({
      {x, "x", "X", continuous, performance, 0, 1, 0.5},
      {y, "y", "Y", continuous, performance, 0, 1, 0.5},
      {engage, "engage", "Engage", toggle, performance, 0, 1, 0},
      {play, "play", "Play", toggle, performance, 0, 1, 0},
      {fxMode, "fxMode", "Mode", choice, sound, 0, 1, 0, {"Roll", "Trance Gate"}},
      {beatMode, "beatMode", "Beat mode", choice, sound, 0, 1, 0, {"Beat", "Free Hz"}},
      {quantize, "quantize", "Quantize", toggle, sound, 0, 1, 1},
      {latch, "latch", "Latch", toggle, sound, 0, 1, 0},
      {riseFall, "riseFall", "Rise / fall", continuous, sound, 0, 1, 0.1},
      {curve, "curve", "Curve", continuous, sound, -1, 1, 0},
      {intensity, "intensity", "Intensity", continuous, sound, 0, 1, 1},
      {retrigger, "retrigger", "Envelope retrigger", toggle, sound, 0, 1, 0},
      {minHz, "minHz", "Min Hz", frequency, sound, 0.1, 40, 1},
      {maxHz, "maxHz", "Max Hz", frequency, sound, 0.2, 40, 16},
      {standaloneBpm, "standaloneBpm", "BPM", continuous, setup, 40, 300, 120},
      {triggerChannel, "triggerChannel", "Trigger channel", integer, setup, 0, 16, 0},
      {highlightLowNote, "highlightLowNote", "Lowest highlight note", integer, setup, 0, 127, 60},
      {highlightHighNote, "highlightHighNote", "Top highlight note", integer, setup, 0, 127, 69},
      {catchLate, "catchLate", "Catch late touches", toggle, sound, 0, 1, 0},
      {releaseOnGrid, "releaseOnGrid", "Release on the beat", toggle, sound, 0, 1, 0},
      {capture, "capture", "Roll captures", choice, sound, 0, 1, 0, {"Last", "Next"}},
      {reverse, "reverse", "Reverse", choice, sound, 0, 2, 0, {"Top", "Never", "Always"}},
      {mix, "mix", "Mix", continuous, sound, 0, 1, 1},
      {followMidiClock, "followMidiClock", "Follow MIDI clock", toggle, setup, 0, 1, 0},
      {ccX, "ccX", "X CC", integer, setup, kUnmappedCc, kMaxCcMapping, kUnmappedCc},
      {ccY, "ccY", "Y CC", integer, setup, kUnmappedCc, kMaxCcMapping, kUnmappedCc},
      {ccEngage, "ccEngage", "Engage CC", integer, setup, kUnmappedCc, kMaxCcMapping, kUnmappedCc},
      {ccPlay, "ccPlay", "Play CC", integer, setup, kUnmappedCc, kMaxCcMapping, kUnmappedCc},
      {ccLatch, "ccLatch", "Latch CC", integer, setup, kUnmappedCc, kMaxCcMapping, kUnmappedCc},
      {ccIntensity, "ccIntensity", "Intensity CC", integer, setup, kUnmappedCc, kMaxCcMapping,
       kUnmappedCc},
      {ccMix, "ccMix", "Mix CC", integer, setup, kUnmappedCc, kMaxCcMapping, kUnmappedCc},
  });
}();

inline constexpr std::size_t kParameterCount = kParameters.size();

// Indexed by ParameterId.
using ParameterValues = std::array<double, kParameterCount>;

constexpr std::size_t toIndex(ParameterId id) {
  return static_cast<std::size_t>(id);
}

constexpr ParameterValues getDefaultParameterValues() {
  ParameterValues values{};
  for (const ParameterInfo& info : kParameters) values[toIndex(info.id)] = info.defaultValue;
  return values;
}

constexpr std::optional<ParameterId> findParameterByKey(std::string_view key) {
  for (const ParameterInfo& info : kParameters) {
    if (key == info.key) return info.id;
  }
  return std::nullopt;
}

constexpr std::optional<ParameterId> findParameterByAddress(std::uint64_t address) {
  if (address >= kParameterCount) return std::nullopt;
  return static_cast<ParameterId>(address);
}

}  // namespace gatefold
