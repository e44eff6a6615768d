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
    const Curve rateHz = parameters.getCurve<address::kTremoloRateHz>(block);
    const SignalBuffer& triangle = lfo_.renderFrames(block, rateHz);
    shapes_.process(block, [&](uint32_t shape, AudioBlock& branch) {
      if (shape == kSquareShape) return applySquare(branch, triangle, parameters);
      applySine(branch, triangle, parameters);
    });
  }

  void finishSegment(size_t frameCount) { shapes_.finishSegment(frameCount); }

 private:
  static constexpr uint32_t kSquareShape = 1;
  static constexpr float kEdgeSeconds = 0.004f;

  static void applySine(AudioBlock& block, const SignalBuffer& triangle,
                        const SmootherBank& parameters) {
    const Curve halfDepth = parameters.getCurve<address::kTremoloDepth>(block) * 0.5f;
    block.applyGain([&](size_t frame) {
      const Float4 unity = broadcast(1.0f);
      // Rounding could take the gain slightly above 1.
      return min(lerp(unity, shapeSine(triangle.load(frame)), halfDepth.load(frame)), unity);
    });
  }

  /// The trapezoid crosses from -1 to 1 in kEdgeSeconds, and the sine shaper makes that edge a
  /// raised cosine.
  void applySquare(AudioBlock& block, const SignalBuffer& triangle,
                   const SmootherBank& parameters) {
    const Curve edgeLevel =
        parameters.getCurve<address::kTremoloRateHz>(block) * (2.0f * kEdgeSeconds);
    block.forEachVector([&](size_t frame) {
      trapezoid_.store(frame, clamp(triangle.load(frame) / edgeLevel.load(frame), -1.0f, 1.0f));
    });
    applySine(block, trapezoid_, parameters);
  }

  Oscillator lfo_;
  Crossfader<std::size(kTremoloShapeChoices)> shapes_;
  SignalBuffer trapezoid_;
};

}  // namespace teyura::dsp
