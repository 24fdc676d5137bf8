#include "tests/fuzz/FuzzSupport.h"

using namespace gatefold;
using namespace gatefold::test;

// Sends the input to a whole engine as a MIDI device's stream.
extern "C" int LLVMFuzzerTestOneInput(const std::uint8_t* data, std::size_t size) {
  const std::span<const std::uint8_t> bytes(data, size);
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
  host.engine.receiveMidiWords(port, readWords(bytes), 0);
  requireUsableEngine(host);
  return 0;
}
