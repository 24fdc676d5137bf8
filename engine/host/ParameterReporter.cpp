#include "host/ParameterReporter.h"

namespace gatefold {

void ParameterReporter::setListener(Engine::ParameterListener listener) {
  const std::lock_guard lock(mutex_);
  listener_ = std::move(listener);
}

void ParameterReporter::reportTouch(const Touch& previous, const Touch& touch) {
  const std::lock_guard lock(mutex_);
  const double engageValue = touch.isDown ? 1 : 0;
  const auto reportPad = [&](GesturePhase phase) {
    reportValue(ParameterId::x, touch.x, phase);
    reportValue(ParameterId::y, touch.y, phase);
    reportValue(ParameterId::engage, engageValue, phase);
  };
  if (!previous.isDown) {
    reportPad(GesturePhase::begin);
    reportPad(GesturePhase::change);
  } else if (touch.isDown) {
    reportValue(ParameterId::x, touch.x, GesturePhase::change);
    reportValue(ParameterId::y, touch.y, GesturePhase::change);
  } else {
    reportValue(ParameterId::engage, engageValue, GesturePhase::change);
    reportPad(GesturePhase::end);
  }
}

void ParameterReporter::reportChanges(const ParameterValues& previous,
                                      const ParameterValues& values) {
  const std::lock_guard lock(mutex_);
  for (const ParameterInfo& info : kParameters) {
    const double value = values[toIndex(info.id)];
    if (!info.isAutomatable() || value == previous[toIndex(info.id)]) continue;
    for (const GesturePhase phase :
         {GesturePhase::begin, GesturePhase::change, GesturePhase::end}) {
      reportValue(info.id, value, phase);
    }
  }
}

void ParameterReporter::reportValue(ParameterId id, double value, GesturePhase phase) {
  if (!listener_) return;
  reportedIndex_ = toIndex(id);
  listener_(id, value, phase);
  reportedIndex_ = kParameterCount;
}

}  // namespace gatefold
