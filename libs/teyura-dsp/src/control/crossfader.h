#pragma once

#include <array>

#include "fade.h"
#include "parameter_mask.h"

namespace teyura::dsp {

/// Switches between parallel branches over 20 ms. Only audible branches are rendered, and their
/// gains sum to 1 even when one switch interrupts another.
///
/// A branch that starts also has its input faded in, or the signal's abrupt start would come out of
/// its empty delay line as a click. The dry signal replaces what that fade removes.
template <uint32_t BranchCount>
class Crossfader {
 public:
  explicit Crossfader(double sampleRate) {
    for (Branch& branch : branches_) {
      branch.inputGain.setDuration(kInputFadeMs, sampleRate);
      branch.outputGain.setDuration(kCrossfadeMs, sampleRate);
    }
  }

  void jumpTo(uint32_t index) {
    selectedIndex_ = index;
    audibleMask_ = 1u << index;
    branches_[index].inputGain.jumpTo(1.0f);
    branches_[index].outputGain.jumpTo(1.0f);
  }

  /// Call at the start of a segment, after clearing the branch's state if it is not audible.
  void fadeTo(uint32_t index) {
    if (index == selectedIndex_) return;
    if (!isAudible(index)) {
      branches_[index].outputGain.jumpTo(0.0f);
      branches_[index].inputGain.jumpTo(0.0f);
      branches_[index].inputGain.fadeTo(1.0f);
    }
    selectedIndex_ = index;
    audibleMask_ |= 1u << index;
    forEachBit(audibleMask_, [&](uint32_t audibleIndex) {
      branches_[audibleIndex].outputGain.restartTo(audibleIndex == index ? 1.0f : 0.0f);
    });
  }

  /// `processBranch(index, block)` renders one branch in place.
  template <typename BranchFunction>
  [[gnu::always_inline]] void process(AudioBlock& block, BranchFunction processBranch) {
    if (isFading()) return mixBranches(block, processBranch);
    processBranch(selectedIndex_, block);
  }

  void finishSegment(size_t frameCount) {
    if (isFading()) advanceFades(frameCount);
  }

  bool isFading() const { return audibleMask_ != 1u << selectedIndex_; }
  bool isAudible(uint32_t index) const { return hasBit(audibleMask_, index); }
  uint32_t getAudibleMask() const { return audibleMask_; }

 private:
  static constexpr double kInputFadeMs = 5.0;

  struct Branch {
    Fade inputGain;
    Fade outputGain;
  };

  template <typename BranchFunction>
  [[gnu::noinline]] void mixBranches(AudioBlock& block, BranchFunction processBranch) {
    const AudioBlock dry = block;
    forEachBit(audibleMask_, [&](uint32_t index) {
      const Branch& branch = branches_[index];
      AudioBlock input = dry;
      input.applyGain([&](size_t frame) { return branch.inputGain.load(block, frame); });
      AudioBlock output = input;
      processBranch(index, output);
      block.forEachVector([&](size_t frame) {
        const Stereo4 difference = output.load(frame) - input.load(frame);
        block.store(frame, block.load(frame) + difference * branch.outputGain.load(block, frame));
      });
    });
  }

  [[gnu::noinline]] void advanceFades(size_t frameCount) {
    for (Branch& branch : branches_) {
      branch.inputGain.finishSegment(frameCount);
      branch.outputGain.finishSegment(frameCount);
    }
    if (branches_[selectedIndex_].outputGain.isSettledAt(1.0f)) jumpTo(selectedIndex_);
  }

  uint32_t selectedIndex_ = 0;
  uint32_t audibleMask_ = 1;
  std::array<Branch, BranchCount> branches_;
};

}  // namespace teyura::dsp
