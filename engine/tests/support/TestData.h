#pragma once

#include <cstdint>
#include <optional>
#include <span>
#include <string>
#include <vector>

#include "control/PadGeometry.h"
#include "format/HostState.h"

namespace gatefold::test {

using Bytes = std::vector<std::uint8_t>;

inline constexpr int kQuarterZone = 2;
inline constexpr int kEighthZone = 4;
inline constexpr int kSixteenthZone = 6;

// Returns a one-bar recording that holds the centre of `zoneIndex`.
Recording createHoldRecording(const std::string& id, int zoneIndex,
                              std::optional<MidiAssignment> assignment = std::nullopt);
// Returns a two-bar recording that crosses several zones and the reverse threshold, then lifts.
Recording createSweepRecording(const std::string& id,
                               std::optional<MidiAssignment> assignment = std::nullopt);

// The app's side of the formats.
Bytes encodeBank(const std::vector<Recording>& recordings,
                 const std::vector<std::string>& deletedIds = {});
Bytes encodeRecording(const Recording& recording);
std::vector<Recording> decodeRecordingList(const Bytes& bytes);
std::vector<Take> decodeTakeList(const Bytes& bytes);

// Returns `state` with its last 4 bytes replaced by the checksum of the others.
Bytes replaceChecksum(Bytes state);

Bytes readFixture(const std::string& relativePath);

}  // namespace gatefold::test
