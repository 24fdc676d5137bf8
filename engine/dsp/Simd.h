#pragma once

#include <array>
#include <cstddef>
#include <cstdint>
#include <cstring>

namespace gatefold {

// GCC and Clang compile these types to NEON, SSE and WebAssembly SIMD.
using FloatVector = float __attribute__((vector_size(16)));
using IntVector = std::int32_t __attribute__((vector_size(16)));
using BitsVector = std::uint32_t __attribute__((vector_size(16)));

inline constexpr int kLaneCount = 4;
inline constexpr FloatVector kLaneIndices = {0, 1, 2, 3};

constexpr int roundUpToMultiple(int count, int factor) {
  return (count + factor - 1) / factor * factor;
}

constexpr int roundUpToVectors(int count) {
  return roundUpToMultiple(count, kLaneCount);
}

inline FloatVector broadcast(float value) {
  return FloatVector{value, value, value, value};
}

inline FloatVector loadVector(const float* source) {
  FloatVector vector;
  std::memcpy(&vector, source, sizeof vector);
  return vector;
}

inline void storeVector(float* destination, FloatVector vector) {
  std::memcpy(destination, &vector, sizeof vector);
}

inline FloatVector getMinimum(FloatVector a, FloatVector b) {
  return b < a ? b : a;
}

// Returns `a` where `b` is NaN.
inline FloatVector getMaximum(FloatVector a, FloatVector b) {
  return a < b ? b : a;
}

inline FloatVector clampToUnitRange(FloatVector vector) {
  return getMinimum(broadcast(1), getMaximum(broadcast(0), vector));
}

// `coefficients[n]` multiplies x to the power n.
template <std::size_t TermCount>
FloatVector evaluatePolynomial(const std::array<float, TermCount>& coefficients, FloatVector x) {
  FloatVector sum = broadcast(coefficients.back());
  for (std::size_t n = TermCount - 1; n > 0; --n) sum = sum * x + coefficients[n - 1];
  return sum;
}

// Writes the polynomial at firstX, firstX + xStep, ... for `count` rounded up to whole vectors.
template <std::size_t TermCount>
void fillPolynomial(std::array<float, TermCount> coefficients, float firstX, float xStep, int count,
                    float* output) {
  FloatVector x = kLaneIndices * xStep + firstX;
  for (int i = 0; i < count; i += kLaneCount) {
    storeVector(output + i, evaluatePolynomial(coefficients, x));
    x += xStep * kLaneCount;
  }
}

}  // namespace gatefold
