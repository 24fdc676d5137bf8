#include <doctest/doctest.h>

#include "midi/MidiByteParser.h"
#include "midi/UmpParser.h"
#include "tests/support/TestData.h"

namespace gatefold::test {
namespace {

using Messages = std::vector<MidiMessage>;

Messages parseBytes(const Bytes& bytes) {
  MidiByteParser parser;
  Messages messages;
  for (const std::uint8_t byte : bytes) {
    if (const auto message = parser.parseByte(byte)) messages.push_back(*message);
  }
  return messages;
}

Messages parseWords(const std::vector<std::uint32_t>& words) {
  UmpParser parser;
  Messages messages;
  for (const std::uint32_t word : words) {
    if (const auto message = parser.parseWord(word)) messages.push_back(*message);
  }
  return messages;
}

const Bytes kRunningStatusBytes = {0x90, 0x3C, 0x64, 0x3D, 0x64, 0x3C, 0x00, 0x3D, 0x00};
const Messages kTwoOnsAndTwoOffs = {{0x90, 60, 100}, {0x90, 61, 100}, {0x90, 60, 0}, {0x90, 61, 0}};

TEST_CASE("running status gives two note-ons and two note-offs") {
  CHECK(parseBytes(kRunningStatusBytes) == kTwoOnsAndTwoOffs);
}

TEST_CASE("a clock byte at any offset does not affect the other messages") {
  for (int offset = 0; offset <= std::ssize(kRunningStatusBytes); ++offset) {
    CAPTURE(offset);
    Bytes bytes = kRunningStatusBytes;
    bytes.insert(bytes.begin() + offset, MidiMessage::kClock);
    Messages messages = parseBytes(bytes);
    CHECK(std::erase(messages, MidiMessage{MidiMessage::kClock, 0, 0}) == 1);
    CHECK(messages == kTwoOnsAndTwoOffs);
  }
}

TEST_CASE("SysEx between running-status messages loses none of them") {
  for (const int offset : {0, 3, 5, 7, 9}) {
    CAPTURE(offset);
    Bytes bytes = kRunningStatusBytes;
    bytes.insert(bytes.begin() + offset, {0xF0, 0x7E, 0x3C, 0x64, 0xF7});
    CHECK(parseBytes(bytes) == kTwoOnsAndTwoOffs);
  }
}

TEST_CASE("a status byte ends an unterminated SysEx") {
  CHECK(parseBytes({0xF0, 0x01, 0x02, 0x91, 60, 1}) == Messages{{0x91, 60, 1}});
}

TEST_CASE("a status byte discards an incomplete message") {
  CHECK(parseBytes({0x90, 60, 0xB0, 7, 100}) == Messages{{0xB0, 7, 100}});
}

TEST_CASE("data bytes with no status are skipped") {
  CHECK(parseBytes({60, 100, 61}).empty());
}

TEST_CASE("program change and channel pressure have one data byte") {
  CHECK(parseBytes({0xC0, 5, 6, 0xD3, 7}) == Messages{{0xC0, 5, 0}, {0xC0, 6, 0}, {0xD3, 7, 0}});
}

TEST_CASE("a system common message cancels running status") {
  CHECK(parseBytes({0x90, 60, 1, 0xF2, 16, 2, 61, 1}) == Messages{{0x90, 60, 1}, {0xF2, 16, 2}});
}

TEST_CASE("UMP channel voice and system packets of any group are parsed") {
  CHECK(parseWords({0x20993C64, 0x1FF80000, 0x10F21002}) ==
        Messages{{0x99, 60, 100}, {0xF8, 0, 0}, {0xF2, 16, 2}});
}

TEST_CASE("the payload of a longer UMP packet is not parsed as messages") {
  constexpr std::uint32_t kNoteOnWord = 0x20903C64;
  CHECK(parseWords({0x30000000, kNoteOnWord, 0xB0000000, kNoteOnWord, kNoteOnWord, 0x50000000,
                    kNoteOnWord, kNoteOnWord, kNoteOnWord, 0x20803C00}) == Messages{{0x80, 60, 0}});
}

TEST_CASE("a UMP packet whose status does not match its type is skipped") {
  CHECK(parseWords({0x10903C64, 0x20F80000, 0x20103C64, 0x10F00000}).empty());
}

}  // namespace
}  // namespace gatefold::test
