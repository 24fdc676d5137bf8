// Exports that belong to no instance: memory, and the parameter and status tables.

#include <cstdlib>
#include <type_traits>
#include <vector>

#include "control/Parameters.h"
#include "control/Status.h"

namespace gatefold::c_binding {
namespace {

struct StatusField {
  const char* name;
  bool isBoolean;
};

std::vector<StatusField> listStatusFields() {
  std::vector<StatusField> fields;
  visitStatusFields(Status{}, [&](const char* name, auto value) {
    fields.push_back({name, std::is_same_v<decltype(value), bool>});
  });
  return fields;
}

}  // namespace

extern "C" {

[[clang::export_name("allocateMemory")]]
void* allocateMemory(std::size_t size) {
  return std::malloc(size);
}

[[clang::export_name("freeMemory")]]
void freeMemory(void* address) {
  std::free(address);
}

[[clang::export_name("getParameterCount")]]
std::size_t getParameterCount() {
  return kParameterCount;
}

[[clang::export_name("getParameterKey")]]
const char* getParameterKey(std::size_t index) {
  return kParameters.at(index).key;
}

[[clang::export_name("getParameterMinimum")]]
double getParameterMinimum(std::size_t index) {
  return kParameters.at(index).minimum;
}

[[clang::export_name("getParameterMaximum")]]
double getParameterMaximum(std::size_t index) {
  return kParameters.at(index).maximum;
}

[[clang::export_name("getParameterDefault")]]
double getParameterDefault(std::size_t index) {
  return kParameters.at(index).defaultValue;
}

[[clang::export_name("isParameterAutomatable")]]
bool isParameterAutomatable(std::size_t index) {
  return kParameters.at(index).isAutomatable();
}

[[clang::export_name("getStatusFieldCount")]]
std::size_t getStatusFieldCount() {
  return listStatusFields().size();
}

[[clang::export_name("getStatusFieldName")]]
const char* getStatusFieldName(std::size_t index) {
  return listStatusFields().at(index).name;
}

[[clang::export_name("isStatusFieldBoolean")]]
bool isStatusFieldBoolean(std::size_t index) {
  return listStatusFields().at(index).isBoolean;
}

}  // extern "C"

}  // namespace gatefold::c_binding
