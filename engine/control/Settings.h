#pragma once

#include "control/Parameters.h"
#include "dsp/Envelope.h"

namespace gatefold {

// The audio thread's typed copy of the parameter values.
class Settings {
 public:
  explicit Settings(const ParameterValues& values = getDefaultParameterValues())
      : values_(values),
        envelopeShape_(EnvelopeShape::fromSettings(getValue(ParameterId::riseFall),
                                                   getValue(ParameterId::curve))) {}

  double getValue(ParameterId id) const { return values_[toIndex(id)]; }
  int getInteger(ParameterId id) const { return static_cast<int>(getValue(id)); }
  bool isOn(ParameterId id) const { return getValue(id) != 0; }

  FxMode getFxMode() const { return static_cast<FxMode>(getInteger(ParameterId::fxMode)); }
  BeatMode getBeatMode() const { return static_cast<BeatMode>(getInteger(ParameterId::beatMode)); }
  CaptureMode getCaptureMode() const {
    return static_cast<CaptureMode>(getInteger(ParameterId::capture));
  }
  ReverseMode getReverseMode() const {
    return static_cast<ReverseMode>(getInteger(ParameterId::reverse));
  }
  EnvelopeShape getEnvelopeShape() const { return envelopeShape_; }

 private:
  ParameterValues values_;
  EnvelopeShape envelopeShape_;
};

}  // namespace gatefold
