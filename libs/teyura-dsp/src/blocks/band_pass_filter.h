#pragma once

#include "../control/coefficient_interpolator.h"
#include "../core/approximations.h"

namespace teyura::dsp {

/// The band-pass output of a state-variable filter with trapezoidal integrators, in state-space
/// form. Its state matrix never amplifies, nor does any interpolation between two such matrices, so
/// it is stable under any sweep.
class BandPassFilter {
 public:
  /// The coefficients of four ticks.
  struct Design {
    Float4 bandDecay;
    Float4 coupling;
    Float4 lowDecay;
    Float4 outputGain;
  };

  /// `halfAngle` is pi * centre frequency / sample rate.
  static Design computeDesign(Float4 halfAngle, Float4 q, Float4 peakGain) {
    const Float4 g = approximateTan(halfAngle);
    const Float4 damping = 1.0f / q;
    const Float4 scale = 2.0f / (1.0f + g * (g + damping));
    return {scale - 1.0f, scale * g, 1.0f - scale * (g * g), 0.5f * damping * peakGain};
  }

  /// Clears the state, and starts from the first tick of `design`.
  void reset(const Design& design) {
    state_ = State{};
    bandDecay_.jumpTo(design.bandDecay[0]);
    coupling_.jumpTo(design.coupling[0]);
    lowDecay_.jumpTo(design.lowDecay[0]);
    outputGain_.jumpTo(design.outputGain[0]);
  }

  void appendTicks(const FrameRange& range, size_t frame, const Design& design) {
    bandDecay_.appendTicks(range, frame, design.bandDecay);
    coupling_.appendTicks(range, frame, design.coupling);
    lowDecay_.appendTicks(range, frame, design.lowDecay);
    outputGain_.appendTicks(range, frame, design.outputGain);
  }

  void process(const AudioBlock& input, AudioBlock& output) {
    const float* bandDecay = bandDecay_.getValues(input);
    const float* coupling = coupling_.getValues(input);
    const float* lowDecay = lowDecay_.getValues(input);
    const float* outputGain = outputGain_.getValues(input);
    // A local copy stays in registers.
    State state = state_;
    for (size_t frame = 0, end = input.frameCount; frame < end; ++frame) {
      const Float4 x = input.loadFrame(frame);
      const Float4 inputMinusLow = ((x - state.input) - state.bandTerm) + state.differenceTerm;
      const Float4 band = bandDecay[frame] * state.band + coupling[frame] * inputMinusLow;
      output.storeFrame(frame, outputGain[frame] * (state.band + band));
      state = {band, x, coupling[frame] * state.band, lowDecay[frame] * inputMinusLow};
    }
    state_ = state;
  }

  void finishSegment(size_t frameCount) {
    state_ = {flushTiny(state_.band), state_.input, flushTiny(state_.bandTerm),
              flushTiny(state_.differenceTerm)};
    bandDecay_.finishSegment(frameCount);
    coupling_.finishSegment(frameCount);
    lowDecay_.finishSegment(frameCount);
    outputGain_.finishSegment(frameCount);
  }

 private:
  /// The low-pass integrator's state is input + bandTerm - differenceTerm. Leaving that sum to the
  /// next frame takes one addition out of the recursion's critical path.
  struct State {
    Float4 band;
    Float4 input;
    Float4 bandTerm;
    Float4 differenceTerm;
  };

  State state_{};
  CoefficientInterpolator bandDecay_;
  CoefficientInterpolator coupling_;
  CoefficientInterpolator lowDecay_;
  CoefficientInterpolator outputGain_;
};

}  // namespace teyura::dsp
