#include "tests/support/TestData.h"

#include <cstring>
#include <fstream>
#include <iterator>

#include "format/Crc32.h"
#include "format/RecordingCodec.h"

namespace gatefold::test {

Recording createHoldRecording(const std::string& id, int zoneIndex,
                              std::optional<MidiAssignment> assignment) {
  return {id, "Hold", assignment, {4, BeatMode::beat, {{0, getZoneCenter(zoneIndex), 0.75, true}}}};
}

Recording createSweepRecording(const std::string& id, std::optional<MidiAssignment> assignment) {
  const std::vector<RecordingPoint> points = {
      {0, 0.25, 0.5, true}, {5, 0.875, 1, true}, {6.5, 0.875, 1, false}};
  return {id, "Sweep", assignment, {8, BeatMode::beat, points}};
}

Bytes encodeBank(const std::vector<Recording>& recordings,
                 const std::vector<std::string>& deletedIds) {
  ByteWriter writer;
  for (const char character : {'G', 'F', 'B', 'K'}) writer.writeUint8(character);
  writer.writeUint32(1);
  writeRecordingList(writer, recordings);
  writer.writeCount(deletedIds.size());
  for (const std::string& id : deletedIds) writer.writeString(id);
  return writer.releaseBytes();
}

Bytes encodeRecording(const Recording& recording) {
  const Bytes list = encodeRecordingList({&recording, 1});
  return {list.begin() + sizeof(std::uint32_t), list.end()};
}

std::vector<Recording> decodeRecordingList(const Bytes& bytes) {
  ByteReader reader(bytes);
  return readRecordingList(reader, SIZE_MAX, SIZE_MAX);
}

std::vector<Take> decodeTakeList(const Bytes& bytes) {
  ByteReader reader(bytes);
  return readTakeList(reader);
}

Bytes replaceChecksum(Bytes state) {
  if (state.size() < sizeof(std::uint32_t)) return state;
  const std::size_t contentSize = state.size() - sizeof(std::uint32_t);
  const std::uint32_t checksum = computeCrc32({state.data(), contentSize});
  std::memcpy(state.data() + contentSize, &checksum, sizeof checksum);
  return state;
}

Bytes readFixture(const std::string& relativePath) {
  std::ifstream file(GATEFOLD_FIXTURE_DIRECTORY "/" + relativePath, std::ios::binary);
  return {std::istreambuf_iterator<char>(file), std::istreambuf_iterator<char>()};
}

}  // namespace gatefold::test
