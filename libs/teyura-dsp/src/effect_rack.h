#pragma once

#include "control/parameter_mailbox.h"
#include "effects/auto_wah.h"
#include "effects/flanger.h"
#include "effects/phaser.h"
#include "effects/ring_modulator.h"
#include "effects/tremolo.h"

namespace teyura::dsp {

/// The five effects and the dry path, as the branches of one crossfader. An effect that becomes
/// audible starts from a cleared state.
class EffectRack {
 public:
  explicit EffectRack(double sampleRate)
      : branches_(sampleRate),
        tremolo_(sampleRate),
        flanger_(sampleRate),
        phaser_(sampleRate),
        ringModulator_(sampleRate),
        autoWah_(sampleRate) {}

  void reset(const ParameterMailbox& settings, const SmootherBank& parameters) {
    const uint32_t branch = getSelectedBranch(settings);
    resetEffect(branch, settings, parameters);
    branches_.jumpTo(branch);
  }

  void applyChoices(const ParameterMailbox& settings, const SmootherBank& parameters) {
    tremolo_.selectShape(settings.getChoice<address::kTremoloShape>());
    phaser_.selectStages(settings.getChoice<address::kPhaserStages>());
    const uint32_t branch = getSelectedBranch(settings);
    if (!branches_.isAudible(branch)) resetEffect(branch, settings, parameters);
    branches_.fadeTo(branch);
  }

  [[gnu::always_inline]] void process(AudioBlock& block, const SmootherBank& parameters) {
    branches_.process(block, [&](uint32_t branch, AudioBlock& branchBlock) {
      processEffect(branch, branchBlock, parameters);
    });
  }

  [[gnu::always_inline]] void finishSegment(size_t frameCount) {
    if (isAudible(EffectType::kTremolo)) tremolo_.finishSegment(frameCount);
    if (isAudible(EffectType::kPhaser)) phaser_.finishSegment(frameCount);
    if (isAudible(EffectType::kAutowah)) autoWah_.finishSegment(frameCount);
    branches_.finishSegment(frameCount);
  }

  bool isFading() const { return branches_.isFading(); }
  bool isDryAudible() const { return branches_.isAudible(kDryBranch); }

  ParameterMask getAudibleParameters() const {
    return selectParameters(
        [&](const ParameterInfo& info) { return !info.effect || isAudible(*info.effect); });
  }

 private:
  static constexpr uint32_t kDryBranch = kEffectCount;

  static uint32_t getSelectedBranch(const ParameterMailbox& settings) {
    const bool isBypassed =
        settings.getChoice<address::kBypass>() || settings.getChoice<address::kHostBypass>();
    return isBypassed ? kDryBranch : settings.getChoice<address::kEffect>();
  }

  bool isAudible(EffectType effect) const {
    return branches_.isAudible(static_cast<uint32_t>(effect));
  }

  void resetEffect(uint32_t branch, const ParameterMailbox& settings,
                   const SmootherBank& parameters) {
    switch (EffectType{branch}) {
      case EffectType::kTremolo:
        return tremolo_.reset(settings.getChoice<address::kTremoloShape>());
      case EffectType::kFlanger:
        return flanger_.reset();
      case EffectType::kPhaser:
        return phaser_.reset(settings.getChoice<address::kPhaserStages>());
      case EffectType::kRingmod:
        return ringModulator_.reset();
      case EffectType::kAutowah:
        return autoWah_.reset(parameters);
    }
  }

  /// The dry branch matches no case, and leaves the block as it is.
  void processEffect(uint32_t branch, AudioBlock& block, const SmootherBank& parameters) {
    switch (EffectType{branch}) {
      case EffectType::kTremolo:
        return tremolo_.process(block, parameters);
      case EffectType::kFlanger:
        return flanger_.process(block, parameters);
      case EffectType::kPhaser:
        return phaser_.process(block, parameters);
      case EffectType::kRingmod:
        return ringModulator_.process(block, parameters);
      case EffectType::kAutowah:
        return autoWah_.process(block, parameters);
    }
  }

  Crossfader<kEffectCount + 1> branches_;
  Tremolo tremolo_;
  Flanger flanger_;
  Phaser phaser_;
  RingModulator ringModulator_;
  AutoWah autoWah_;
};

}  // namespace teyura::dsp
