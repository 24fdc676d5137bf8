#pragma once

#include <mutex>

namespace gatefold {

// Serializes the threads other than the audio thread, which never takes one.
#ifdef __wasi__
// WebAssembly runs the whole engine on one thread, and its standard library has no std::mutex.
struct Mutex {
  void lock() {}
  void unlock() {}
};
#else
using Mutex = std::mutex;
#endif

}  // namespace gatefold
