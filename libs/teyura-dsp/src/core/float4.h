#pragma once

#include <cstdint>
#include <cstring>

namespace teyura::dsp {

inline constexpr uint32_t kLaneCount = 4;

/// Compiler vector types, which become NEON, SSE or WebAssembly SIMD.
using Float4 = float __attribute__((vector_size(16)));
using Int4 = int32_t __attribute__((vector_size(16)));
using Uint4 = uint32_t __attribute__((vector_size(16)));

inline Float4 broadcast(float value) { return Float4{value, value, value, value}; }

inline Float4 loadVector(const float* source) {
  Float4 vector;
  std::memcpy(&vector, source, sizeof vector);
  return vector;
}

inline void storeVector(float* destination, Float4 vector) {
  std::memcpy(destination, &vector, sizeof vector);
}

/// Selects lanes by index: 0 to 3 from `first`, 4 to 7 from `second`.
template <int A, int B, int C, int D, typename Vector>
Vector shuffle(Vector first, Vector second = Vector{}) {
  return __builtin_shufflevector(first, second, A, B, C, D);
}

inline Int4 truncateToInt(Float4 x) { return __builtin_convertvector(x, Int4); }
inline Float4 convertToFloat(Int4 x) { return __builtin_convertvector(x, Float4); }

inline Float4 min(Float4 a, Float4 b) { return a < b ? a : b; }
inline Float4 max(Float4 a, Float4 b) { return b < a ? a : b; }
inline Float4 abs(Float4 x) { return Float4(Int4(x) & INT32_MAX); }
inline Float4 lerp(Float4 from, Float4 to, Float4 amount) { return from + amount * (to - from); }

inline Float4 clamp(Float4 x, float low, float high) {
  return min(max(x, broadcast(low)), broadcast(high));
}

/// The larger of two non-negative values. Their bit patterns sort as integers do, with NaN above
/// infinity, so a NaN propagates.
inline Float4 maxMagnitude(Float4 a, Float4 b) {
  return Float4(Int4(a) > Int4(b) ? Int4(a) : Int4(b));
}

inline float reduceMaxMagnitude(Float4 magnitudes) {
  const Float4 pairs = maxMagnitude(magnitudes, shuffle<2, 3, 0, 1>(magnitudes));
  return maxMagnitude(pairs, shuffle<1, 0, 3, 2>(pairs))[0];
}

/// -400 dBFS.
inline constexpr float kTinyLevel = 1e-20f;

/// A decaying signal would otherwise reach subnormal numbers, which are slow, and WebAssembly has
/// no flush-to-zero mode.
inline Float4 flushTiny(Float4 x) { return abs(x) > kTinyLevel ? x : Float4{}; }

}  // namespace teyura::dsp
