#pragma once

#include <array>
#include <cstdint>
#include <optional>

namespace teyura::unit {

inline constexpr uint32_t kMaxChannelCount = 2;

using ChannelPointers = std::array<float*, kMaxChannelCount>;

struct ChannelLayout {
  uint32_t inputCount;
  uint32_t outputCount;

  bool operator==(const ChannelLayout&) const = default;
};

/// Logic hides a stereo-only effect on a mono track.
inline constexpr std::array<ChannelLayout, 3> kChannelLayouts = {{{1, 1}, {1, 2}, {2, 2}}};

struct RenderFormat {
  double sampleRate;
  ChannelLayout channels;
  uint32_t maxFrameCount;
};

struct ParameterEvent {
  double sampleTime;
  uint64_t address;
  float value;
  /// 0 is a step.
  uint32_t rampFrameCount;
};

struct RenderBlock {
  double sampleTime;
  uint32_t frameCount;
  uint32_t outputCount;
  /// Rendering replaces a null pointer with a buffer that stays valid until the next render.
  ChannelPointers outputs;
};

enum class RenderStatus { kOk, kNotAllocated, kTooManyFrames, kWrongChannelCount, kInputFailed };

/// What a host supplies for one block. Both methods run on the render thread.
class RenderHost {
 public:
  /// Fills `inputs`, or points them at other memory; null means silence. Returns false on failure.
  virtual bool pullInput(ChannelPointers& inputs, uint32_t channelCount, uint32_t frameCount) = 0;

  /// Returns the block's next event, or nothing after the last.
  virtual std::optional<ParameterEvent> takeEvent() = 0;

 protected:
  ~RenderHost() = default;
};

}  // namespace teyura::unit
