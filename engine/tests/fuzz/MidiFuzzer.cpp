#include "midi/MidiByteParser.h"
#include "midi/UmpParser.h"
#include "tests/fuzz/FuzzSupport.h"

using namespace gatefold;
using namespace gatefold::test;

namespace {

void requireWellFormed(const std::optional<MidiMessage>& message) {
  requireCondition(
      !message || (message->status >= 0x80 && message->data1 < 0x80 && message->data2 < 0x80),
      "A parser returned a malformed message");
}

}  // namespace

extern "C" int LLVMFuzzerTestOneInput(const std::uint8_t* data, std::size_t size) {
  const std::span<const std::uint8_t> bytes(data, size);
  MidiByteParser byteParser;
  for (const std::uint8_t byte : bytes) requireWellFormed(byteParser.parseByte(byte));
  UmpParser umpParser;
  for (const std::uint32_t word : readWords(bytes)) requireWellFormed(umpParser.parseWord(word));
  return 0;
}
