#pragma once

// React Native's bridging headers name this Folly type. The npm package does not include Folly, and
// the engine's module never uses the type, so an empty class is enough to compile it.
namespace folly {
class dynamic {};
}  // namespace folly
