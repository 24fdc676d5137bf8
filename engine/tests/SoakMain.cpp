// Usage: soak HOURS SEED. soak.sh builds it with AddressSanitizer, whose heap statistics it reads.

#include <sanitizer/allocator_interface.h>

#include <algorithm>
#include <cmath>
#include <cstdio>
#include <cstdlib>

#include "tests/support/RandomActions.h"
#include "tests/support/RandomSession.h"

namespace gatefold::test {
namespace {

constexpr double kSessionSeconds = 60;
constexpr std::array<double, 6> kSampleRates = {8000, 22050, 44100, 48000, 96000, 192000};
// The sessions in which buffers that are allocated on first use reach their size.
constexpr int kWarmUpSessionCount = 10;
// The random recordings that an idle engine holds vary in size.
constexpr std::size_t kHeapToleranceBytes = 64 * 1024;

bool runSoak(double hours, std::uint32_t seed) {
  Engine engine;
  RandomRenderer renderer(engine, seed);
  RandomSource random(~seed);
  std::size_t warmUpHeapBytes = 0;
  std::size_t heapBytes = 0;
  for (int session = 0; renderer.getElapsedSeconds() < hours * 3600; ++session) {
    const double sampleRate = kSampleRates[random.drawInteger(0, kSampleRates.size() - 1)];
    renderer.prepareEngine(sampleRate, random.drawInteger(1, 2));
    std::string violation = runRandomSession(engine, renderer, random, kSessionSeconds);

    discardTakes(engine);
    renderer.prepareEngine(48000, 2);
    heapBytes = __sanitizer_get_current_allocated_bytes();
    if (session < kWarmUpSessionCount) warmUpHeapBytes = std::max(warmUpHeapBytes, heapBytes);
    if (heapBytes > warmUpHeapBytes + kHeapToleranceBytes) {
      violation = "the heap grew by " + std::to_string(heapBytes - warmUpHeapBytes) + " bytes";
    }
    if (!violation.empty()) {
      std::printf("Seed %u failed at %.3f s: %s\n", seed, renderer.getElapsedSeconds(),
                  violation.c_str());
      return false;
    }
  }
  std::printf("Seed %u passed %.2f hours; heap: %zu bytes after warm-up, %zu at the end\n", seed,
              renderer.getElapsedSeconds() / 3600, warmUpHeapBytes, heapBytes);
  return true;
}

// Returns NaN unless all of `text` is a number.
double parseNumber(const char* text) {
  char* end = nullptr;
  const double value = std::strtod(text, &end);
  return end != text && *end == '\0' ? value : NAN;
}

}  // namespace
}  // namespace gatefold::test

int main(int argumentCount, char** arguments) {
  using namespace gatefold::test;
  const double hours = argumentCount == 3 ? parseNumber(arguments[1]) : NAN;
  const double seed = argumentCount == 3 ? parseNumber(arguments[2]) : NAN;
  if (!(hours > 0 && seed >= 0 && seed <= UINT32_MAX)) {
    std::fputs("Usage: soak HOURS SEED, with HOURS above 0 and SEED from 0 to 4294967295\n",
               stderr);
    return EXIT_FAILURE;
  }
  return runSoak(hours, static_cast<std::uint32_t>(seed)) ? EXIT_SUCCESS : EXIT_FAILURE;
}
