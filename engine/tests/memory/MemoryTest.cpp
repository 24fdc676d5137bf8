// Needs a sanitizer's allocator statistics.
#include <doctest/doctest.h>
#include <sanitizer/allocator_interface.h>

#include "tests/support/TestHost.h"

namespace gatefold::test {
namespace {

TEST_CASE("an instance that rolls needs at most 4 MB at 48 kHz") {
  const std::size_t initialByteCount = __sanitizer_get_current_allocated_bytes();
  TestHost host;
  SUBCASE("prepared once") {}
  SUBCASE("after it has run at 192 kHz") {
    host.prepareEngine(192000);
  }
  host.prepareEngine(48000);
  host.pressZone(kEighthZone);
  host.renderBeats(8);
  CHECK(__sanitizer_get_current_allocated_bytes() - initialByteCount <= 4'000'000);
}

}  // namespace
}  // namespace gatefold::test
