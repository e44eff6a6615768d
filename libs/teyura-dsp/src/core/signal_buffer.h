#pragma once

#include <cstddef>

#include "float4.h"

namespace teyura::dsp {

/// The engine divides time into segments. One ends after this many frames or at a parameter event,
/// never at the edge of a host's block, so the output does not depend on the host's block sizes.
/// Classes with slow state update it in `finishSegment`.
inline constexpr size_t kSegmentFrames = 128;

/// Filter coefficients are computed at ticks, this many frames apart from a segment's start.
inline constexpr size_t kTickFrames = 16;

/// Buffers are padded so that a vector of frames or ticks may start at any frame of a segment.
/// Lanes past the last frame are computed and discarded.
inline constexpr size_t kPaddedFrames = kSegmentFrames + kLaneCount * kTickFrames;

/// Loads the values at four consecutive ticks.
inline Float4 loadTicks(const float* source) {
  return Float4{source[0], source[kTickFrames], source[2 * kTickFrames], source[3 * kTickFrames]};
}

/// One value a frame for up to one segment.
struct SignalBuffer {
  Float4 load(size_t frame) const { return loadVector(values + frame); }
  void store(size_t frame, Float4 vector) { storeVector(values + frame, vector); }

  alignas(Float4) float values[kPaddedFrames] = {};
};

}  // namespace teyura::dsp
