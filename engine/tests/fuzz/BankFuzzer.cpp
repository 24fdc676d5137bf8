#include "format/RecordingCodec.h"
#include "tests/fuzz/FuzzSupport.h"

using namespace gatefold;
using namespace gatefold::test;

extern "C" int LLVMFuzzerTestOneInput(const std::uint8_t* data, std::size_t size) {
  decodeRecording({data, size});
  const std::optional<Bank> bank = decodeBank({data, size});
  if (!bank || bank->recordings.empty()) return 0;

  PreparedHost host;
  requireCondition(host.engine.setBank({data, size}), "setBank refused a bank that decodes");
  host.engine.recallRecording(bank->recordings.front().id);
  requireUsableEngine(host);
  return 0;
}
