#include "control/ParameterStore.h"

#include <algorithm>
#include <cmath>

namespace gatefold {
namespace {

struct RangePair {
  ParameterId lowId;
  ParameterId highId;
  double minimumGap;
};

constexpr std::array<RangePair, 2> kRangePairs = {{
    {ParameterId::minHz, ParameterId::maxHz, 0.1},
    {ParameterId::highlightLowNote, ParameterId::highlightHighNote, 0},
}};

// A gap such as 0.3 - 0.2 is under 0.1 only by rounding.
constexpr double kGapTolerance = 1e-9;

}  // namespace

ParameterStore::ParameterStore() {
  for (const ParameterInfo& info : kParameters) values_[toIndex(info.id)] = info.defaultValue;
}

void ParameterStore::setValue(ParameterId id, double value) {
  if (!std::isfinite(value)) return;
  const ParameterInfo& info = kParameters[toIndex(id)];
  const bool isContinuous =
      info.kind == ParameterKind::continuous || info.kind == ParameterKind::frequency;
  value = std::clamp(isContinuous ? value : std::round(value), info.minimum, info.maximum);

  for (const auto& [lowId, highId, gap] : kRangePairs) {
    if (id == lowId) {
      value = std::min(value, kParameters[toIndex(highId)].maximum - gap);
      if (getValue(highId) < value + gap - kGapTolerance) storeValue(highId, value + gap);
    } else if (id == highId && getValue(lowId) > value - gap + kGapTolerance) {
      storeValue(lowId, value - gap);
    }
  }
  storeValue(id, value);
}

ParameterValues ParameterStore::getValues() const {
  ParameterValues values;
  std::copy(values_.begin(), values_.end(), values.begin());
  return values;
}

void ParameterStore::storeValue(ParameterId id, double value) {
  std::atomic<double>& storedValue = values_[toIndex(id)];
  if (storedValue.load() == value) return;
  storedValue.store(value);
  ++revision_;
  if (kParameters[toIndex(id)].isStored()) ++settingsRevision_;
}

}  // namespace gatefold
