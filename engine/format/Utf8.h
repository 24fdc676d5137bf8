#pragma once

#include <cstddef>
#include <string_view>

namespace gatefold {

// False for truncated or overlong sequences, surrogates and values above U+10FFFF.
bool isValidUtf8(std::string_view text);

// `text` must be valid UTF-8.
std::size_t countCodePoints(std::string_view text);

}  // namespace gatefold
