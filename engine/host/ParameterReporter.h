#pragma once

#include "control/Mutex.h"
#include "control/TouchQueue.h"
#include "host/Engine.h"

namespace gatefold {

// Tells the host about the user's changes, so that it can record them as automation.
// For any thread but the audio thread, except `isEcho`.
class ParameterReporter {
 public:
  void setListener(Engine::ParameterListener listener);
  void reportTouch(const Touch& previous, const Touch& touch);
  // Reports each automatable parameter that differs, as a gesture of one step.
  void reportChanges(const ParameterValues& previous, const ParameterValues& values);
  // A host sets a parameter while it is being told about it. Lock-free.
  bool isEcho(ParameterId id) const { return reportedIndex_ == toIndex(id); }

 private:
  void reportValue(ParameterId id, double value, GesturePhase phase);

  Mutex mutex_;
  Engine::ParameterListener listener_;
  std::atomic<std::size_t> reportedIndex_ = kParameterCount;
};

}  // namespace gatefold
