#pragma once

#include "../control/coefficient_interpolator.h"
#include "../core/approximations.h"

namespace teyura::dsp {

/// The band-pass output of a trapezoidal state-variable filter (Simper, "Linear Trapezoidal
/// Integrated SVF", 2013), in state-space form. Its state matrix never amplifies, nor does any
/// interpolation between two such matrices, so it is stable under any sweep.
class BandPassFilter {
 public:
  /// The coefficients of four ticks.
  struct Design {
    Float4 bandDecay;
    Float4 coupling;
    Float4 lowGain;
    Float4 outputGain;
  };

  /// `halfAngle` is pi * centre frequency / sample rate.
  static Design computeDesign(Float4 halfAngle, Float4 q, Float4 peakGain) {
    const Float4 g = approximateTan(halfAngle);
    const Float4 damping = 1.0f / q;
    const Float4 scale = 2.0f / (1.0f + g * (g + damping));
    return {scale - 1.0f, scale * g, scale * (g * g), 0.5f * damping * peakGain};
  }

  /// Clears the state, and starts from the first tick of `design`.
  void reset(const Design& design) {
    band_ = low_ = Float4{};
    bandDecay_.jumpTo(design.bandDecay[0]);
    coupling_.jumpTo(design.coupling[0]);
    lowGain_.jumpTo(design.lowGain[0]);
    outputGain_.jumpTo(design.outputGain[0]);
  }

  void appendTicks(const FrameRange& range, size_t frame, const Design& design) {
    bandDecay_.appendTicks(range, frame, design.bandDecay);
    coupling_.appendTicks(range, frame, design.coupling);
    lowGain_.appendTicks(range, frame, design.lowGain);
    outputGain_.appendTicks(range, frame, design.outputGain);
  }

  void process(const AudioBlock& input, AudioBlock& output) {
    const float* bandDecay = bandDecay_.getValues(input);
    const float* coupling = coupling_.getValues(input);
    const float* lowGain = lowGain_.getValues(input);
    const float* outputGain = outputGain_.getValues(input);
    Float4 band = band_;
    Float4 low = low_;
    for (size_t frame = 0, end = input.frameCount; frame < end; ++frame) {
      const Float4 difference = input.loadFrame(frame) - low;
      const Float4 nextBand = bandDecay[frame] * band + coupling[frame] * difference;
      low = (low + coupling[frame] * band) + lowGain[frame] * difference;
      output.storeFrame(frame, outputGain[frame] * (band + nextBand));
      band = nextBand;
    }
    band_ = band;
    low_ = low;
  }

  void finishSegment(size_t frameCount) {
    band_ = flushTiny(band_);
    low_ = flushTiny(low_);
    bandDecay_.finishSegment(frameCount);
    coupling_.finishSegment(frameCount);
    lowGain_.finishSegment(frameCount);
    outputGain_.finishSegment(frameCount);
  }

 private:
  Float4 band_{};
  Float4 low_{};
  CoefficientInterpolator bandDecay_;
  CoefficientInterpolator coupling_;
  CoefficientInterpolator lowGain_;
  CoefficientInterpolator outputGain_;
};

}  // namespace teyura::dsp
