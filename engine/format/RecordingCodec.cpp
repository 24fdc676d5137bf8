#include "format/RecordingCodec.h"

#include <set>
#include <string_view>

#include "format/Utf8.h"

namespace gatefold {
namespace {

constexpr std::uint32_t kBankMagic = 0x4B424647;  // "GFBK".
constexpr std::uint32_t kBankVersion = 1;

constexpr std::size_t kMaxNameCodePoints = 40;
constexpr MidiAssignment kUnassigned = {.channel = 0, .note = 0};

// Encoded sizes in bytes.
constexpr std::size_t kPointSize = 25;
constexpr std::size_t kMinStringSize = 4;
constexpr std::size_t kMinGestureSize = 9;
constexpr std::size_t kMinRecordingSize = 2 * kMinStringSize + 2 + kMinGestureSize;
constexpr std::size_t kMinTakeSize = 4 + kMinGestureSize;

Gesture readGesture(ByteReader& reader) {
  Gesture gesture;
  const std::uint32_t lengthBeats = reader.readUint32();
  reader.failUnless(lengthBeats > 0 && lengthBeats <= kMaxRecordingBeats &&
                    lengthBeats % kBeatsPerRecordingBar == 0);
  gesture.lengthBeats = static_cast<int>(lengthBeats);
  gesture.beatMode = reader.readBool() ? BeatMode::freeHz : BeatMode::beat;

  gesture.points.resize(reader.readCount(kPointSize, kMaxRecordingPoints));
  double previousBeats = 0;
  for (RecordingPoint& point : gesture.points) {
    point.tBeats = reader.readDoubleInRange(previousBeats, lengthBeats);
    point.x = reader.readDoubleInRange(0, 1);
    point.y = reader.readDoubleInRange(0, 1);
    point.isTouching = reader.readBool();
    previousBeats = point.tBeats;
  }
  return gesture;
}

void writeGesture(ByteWriter& writer, const Gesture& gesture) {
  writer.writeUint32(static_cast<std::uint32_t>(gesture.lengthBeats));
  writer.writeBool(gesture.beatMode == BeatMode::freeHz);
  writer.writeCount(gesture.points.size());
  for (const RecordingPoint& point : gesture.points) {
    writer.writeDouble(point.tBeats);
    writer.writeDouble(point.x);
    writer.writeDouble(point.y);
    writer.writeBool(point.isTouching);
  }
}

Recording readRecording(ByteReader& reader) {
  Recording recording;
  recording.id = reader.readString();
  recording.name = reader.readString();
  reader.failUnless(!recording.id.empty() && countCodePoints(recording.name) <= kMaxNameCodePoints);

  const int channel = reader.readUint8();
  const int note = reader.readUint8();
  reader.failUnless(channel <= 16 && note <= 127);
  if (channel != kUnassigned.channel) recording.assignment = MidiAssignment{channel, note};

  recording.gesture = readGesture(reader);
  return recording;
}

void writeRecording(ByteWriter& writer, const Recording& recording) {
  writer.writeString(recording.id);
  writer.writeString(recording.name);
  const MidiAssignment assignment = recording.assignment.value_or(kUnassigned);
  writer.writeUint8(static_cast<std::uint8_t>(assignment.channel));
  writer.writeUint8(static_cast<std::uint8_t>(assignment.note));
  writeGesture(writer, recording.gesture);
}

}  // namespace

std::optional<Recording> decodeRecording(std::span<const std::uint8_t> bytes) {
  ByteReader reader(bytes);
  Recording recording = readRecording(reader);
  if (!reader.isComplete()) return std::nullopt;
  return recording;
}

std::optional<Bank> decodeBank(std::span<const std::uint8_t> bytes) {
  Bank bank;
  if (bytes.empty()) return bank;

  ByteReader reader(bytes);
  reader.failUnless(reader.readUint32() == kBankMagic);
  reader.failUnless(reader.readUint32() == kBankVersion);
  bank.recordings = readRecordingList(reader, kMaxRecordingCount, kMaxBankPoints);
  bank.deletedIds.resize(reader.readCount(kMinStringSize));
  for (std::string& id : bank.deletedIds) id = reader.readString();
  if (!reader.isComplete()) return std::nullopt;
  return bank;
}

std::vector<std::uint8_t> encodeRecordingList(std::span<const Recording> recordings) {
  ByteWriter writer;
  writeRecordingList(writer, recordings);
  return writer.releaseBytes();
}

std::vector<std::uint8_t> encodeTakeList(std::span<const Take> takes) {
  ByteWriter writer;
  writeTakeList(writer, takes);
  return writer.releaseBytes();
}

std::vector<Recording> readRecordingList(ByteReader& reader, std::size_t maxRecordingCount,
                                         std::size_t maxPointCount) {
  std::vector<Recording> recordings(reader.readCount(kMinRecordingSize, maxRecordingCount));
  std::set<std::string_view> ids;
  std::size_t pointCount = 0;
  for (Recording& recording : recordings) {
    recording = readRecording(reader);
    pointCount += recording.gesture.points.size();
    const bool isIdUnique = ids.insert(recording.id).second;
    reader.failUnless(isIdUnique && pointCount <= maxPointCount);
  }
  return recordings;
}

std::vector<Take> readTakeList(ByteReader& reader) {
  std::vector<Take> takes(reader.readCount(kMinTakeSize));
  std::set<std::uint32_t> ids;
  for (Take& take : takes) {
    take.id = reader.readUint32();
    take.gesture = readGesture(reader);
    const bool isIdUnique = ids.insert(take.id).second;
    reader.failUnless(isIdUnique);
  }
  return takes;
}

void writeRecordingList(ByteWriter& writer, std::span<const Recording> recordings) {
  writer.writeCount(recordings.size());
  for (const Recording& recording : recordings) writeRecording(writer, recording);
}

void writeTakeList(ByteWriter& writer, std::span<const Take> takes) {
  writer.writeCount(takes.size());
  for (const Take& take : takes) {
    writer.writeUint32(take.id);
    writeGesture(writer, take.gesture);
  }
}

}  // namespace gatefold
