#pragma once

#include <atomic>

#include "control/Parameters.h"

namespace gatefold {

// The instance's parameter values. Lock-free, for any thread.
class ParameterStore {
 public:
  ParameterStore();

  // Clamps and rounds `value`, and ignores it if it is not finite. Either end of the Hz range or of
  // the highlight range pushes the other end along.
  void setValue(ParameterId id, double value);
  double getValue(ParameterId id) const { return values_[toIndex(id)].load(); }
  ParameterValues getValues() const;

  // Changes after any value does.
  std::uint32_t getRevision() const { return revision_.load(); }
  // Changes after the value of a stored parameter does.
  std::uint32_t getSettingsRevision() const { return settingsRevision_.load(); }

 private:
  void storeValue(ParameterId id, double value);

  static_assert(std::atomic<double>::is_always_lock_free);
  std::array<std::atomic<double>, kParameterCount> values_;
  std::atomic<std::uint32_t> revision_ = 0;
  std::atomic<std::uint32_t> settingsRevision_ = 0;
};

}  // namespace gatefold
