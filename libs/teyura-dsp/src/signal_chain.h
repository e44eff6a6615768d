#pragma once

#include <limits>

#include "blocks/limiter.h"
#include "blocks/peak_meter.h"
#include "core/block_io.h"
#include "effect_rack.h"

namespace teyura::dsp {

///   input -+-> gain -> meter -> mute -> effect -> limiter -+-> meter -> output
///          +------------------ host bypass ----------------+
///
/// A stage that would not change the block is skipped. Those stages are kept out of line, so that
/// a short block does not pay for setting them up.
class SignalChain {
 public:
  explicit SignalChain(double sampleRate) : limiter_(sampleRate), rack_(sampleRate) {
    muteAmount_.setDuration(kCrossfadeMs, sampleRate);
    hostBypassAmount_.setDuration(kCrossfadeMs, sampleRate);
  }

  void reset(const ParameterMailbox& settings, const SmootherBank& parameters) {
    hostBypassAmount_.jumpTo(settings.load(kIndexOf<address::kHostBypass>).value);
    rack_.reset(settings, parameters);
    limiter_.reset();
  }

  void applyChoices(const ParameterMailbox& settings, const SmootherBank& parameters) {
    hostBypassAmount_.fadeTo(settings.load(kIndexOf<address::kHostBypass>).value);
    rack_.applyChoices(settings, parameters);
  }

  [[gnu::always_inline]] void process(InputChannels input, OutputChannels output, FrameRange range,
                                      const SmootherBank& parameters) {
    block_.segmentOffset = range.segmentOffset;
    block_.frameCount = range.frameCount;
    float inputPeak = readBlock(input, block_);
    const bool isInputInRange = inputPeak <= kMaxInputLevel;
    if (!isInputInRange) [[unlikely]]
      silenceNonFiniteSamples();

    const bool isHostBypassAudible = !hostBypassAmount_.isSettledAt(0.0f);
    if (isHostBypassAudible) [[unlikely]]
      unprocessed_ = block_;

    if (!isInputInRange || !parameters.isSettledAt<address::kInputGain>(0.0f)) [[unlikely]] {
      applyInputGain(parameters.getCurve<address::kInputGain>(range));
      inputPeak = measurePeak(block_);
    }
    inputMeter_.recordPeak(inputPeak);
    if (!muteAmount_.isSettledAt(0.0f)) [[unlikely]]
      applyMute();

    if (inputPeak < kTinyLevel && inputPeak > 0.0f && !rack_.isDryAudible()) [[unlikely]]
      flushTinySamples();
    rack_.process(block_, parameters);

    // Writing measures the peak at no extra cost, so the block is written first, and again only if
    // the limiter or the host bypass has to change it.
    const bool isFinal = !limiter_.isReducing() && !isHostBypassAudible;
    float outputPeak = isFinal ? writeBlock(block_, output) : 0.0f;
    if (!isFinal || outputPeak > Limiter::kCeiling) [[unlikely]] {
      limiter_.process(block_);
      if (isHostBypassAudible) applyHostBypass();
      outputPeak = writeBlock(block_, output);
    }
    outputMeter_.recordPeak(outputPeak);
  }

  [[gnu::always_inline]] void finishSegment(size_t frameCount) {
    muteAmount_.finishSegment(frameCount);
    rack_.finishSegment(frameCount);
    limiter_.finishSegment(frameCount);
    hostBypassAmount_.finishSegment(frameCount);
  }

  const EffectRack& getRack() const { return rack_; }
  Fade& getMuteAmount() { return muteAmount_; }
  PeakMeter& getInputMeter() { return inputMeter_; }
  PeakMeter& getOutputMeter() { return outputMeter_; }

 private:
  /// +60 dBFS. Clipping here keeps gain and resonance from overflowing a finite input.
  static constexpr float kMaxInputLevel = 1000.0f;
  /// log2(10) / 20.
  static constexpr float kDoublingsPerDecibel = 0.166096405f;

  template <typename SampleFunction>
  void mapSamples(SampleFunction mapVector) {
    block_.forEachVector([&](size_t frame) {
      const Stereo4 frames = block_.load(frame);
      block_.store(frame, {mapVector(frames.left), mapVector(frames.right)});
    });
  }

  [[gnu::noinline]] void silenceNonFiniteSamples() {
    mapSamples([](Float4 x) { return abs(x) <= std::numeric_limits<float>::max() ? x : Float4{}; });
  }

  [[gnu::noinline]] void flushTinySamples() { mapSamples(flushTiny); }

  [[gnu::noinline]] void applyInputGain(const Curve& gainDb) {
    mapSamples([](Float4 x) { return clamp(x, -kMaxInputLevel, kMaxInputLevel); });
    const Curve doublings = gainDb * kDoublingsPerDecibel;
    block_.applyGain([&](size_t frame) { return approximateExp2(doublings.load(frame)); });
  }

  [[gnu::noinline]] void applyMute() {
    block_.applyGain([&](size_t frame) { return 1.0f - muteAmount_.load(block_, frame); });
  }

  [[gnu::noinline]] void applyHostBypass() {
    block_.forEachVector([&](size_t frame) {
      const Float4 amount = hostBypassAmount_.load(block_, frame);
      const Stereo4 dry = unprocessed_.load(frame);
      const Stereo4 mixed = lerp(block_.load(frame), dry, amount);
      // Selecting keeps every bit of the input, which the arithmetic of a mix would not.
      block_.store(frame, {amount == 1.0f ? dry.left : mixed.left,
                           amount == 1.0f ? dry.right : mixed.right});
    });
  }

  Fade muteAmount_;
  Fade hostBypassAmount_;
  PeakMeter inputMeter_;
  PeakMeter outputMeter_;
  Limiter limiter_;
  AudioBlock block_;
  EffectRack rack_;
  AudioBlock unprocessed_;
};

}  // namespace teyura::dsp
