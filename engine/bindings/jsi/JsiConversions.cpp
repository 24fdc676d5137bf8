#include "bindings/jsi/JsiConversions.h"

#include <cmath>
#include <memory>
#include <type_traits>
#include <utility>

namespace gatefold {
namespace {

class VectorBuffer : public jsi::MutableBuffer {
 public:
  explicit VectorBuffer(std::vector<std::uint8_t> bytes) : bytes_(std::move(bytes)) {}

  std::size_t size() const override { return bytes_.size(); }
  std::uint8_t* data() override { return bytes_.data(); }

 private:
  std::vector<std::uint8_t> bytes_;
};

}  // namespace

std::uint32_t JsiArguments::getUnsignedInteger(std::size_t index, std::uint32_t maximum) const {
  const double value = getNumber(index);
  if (value < 0 || value > maximum || value != std::floor(value)) {
    throw jsi::JSError(runtime_, "Argument " + std::to_string(index) +
                                     " must be an integer from 0 to " + std::to_string(maximum) +
                                     ", but is " + std::to_string(value));
  }
  return static_cast<std::uint32_t>(value);
}

std::string JsiArguments::getString(std::size_t index) const {
  return getValue(index).asString(runtime_).utf8(runtime_);
}

ParameterId JsiArguments::getParameterId(std::size_t index) const {
  const std::string key = getString(index);
  const std::optional<ParameterId> id = findParameterByKey(key);
  if (!id) throw jsi::JSError(runtime_, "Unknown parameter key \"" + key + "\"");
  return *id;
}

std::span<const std::uint8_t> JsiArguments::getBytes(std::size_t index) const {
  const jsi::Object object = getValue(index).asObject(runtime_);
  if (!object.isArrayBuffer(runtime_)) {
    throw jsi::JSError(runtime_, "Argument " + std::to_string(index) + " must be an ArrayBuffer");
  }
  const jsi::ArrayBuffer buffer = object.getArrayBuffer(runtime_);
  return {buffer.data(runtime_), buffer.size(runtime_)};
}

const jsi::Value& JsiArguments::getValue(std::size_t index) const {
  if (index >= values_.size()) {
    throw jsi::JSError(runtime_, "Argument " + std::to_string(index) + " is missing");
  }
  return values_[index];
}

jsi::Value toJsiValue(jsi::Runtime& /*runtime*/, bool value) {
  return value;
}

jsi::Value toJsiValue(jsi::Runtime& runtime, const std::string& text) {
  return jsi::String::createFromUtf8(runtime, text);
}

jsi::Value toJsiValue(jsi::Runtime& runtime, std::vector<std::uint8_t> bytes) {
  return jsi::ArrayBuffer(runtime, std::make_shared<VectorBuffer>(std::move(bytes)));
}

jsi::Value toJsiValue(jsi::Runtime& runtime, const Status& status) {
  jsi::Object object(runtime);
  visitStatusFields(status, [&](const char* name, auto value) {
    if constexpr (std::is_same_v<decltype(value), bool>) {
      object.setProperty(runtime, name, value);
    } else {
      object.setProperty(runtime, name, static_cast<double>(value));
    }
  });
  return object;
}

jsi::Value toJsiValue(jsi::Runtime& runtime, const ParameterValues& values) {
  jsi::Object object(runtime);
  for (const ParameterInfo& info : kParameters) {
    object.setProperty(runtime, info.key, values[toIndex(info.id)]);
  }
  return object;
}

}  // namespace gatefold
