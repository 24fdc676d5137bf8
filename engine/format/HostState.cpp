#include "format/HostState.h"

#include <algorithm>
#include <cmath>

#include "format/Crc32.h"
#include "format/RecordingCodec.h"

namespace gatefold {
namespace {

constexpr std::uint32_t kStateMagic = 0x54534647;  // "GFST".
constexpr std::uint32_t kStateVersion = 1;

// Encoded sizes in bytes.
constexpr std::size_t kChecksumSize = 4;
constexpr std::size_t kParameterSize = 12;
constexpr std::size_t kMinMidiInputSize = 5;

bool isValidParameterValue(const ParameterInfo& info, double value) {
  const bool isContinuous =
      info.kind == ParameterKind::continuous || info.kind == ParameterKind::frequency;
  return value >= info.minimum && value <= info.maximum &&
         (isContinuous || value == std::round(value));
}

ParameterValues readParameters(ByteReader& reader) {
  ParameterValues values = getDefaultParameterValues();
  const std::size_t count = reader.readCount(kParameterSize);
  for (std::size_t index = 0; index < count; ++index) {
    const std::optional<ParameterId> id = findParameterByAddress(reader.readUint32());
    const double value = reader.readDouble();
    // An unknown id belongs to a later release.
    if (!id) continue;
    const ParameterInfo& info = kParameters[toIndex(*id)];
    reader.failUnless(info.isStored() && isValidParameterValue(info, value));
    values[toIndex(*id)] = value;
  }
  return values;
}

void writeParameters(ByteWriter& writer, const ParameterValues& values) {
  writer.writeCount(std::count_if(kParameters.begin(), kParameters.end(),
                                  [](const ParameterInfo& info) { return info.isStored(); }));
  for (const ParameterInfo& info : kParameters) {
    if (!info.isStored()) continue;
    writer.writeUint32(static_cast<std::uint32_t>(info.id));
    writer.writeDouble(values[toIndex(info.id)]);
  }
}

std::vector<MidiInputSetting> readMidiInputList(ByteReader& reader) {
  std::vector<MidiInputSetting> midiInputs(reader.readCount(kMinMidiInputSize));
  for (MidiInputSetting& input : midiInputs) {
    input.deviceId = reader.readString();
    input.isEnabled = reader.readBool();
  }
  return midiInputs;
}

void writeMidiInputList(ByteWriter& writer, std::span<const MidiInputSetting> midiInputs) {
  writer.writeCount(midiInputs.size());
  for (const MidiInputSetting& input : midiInputs) {
    writer.writeString(input.deviceId);
    writer.writeBool(input.isEnabled);
  }
}

}  // namespace

std::vector<std::uint8_t> encodeMidiInputList(std::span<const MidiInputSetting> midiInputs) {
  ByteWriter writer;
  writeMidiInputList(writer, midiInputs);
  return writer.releaseBytes();
}

std::vector<std::uint8_t> encodeHostState(const HostState& state) {
  ByteWriter writer;
  writer.writeUint32(kStateMagic);
  writer.writeUint32(kStateVersion);
  writeParameters(writer, state.parameters);
  writeMidiInputList(writer, state.midiInputs);
  writer.writeString(state.selectedRecordingId);
  writer.writeBool(state.latchedPoint.has_value());
  if (state.latchedPoint) {
    writer.writeDouble(state.latchedPoint->x);
    writer.writeDouble(state.latchedPoint->y);
  }
  writer.writeBool(state.isPlayOn);
  writer.writeBool(state.playbackStartBeat.has_value());
  if (state.playbackStartBeat) writer.writeDouble(*state.playbackStartBeat);
  writeRecordingList(writer, state.recordings);
  writeTakeList(writer, state.takes);
  writer.writeUint32(computeCrc32(writer.getBytes()));
  return writer.releaseBytes();
}

std::optional<HostState> decodeHostState(std::span<const std::uint8_t> bytes) {
  if (bytes.size() < kChecksumSize) return std::nullopt;
  const std::span<const std::uint8_t> content = bytes.first(bytes.size() - kChecksumSize);
  const std::uint32_t checksum = ByteReader(bytes.last(kChecksumSize)).readUint32();
  if (checksum != computeCrc32(content)) return std::nullopt;

  ByteReader reader(content);
  reader.failUnless(reader.readUint32() == kStateMagic);
  reader.failUnless(reader.readUint32() == kStateVersion);

  HostState state;
  state.parameters = readParameters(reader);
  state.midiInputs = readMidiInputList(reader);
  state.selectedRecordingId = reader.readString();
  if (reader.readBool()) {
    const double x = reader.readDoubleInRange(0, 1);
    const double y = reader.readDoubleInRange(0, 1);
    state.latchedPoint = LatchedPoint{x, y};
  }
  state.isPlayOn = reader.readBool();
  if (reader.readBool()) state.playbackStartBeat = reader.readDouble();
  state.recordings =
      readRecordingList(reader, kMaxRecordingCount + 1, kMaxBankPoints + kMaxRecordingPoints);
  state.takes = readTakeList(reader);
  if (!reader.isComplete()) return std::nullopt;
  return state;
}

}  // namespace gatefold
