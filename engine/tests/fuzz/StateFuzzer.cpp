#include "tests/fuzz/FuzzSupport.h"

using namespace gatefold;
using namespace gatefold::test;

extern "C" int LLVMFuzzerTestOneInput(const std::uint8_t* data, std::size_t size) {
  // Without a matching checksum no mutation would reach the decoder.
  const Bytes bytes = replaceChecksum({data, data + size});
  const std::optional<HostState> state = decodeHostState(bytes);
  if (!state) return 0;
  requireCondition(decodeHostState(encodeHostState(*state)) == state,
                   "The state changed in a round trip");

  PreparedHost host;
  requireCondition(host.engine.restoreState(bytes), "restoreState refused state that decodes");
  requireUsableEngine(host);
  return 0;
}
