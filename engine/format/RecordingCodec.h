#pragma once

#include <cstdint>
#include <optional>
#include <span>
#include <vector>

#include "format/ByteReader.h"
#include "format/ByteWriter.h"
#include "recording/Recording.h"

namespace gatefold {

// The layouts are in docs/formats.md. A decoder returns nullopt if any part of `bytes` is invalid.
// These functions allocate, so they are not for the audio thread.

std::optional<Recording> decodeRecording(std::span<const std::uint8_t> bytes);
// Empty `bytes` is an empty bank.
std::optional<Bank> decodeBank(std::span<const std::uint8_t> bytes);
std::vector<std::uint8_t> encodeRecordingList(std::span<const Recording> recordings);
std::vector<std::uint8_t> encodeTakeList(std::span<const Take> takes);

// The lists as parts of a larger format. `maxPointCount` limits the sum over all recordings.
std::vector<Recording> readRecordingList(ByteReader& reader, std::size_t maxRecordingCount,
                                         std::size_t maxPointCount);
std::vector<Take> readTakeList(ByteReader& reader);
void writeRecordingList(ByteWriter& writer, std::span<const Recording> recordings);
void writeTakeList(ByteWriter& writer, std::span<const Take> takes);

}  // namespace gatefold
