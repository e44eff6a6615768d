#pragma once

#include "../blocks/oscillator.h"
#include "../control/crossfader.h"
#include "../control/smoother_bank.h"
#include "../core/approximations.h"

namespace teyura::dsp {

///   triangle -> [steepen and clip, for the square] -> sine shaper -> depth -> gain
///
/// The gain stays in [1 - depth, 1], so the output is never louder than the input.
class Tremolo {
 public:
  explicit Tremolo(double sampleRate) : lfo_(sampleRate), shapes_(sampleRate) {}

  void reset(uint32_t shape) {
    lfo_.reset();
    shapes_.jumpTo(shape);
  }

  void selectShape(uint32_t shape) { shapes_.fadeTo(shape); }

  void process(AudioBlock& block, const SmootherBank& parameters) {
    const SignalBuffer& triangle =
        lfo_.renderFrames(block, parameters.getCurve<address::kTremoloRateHz>(block));
    shapes_.process(block, [&](uint32_t shape, AudioBlock& branch) {
      modulateGain(branch, triangle, shape == kSquareShape, parameters);
    });
  }

  void finishSegment(size_t frameCount) { shapes_.finishSegment(frameCount); }

 private:
  static constexpr uint32_t kSquareShape = 1;
  static constexpr float kEdgeSeconds = 0.004f;

  /// Crosses from -1 to 1 in kEdgeSeconds. The sine shaper makes that edge a raised cosine.
  static Float4 shapeTrapezoid(Float4 triangle, Float4 rateHz) {
    return clamp(triangle / (2.0f * kEdgeSeconds * rateHz), -1.0f, 1.0f);
  }

  static void modulateGain(AudioBlock& block, const SignalBuffer& triangle, bool isSquare,
                           const SmootherBank& parameters) {
    const Curve rateHz = parameters.getCurve<address::kTremoloRateHz>(block);
    const Curve halfDepth = parameters.getCurve<address::kTremoloDepth>(block) * 0.5f;
    block.applyGain([&](size_t frame) {
      Float4 wave = triangle.load(frame);
      if (isSquare) wave = shapeTrapezoid(wave, rateHz.load(frame));
      // Rounding could make the attenuation slightly negative.
      return 1.0f - abs(halfDepth.load(frame) * (shapeSine(wave) - 1.0f));
    });
  }

  Oscillator lfo_;
  Crossfader<std::size(kTremoloShapeChoices)> shapes_;
};

}  // namespace teyura::dsp
