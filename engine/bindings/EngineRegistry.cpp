#include "bindings/EngineRegistry.h"

#include <map>

#include "control/Mutex.h"

namespace gatefold {
namespace {

struct Registry {
  Mutex mutex;
  std::map<int, std::weak_ptr<Engine>> engines;
  int lastInstanceId = 0;
};

Registry& getRegistry() {
  static Registry registry;
  return registry;
}

}  // namespace

int registerEngine(const std::shared_ptr<Engine>& engine) {
  Registry& registry = getRegistry();
  const std::lock_guard lock(registry.mutex);
  std::erase_if(registry.engines, [](const auto& entry) { return entry.second.expired(); });
  registry.engines[++registry.lastInstanceId] = engine;
  return registry.lastInstanceId;
}

std::shared_ptr<Engine> findEngine(int instanceId) {
  Registry& registry = getRegistry();
  const std::lock_guard lock(registry.mutex);
  const auto entry = registry.engines.find(instanceId);
  return entry == registry.engines.end() ? nullptr : entry->second.lock();
}

}  // namespace gatefold
