#pragma once

#include <numbers>

#include "../blocks/allpass_loop.h"
#include "../blocks/oscillator.h"
#include "../control/coefficient_interpolator.h"
#include "../control/crossfader.h"
#include "../control/smoother_bank.h"
#include "../core/approximations.h"
#include "mixing.h"

namespace teyura::dsp {

///   input -> (+) -> 2, 4, 6 or 8 all-passes, swept by a sine over 200-3200 Hz -+-> mix
///             ^---------------------------- feedback --------------------------+
class Phaser {
 public:
  explicit Phaser(double sampleRate)
      : centerHalfAngle_(static_cast<float>(std::numbers::pi * kCenterHz / sampleRate)),
        lfo_(sampleRate),
        stages_(sampleRate) {}

  void reset(uint32_t stagesChoice) {
    lfo_.reset();
    coefficient_.jumpTo(computeCoefficient(Float4{})[0]);
    resetLoop(stagesChoice);
    stages_.jumpTo(stagesChoice);
  }

  void selectStages(uint32_t stagesChoice) {
    if (!stages_.isAudible(stagesChoice)) resetLoop(stagesChoice);
    stages_.fadeTo(stagesChoice);
  }

  void process(AudioBlock& block, const SmootherBank& parameters) {
    sweepCoefficient(block, parameters.getCurve<address::kPhaserRateHz>(block));
    const Curve feedback = limitFeedback(parameters.getCurve<address::kPhaserFeedback>(block));
    block.forEachVector([&](size_t frame) { feedback_.store(frame, feedback.load(frame)); });
    stages_.process(block, [&](uint32_t stagesChoice, AudioBlock& branch) {
      visitLoop(stagesChoice, [&](auto& loop) {
        loop.process(branch, coefficient_.getValues(branch), feedback_.values, wet_);
      });
      mixWet(branch, wet_, parameters.getCurve<address::kPhaserMix>(branch));
    });
  }

  void finishSegment(size_t frameCount) {
    coefficient_.finishSegment(frameCount);
    stages_.finishSegment(frameCount);
    forEachBit(stages_.getAudibleMask(), [&](uint32_t stagesChoice) {
      visitLoop(stagesChoice, [](auto& loop) { loop.flushTinyStates(); });
    });
  }

 private:
  static constexpr double kCenterHz = 800.0;
  static constexpr float kSweepOctaves = 2.0f;

  /// The bilinear transform gives (tan w - 1) / (tan w + 1), which is tan(w - pi / 4).
  Float4 computeCoefficient(Float4 triangle) const {
    const Float4 halfAngle =
        centerHalfAngle_ * approximateExp2(kSweepOctaves * shapeSine(triangle));
    return approximateTan(halfAngle - std::numbers::pi_v<float> / 4.0f);
  }

  void sweepCoefficient(const FrameRange& range, const Curve& rateHz) {
    const SignalBuffer& triangle = lfo_.renderTicks(range, rateHz);
    range.forEachTickVector([&](size_t frame) {
      coefficient_.appendTicks(range, frame, computeCoefficient(triangle.load(frame)));
    });
  }

  void resetLoop(uint32_t stagesChoice) {
    visitLoop(stagesChoice, [](auto& loop) { loop.reset(); });
  }

  template <typename Visitor>
  void visitLoop(uint32_t stagesChoice, Visitor visit) {
    switch (stagesChoice) {
      case 0:
        return visit(twoStages_);
      case 1:
        return visit(fourStages_);
      case 2:
        return visit(sixStages_);
      default:
        return visit(eightStages_);
    }
  }

  float centerHalfAngle_;
  Oscillator lfo_;
  CoefficientInterpolator coefficient_;
  Crossfader<std::size(kPhaserStagesChoices)> stages_;
  AllpassLoop<2> twoStages_;
  AllpassLoop<4> fourStages_;
  AllpassLoop<6> sixStages_;
  AllpassLoop<8> eightStages_;
  SignalBuffer feedback_;
  AudioBlock wet_;
};

}  // namespace teyura::dsp
