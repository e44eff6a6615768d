#pragma once

#include <numbers>

#include "../blocks/band_pass_filter.h"
#include "../blocks/envelope_follower.h"
#include "../control/smoother_bank.h"
#include "mixing.h"

namespace teyura::dsp {

///   input -+-> band-pass -> make-up gain -> mix
///          +-> envelope -> sensitivity -> centre, up to three octaves above the cutoff
class AutoWah {
 public:
  explicit AutoWah(double sampleRate)
      : halfAnglePerHz_(static_cast<float>(std::numbers::pi / sampleRate)),
        maxCenterHz_(static_cast<float>(std::min(kMaxCenterHz, kMaxCenterRatio * sampleRate))),
        envelope_(sampleRate) {}

  void reset(const SmootherBank& parameters) {
    envelope_.reset();
    filter_.reset(designFilter(FrameRange{}, 0, Float4{}, parameters));
  }

  void process(AudioBlock& block, const SmootherBank& parameters) {
    const float* tickLevels = envelope_.process(block);
    block.forEachTickVector([&](size_t frame) {
      const Float4 levels = loadVector(tickLevels + frame / kTickFrames);
      filter_.appendTicks(block, frame, designFilter(block, frame, levels, parameters));
    });
    filter_.process(block, wet_);
    mixWet(block, wet_, parameters.getCurve<address::kAutowahMix>(block));
  }

  void finishSegment(size_t frameCount) {
    envelope_.finishSegment(frameCount);
    filter_.finishSegment(frameCount);
  }

 private:
  static constexpr double kMaxCenterHz = 10000.0;
  static constexpr double kMaxCenterRatio = 0.45;
  static constexpr float kMaxOctaves = 3.0f;

  /// Compressive, so that a quiet guitar moves the filter and a loud one does not pin it: a third
  /// open at a peak level of -31 dBFS, and fully open at -8 dBFS.
  static Float4 computeOpening(Float4 level) {
    return min(1.2f * level / (level + 0.075f), broadcast(1.0f));
  }

  /// A narrower band passes less of the signal's power.
  static Float4 computeMakeUpGain(Float4 q) { return 0.9f + 0.5f * q; }

  BandPassFilter::Design designFilter(const FrameRange& range, size_t frame, Float4 levels,
                                      const SmootherBank& parameters) const {
    const Float4 cutoffHz =
        parameters.getCurve<address::kAutowahCutoffHz>(range).loadAtTicks(frame);
    const Float4 q = parameters.getCurve<address::kAutowahResonanceQ>(range).loadAtTicks(frame);
    const Float4 sensitivity =
        parameters.getCurve<address::kAutowahSensitivity>(range).loadAtTicks(frame);
    const Float4 octaves = kMaxOctaves * sensitivity * computeOpening(levels);
    const Float4 centerHz = min(cutoffHz * approximateExp2(octaves), broadcast(maxCenterHz_));
    return BandPassFilter::computeDesign(centerHz * halfAnglePerHz_, q, computeMakeUpGain(q));
  }

  float halfAnglePerHz_;
  float maxCenterHz_;
  EnvelopeFollower envelope_;
  BandPassFilter filter_;
  AudioBlock wet_;
};

}  // namespace teyura::dsp
