#pragma once

#include <cmath>

#include "../core/signal_buffer.h"

namespace teyura::dsp {

/// A filter's response over one segment. Index n holds the response after n frames.
struct ResponseTable {
  struct View {
    const float* values;
    const float* sums;
  };

  View getView(size_t firstIndex) const { return {values + firstIndex, sums + firstIndex}; }

  template <typename StepFunction>
  void fill(double initialValue, StepFunction computeNextValue) {
    double value = initialValue;
    double sum = 0.0;
    for (size_t frame = 0; frame <= kSegmentFrames; ++frame) {
      values[frame] = static_cast<float>(value);
      sums[frame] = static_cast<float>(sum);
      value = computeNextValue(value);
      sum += value;
    }
  }

  float values[kPaddedFrames] = {};
  /// The sum of values 1 to n.
  float sums[kPaddedFrames] = {};
};

/// The pole of a one-pole low-pass with a positive time constant.
inline double computePole(double timeConstantMs, double sampleRate) {
  return std::exp(-1000.0 / (timeConstantMs * sampleRate));
}

/// The fixed 5 ms pole that follows every parameter change, so that even a step does not click.
struct DeclickResponse {
  static constexpr double kTimeConstantMs = 5.0;

  explicit DeclickResponse(double rate)
      : sampleRate(rate), pole(computePole(kTimeConstantMs, rate)) {
    decay.fill(1.0, [&](double state) { return filterSample(state, 0.0); });
    double rampInput = 0.0;
    ramp.fill(0.0, [&](double state) { return filterSample(state, ++rampInput); });
  }

  double filterSample(double state, double input) const { return input + pole * (state - input); }

  double sampleRate;
  double pole;
  /// From a state of 1, with no input.
  ResponseTable decay;
  /// From a state of 0, with an input that rises by 1 a frame.
  ResponseTable ramp;
};

/// The decay of the caller's one-pole smoothing, before and after the declick pole.
struct GlideResponse {
  /// A gesture repeats one time constant, so the tables are seldom rebuilt.
  void setTimeConstant(float newTimeConstantMs, const DeclickResponse& declick) {
    if (newTimeConstantMs == timeConstantMs) return;
    timeConstantMs = newTimeConstantMs;
    const double pole = computePole(timeConstantMs, declick.sampleRate);
    decay.fill(1.0, [&](double state) { return state * pole; });
    double input = 1.0;
    declicked.fill(0.0, [&](double state) { return declick.filterSample(state, input *= pole); });
  }

  float timeConstantMs = 0.0f;
  ResponseTable decay;
  ResponseTable declicked;
};

}  // namespace teyura::dsp
