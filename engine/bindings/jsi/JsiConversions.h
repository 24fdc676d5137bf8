#pragma once

#include <jsi/jsi.h>

#include <cstdint>
#include <span>
#include <string>
#include <vector>

#include "control/Parameters.h"
#include "control/Status.h"

namespace gatefold {

namespace jsi = facebook::jsi;

// The arguments of one host function call. A getter throws a JavaScript error if its argument is
// missing or has the wrong type.
class JsiArguments {
 public:
  JsiArguments(jsi::Runtime& runtime, std::span<const jsi::Value> values)
      : runtime_(runtime), values_(values) {}

  double getNumber(std::size_t index) const { return getValue(index).asNumber(); }
  bool getBool(std::size_t index) const { return getValue(index).asBool(); }
  std::uint32_t getUnsignedInteger(std::size_t index, std::uint32_t maximum = UINT32_MAX) const;
  std::string getString(std::size_t index) const;
  ParameterId getParameterId(std::size_t index) const;
  // The contents of an ArrayBuffer, valid until the next call into the runtime.
  std::span<const std::uint8_t> getBytes(std::size_t index) const;

 private:
  const jsi::Value& getValue(std::size_t index) const;

  jsi::Runtime& runtime_;
  std::span<const jsi::Value> values_;
};

jsi::Value toJsiValue(jsi::Runtime& runtime, bool value);
jsi::Value toJsiValue(jsi::Runtime& runtime, const std::string& text);
// Returns an ArrayBuffer.
jsi::Value toJsiValue(jsi::Runtime& runtime, std::vector<std::uint8_t> bytes);
jsi::Value toJsiValue(jsi::Runtime& runtime, const Status& status);
// Returns an object whose property names are the parameters' keys.
jsi::Value toJsiValue(jsi::Runtime& runtime, const ParameterValues& values);

}  // namespace gatefold
