#pragma once

#include "../blocks/oscillator.h"
#include "../blocks/trapezoid_shaper.h"
#include "../control/crossfader.h"
#include "../control/smoother_bank.h"
#include "../core/approximations.h"

namespace teyura::dsp {

///   triangle -> [trapezoid, for the square] -> sine shaper -> depth -> gain
///
/// The sine shaper turns the trapezoid's edges into raised cosines. The gain stays in [1 - depth,
/// 1], so the output is never louder than the input.
class Tremolo {
 public:
  explicit Tremolo(double sampleRate)
      : lfo_(sampleRate), shapes_(sampleRate), trapezoid_(sampleRate) {}

  void reset(uint32_t shape) {
    lfo_.reset();
    trapezoid_.reset();
    shapes_.jumpTo(shape);
  }

  void selectShape(uint32_t shape) { shapes_.fadeTo(shape); }

  void process(AudioBlock& block, const SmootherBank& parameters) {
    const Curve rateHz = parameters.getCurve<address::kTremoloRateHz>(block);
    const SignalBuffer& triangle = lfo_.renderFrames(block, rateHz);
    shapes_.process(block, [&](uint32_t shape, AudioBlock& branch) {
      const bool isSquare = shape == kSquareShape;
      applyWave(branch, isSquare ? trapezoid_.process(branch, triangle) : triangle, parameters);
    });
  }

  void finishSegment(size_t frameCount) { shapes_.finishSegment(frameCount); }

 private:
  static constexpr uint32_t kSquareShape = 1;

  static void applyWave(AudioBlock& block, const SignalBuffer& wave,
                        const SmootherBank& parameters) {
    const Curve halfDepth = parameters.getCurve<address::kTremoloDepth>(block) * 0.5f;
    block.applyGain([&](size_t frame) {
      const Float4 unity = broadcast(1.0f);
      // Rounding could take the gain slightly above 1.
      return min(lerp(unity, shapeSine(wave.load(frame)), halfDepth.load(frame)), unity);
    });
  }

  Oscillator lfo_;
  Crossfader<std::size(kTremoloShapeChoices)> shapes_;
  TrapezoidShaper trapezoid_;
};

}  // namespace teyura::dsp
