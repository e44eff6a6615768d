#pragma once

#include <cmath>

#include "../core/signal_buffer.h"

namespace teyura::dsp {

/// The pole of a one-pole low-pass with a positive time constant.
inline double computePole(double timeConstantMs, double sampleRate) {
  return std::exp(-1000.0 / (timeConstantMs * sampleRate));
}

/// Responses of the fixed 5 ms pole that follows every parameter change, so that even a step does
/// not click. Index n of a table is the response after n frames.
struct DeclickResponse {
  static constexpr double kTimeConstantMs = 5.0;

  explicit DeclickResponse(double rate)
      : sampleRate(rate), pole(computePole(kTimeConstantMs, rate)) {
    double decayValue = 1.0;
    double rampValue = 0.0;
    for (size_t frame = 0; frame <= kSegmentFrames; ++frame) {
      decay.values[frame] = static_cast<float>(decayValue);
      ramp.values[frame] = static_cast<float>(rampValue);
      decayValue *= pole;
      rampValue = filterSample(rampValue, static_cast<double>(frame + 1));
    }
  }

  double filterSample(double state, double input) const { return input + pole * (state - input); }

  double sampleRate;
  double pole;
  /// From a state of 1, with no input.
  SignalBuffer decay;
  /// From a state of 0, with an input that rises by 1 a frame.
  SignalBuffer ramp;
};

/// The decay of the caller's one-pole smoothing, before and after the declick pole.
struct GlideResponse {
  /// A gesture repeats one time constant, so the tables are seldom rebuilt.
  void setTimeConstant(float newTimeConstantMs, const DeclickResponse& declick) {
    if (newTimeConstantMs == timeConstantMs) return;
    timeConstantMs = newTimeConstantMs;
    const double pole = computePole(timeConstantMs, declick.sampleRate);
    double decayValue = 1.0;
    double declickedValue = 0.0;
    for (size_t frame = 0; frame <= kSegmentFrames; ++frame) {
      decay.values[frame] = static_cast<float>(decayValue);
      declicked.values[frame] = static_cast<float>(declickedValue);
      decayValue *= pole;
      declickedValue = declick.filterSample(declickedValue, decayValue);
    }
  }

  float timeConstantMs = 0.0f;
  SignalBuffer decay;
  SignalBuffer declicked;
};

}  // namespace teyura::dsp
