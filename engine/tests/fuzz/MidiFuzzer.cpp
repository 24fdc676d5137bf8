#include "format/ByteReader.h"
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
  ByteReader reader(bytes);
  std::vector<std::uint32_t> words(size / sizeof(std::uint32_t));
  for (std::uint32_t& word : words) word = reader.readUint32();

  MidiByteParser byteParser;
  for (const std::uint8_t byte : bytes) requireWellFormed(byteParser.parseByte(byte));
  UmpParser umpParser;
  for (const std::uint32_t word : words) requireWellFormed(umpParser.parseWord(word));

  PreparedHost host;
  host.isStandalone = true;
  host.engine.setParameter(ParameterId::followMidiClock, 1);
  host.engine.setParameter(ParameterId::ccX, 1);
  host.engine.setParameter(ParameterId::ccEngage, 3);
  host.engine.setBank(encodeBank({createSweepRecording("sweep", {{10, 36}})}));
  const int port = host.engine.connectMidiDevice("fuzzer");
  for (std::size_t index = 0; index < size; ++index) {
    const double timeSeconds = 0.01 * static_cast<double>(index);
    host.engine.receiveMidiBytes(port, bytes.subspan(index, 1), timeSeconds);
    host.engine.setBlockTime(timeSeconds);
  }
  host.engine.receiveMidiWords(port, words, 0);
  requireUsableEngine(host);
  return 0;
}
