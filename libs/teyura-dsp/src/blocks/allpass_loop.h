#pragma once

#include "../core/audio_block.h"
#include "allpass_cascade.h"

namespace teyura::dsp {

/// An even number of all-passes, with the output fed back to the input one frame later.
template <size_t StageCount>
class AllpassLoop {
 public:
  void reset() { state_ = State{}; }

  /// `coefficients` and `feedback` hold one value a frame.
  void process(const AudioBlock& input, const float* coefficients, const float* feedback,
               AudioBlock& output) {
    // A local copy stays in registers.
    State state = state_;
    for (size_t frame = 0, end = input.frameCount; frame < end; ++frame) {
      const Float4 a = broadcast(coefficients[frame]);
      const Float4 loopInput = input.loadFrame(frame) + feedback[frame] * state.output;
      state.output = state.secondHalf.process(state.firstHalf.process(loopInput, a), a);
      output.storeFrame(frame, state.output);
    }
    state_ = state;
  }

  void flushTinyStates() {
    state_.firstHalf.flushTinyStates();
    state_.secondHalf.flushTinyStates();
    state_.output = flushTiny(state_.output);
  }

 private:
  /// Two halves balance the dependency chain through the input against the one through the states.
  struct State {
    AllpassCascade<StageCount / 2> firstHalf;
    AllpassCascade<StageCount / 2> secondHalf;
    Float4 output{};
  };

  State state_;
};

}  // namespace teyura::dsp
