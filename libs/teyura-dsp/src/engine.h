#pragma once

#include "signal_chain.h"

namespace teyura::dsp {

/// Cuts the host's blocks into segments, and applies parameter events between segments. teyura.h
/// says which thread may call what. The inlining attributes keep rare work out of the path that
/// every block takes; `npm run bench` shows their effect in its automation row.
class Engine {
 public:
  explicit Engine(double sampleRate) : smoothers_(sampleRate), chain_(sampleRate) {}

  void setValue(uint32_t index, float value, float smoothingMs) {
    mailbox_.post(index, value, smoothingMs);
  }

  [[gnu::always_inline]] void rampValue(uint32_t index, float target, uint32_t durationFrames) {
    if (hasBit(kDiscreteParameters, index)) return setValue(index, target, 0.0f);
    applySetValues();
    startSegment();
    smoothers_.rampTo(index, mailbox_.store(index, target), durationFrames);
  }

  float getValue(uint32_t index) const { return mailbox_.load(index).value; }

  float getLiveValue(uint32_t index) const {
    return smoothers_.isAudible(index) ? smoothers_.getLiveValue(index, segmentOffset_)
                                       : getValue(index);
  }

  void setInputMuted(bool isMuted) { isMuteRequested_.store(isMuted, std::memory_order_relaxed); }
  float takeInputPeak() { return chain_.getInputMeter().takePeak(); }
  float takeOutputPeak() { return chain_.getOutputMeter().takePeak(); }

  [[gnu::noinline]] void reset() {
    mailbox_.takeChanges();
    smoothers_.reset(mailbox_);
    chain_.reset(mailbox_, smoothers_);
    updateAudibleParameters();
    segmentOffset_ = 0;
    isInitialized_ = true;
    hasRendered_ = false;
  }

  [[gnu::always_inline]] void process(InputChannels input, OutputChannels output,
                                      size_t frameCount) {
    applySetValues();
    applyMuteRequest();
    for (size_t frame = 0; frame < frameCount;) {
      frame += processWithinSegment(input + frame, output + frame, frameCount - frame);
    }
    hasRendered_ = true;
  }

 private:
  /// Returns how many frames fitted. Inlined into the loop, its set-up would slow short blocks.
  [[gnu::noinline]] size_t processWithinSegment(InputChannels input, OutputChannels output,
                                                size_t maxFrames) {
    const size_t frameCount =
        std::min(maxFrames, smoothers_.getMaxSegmentFrames() - segmentOffset_);
    chain_.process(input, output, {segmentOffset_, frameCount}, smoothers_);
    segmentOffset_ += frameCount;
    if (segmentOffset_ == smoothers_.getMaxSegmentFrames()) finishSegment();
    return frameCount;
  }

  void applySetValues() {
    if (!isInitialized_) [[unlikely]]
      reset();
    if (mailbox_.hasChanges()) [[unlikely]]
      applyChanges(mailbox_.takeChanges());
  }

  [[gnu::noinline]] void applyChanges(ParameterMask changes) {
    startSegment();
    // Continuous values come first, so that an effect that starts now starts at its set values.
    forEachBit(changes & ~kDiscreteParameters, [&](uint32_t index) {
      const ParameterMailbox::Setting setting = mailbox_.load(index);
      smoothers_.glideTo(index, setting.value, setting.smoothingMs);
    });
    if (changes & kDiscreteParameters) {
      chain_.applyChoices(mailbox_, smoothers_);
      updateAudibleParameters();
    }
  }

  /// Before the first sample the mute jumps, because a fade would leak 20 ms of input.
  void applyMuteRequest() {
    const bool isMuted = isMuteRequested_.load(std::memory_order_relaxed);
    if (!hasRendered_) [[unlikely]] {
      chain_.getMuteAmount().jumpTo(isMuted ? 1.0f : 0.0f);
    } else if (isMuted != isMuted_) [[unlikely]] {
      startSegment();
      chain_.getMuteAmount().fadeTo(isMuted ? 1.0f : 0.0f);
    }
    isMuted_ = isMuted;
  }

  /// Every event starts a segment.
  void startSegment() {
    if (segmentOffset_ > 0) finishSegmentEarly();
  }

  [[gnu::noinline]] void finishSegmentEarly() { finishSegment(); }

  [[gnu::always_inline]] void finishSegment() {
    const bool wasFading = chain_.getRack().isFading();
    smoothers_.finishSegment(segmentOffset_);
    chain_.finishSegment(segmentOffset_);
    if (wasFading) [[unlikely]]
      updateAudibleParameters();
    segmentOffset_ = 0;
  }

  [[gnu::noinline]] void updateAudibleParameters() {
    smoothers_.setAudibleParameters(chain_.getRack().getAudibleParameters());
  }

  ParameterMailbox mailbox_;
  std::atomic<bool> isMuteRequested_ = false;
  bool isMuted_ = false;
  bool isInitialized_ = false;
  bool hasRendered_ = false;
  size_t segmentOffset_ = 0;
  SmootherBank smoothers_;
  SignalChain chain_;
};

}  // namespace teyura::dsp
