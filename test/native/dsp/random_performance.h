#pragma once

#include <teyura/parameter_table.h>

#include <algorithm>
#include <array>
#include <limits>
#include <random>
#include <span>

#include "engine_handle.h"

namespace teyura::testing {

/// Plays an engine with seeded random notes, block sizes, parameter events and invalid input. It
/// uses no heap and no maths library, so every platform gives the engine the same input.
class RandomPerformance {
 public:
  explicit RandomPerformance(TeyuraDsp* engine) : engine_(engine) {}

  /// Returns the left channel followed by the right.
  std::span<const float> renderBlock() {
    const uint32_t frameCount = 1 + drawInteger(drawInteger(8) == 0 ? kMaxBlockFrames : 200);
    // The block ends where the array does, so that the address sanitizer sees an overrun.
    const std::span<float> block = std::span(samples_).last(2 * frameCount);
    float* const channels[] = {block.data(), block.data() + frameCount};
    synthesizeInput(channels[0], channels[1], frameCount);
    if (drawInteger(200) == 0) block[drawInteger(2 * frameCount)] = drawExtremeValue();
    sendEvent();
    teyura_process(engine_, channels, channels, 2, frameCount);
    return block;
  }

  /// Counts NaNs and samples above -0.3 dBFS.
  static ptrdiff_t countInvalidSamples(std::span<const float> samples) {
    constexpr double kCeiling = 0.96605087;
    return std::ranges::count_if(samples,
                                 [](float x) { return !(x >= -kCeiling && x <= kCeiling); });
  }

 private:
  uint32_t drawInteger(size_t limit) { return static_cast<uint32_t>(generator_() % limit); }
  float drawFraction() { return static_cast<float>(drawInteger(4097)) / 4096.0f; }

  float drawExtremeValue() {
    using Limits = std::numeric_limits<float>;
    constexpr std::array kValues = {Limits::quiet_NaN(), Limits::infinity(), -Limits::infinity(),
                                    Limits::max(),       Limits::lowest(),   Limits::denorm_min()};
    return kValues[drawInteger(kValues.size())];
  }

  /// Decaying sawtooth notes, some of them loud enough to work the limiter.
  void synthesizeInput(float* left, float* right, uint32_t frameCount) {
    if (drawInteger(40) == 0) {
      amplitude_ = 1.5f * drawFraction();
      phaseStep_ = 0.003f + 0.04f * drawFraction();
    }
    for (uint32_t frame = 0; frame < frameCount; ++frame) {
      phase_ += phase_ > 1.0f ? phaseStep_ - 2.0f : phaseStep_;
      amplitude_ *= 0.9999f;
      left[frame] = amplitude_ * phase_;
      right[frame] = amplitude_ * (0.5f - phase_ * phase_);
    }
  }

  void sendEvent() {
    const ParameterInfo& parameter = kParameters[drawInteger(kParameters.size())];
    // The host's bypass passes any level, which would hide a limiter fault.
    if (parameter.address == address::kHostBypass) return;
    const float range = parameter.max - parameter.min;
    float value = parameter.min + range * (1.2f * drawFraction() - 0.1f);
    if (drawInteger(50) == 0) value = drawExtremeValue();

    const uint32_t percentile = drawInteger(100);
    if (percentile < 30) {
      teyura_set(engine_, parameter.address, value, 100.0f * static_cast<float>(drawInteger(3)));
    } else if (percentile < 32) {
      teyura_set(engine_, parameter.address, value, drawExtremeValue());
    } else if (percentile < 60) {
      teyura_ramp(engine_, parameter.address, value, drawInteger(drawInteger(2) ? 8 : 5000));
    } else if (percentile < 62) {
      teyura_set_input_muted(engine_, drawInteger(8) == 0);
    } else if (percentile < 63) {
      teyura_reset(engine_);
    }
  }

  TeyuraDsp* engine_;
  std::minstd_rand generator_;
  float amplitude_ = 0.5f;
  float phase_ = 0.0f;
  float phaseStep_ = 0.01f;
  alignas(8) std::array<float, 2 * kMaxBlockFrames> samples_{};
};

}  // namespace teyura::testing
