#include "audio_route.h"

namespace teyura {
namespace {

std::string quoteString(const std::string& text) {
  constexpr char kHexDigits[] = "0123456789abcdef";
  std::string json = "\"";
  for (const unsigned char byte : text) {
    if (byte < 0x20 || byte == '"' || byte == '\\') {
      json += {'\\', 'u', '0', '0', kHexDigits[byte >> 4], kHexDigits[byte & 0xf]};
    } else {
      json += static_cast<char>(byte);
    }
  }
  return json + '"';
}

std::string serializeInput(const AudioInput& input) {
  std::string json = "{\"id\":" + quoteString(input.id);
  json += ",\"kind\":" + quoteString(input.isBuiltIn ? "builtin" : "interface");
  json += ",\"portName\":" + quoteString(input.portName);
  json += ",\"channel\":" + std::to_string(input.channel);
  return json + '}';
}

std::string serializeInputs(const std::vector<AudioInput>& inputs) {
  std::string json;
  for (const AudioInput& input : inputs) {
    json += (json.empty() ? "" : ",") + serializeInput(input);
  }
  return '[' + json + ']';
}

std::string serializeHowlGuard(std::optional<HowlGuardReason> reason) {
  if (!reason) return "null";
  return quoteString(reason == HowlGuardReason::kSpeaker ? "speaker" : "fallback");
}

}  // namespace

std::string serializeRoute(const AudioRoute& route) {
  constexpr const char* kStateNames[] = {"starting", "running", "interrupted", "failed"};
  std::string json = "{\"engineState\":";
  json += quoteString(kStateNames[static_cast<int>(route.engineState)]);
  json += ",\"inputs\":" + serializeInputs(route.inputs);
  json += ",\"activeInputId\":";
  json += route.activeInputId ? quoteString(*route.activeInputId) : "null";
  json += ",\"isFallback\":";
  json += route.isFallback ? "true" : "false";
  json += ",\"howlGuard\":" + serializeHowlGuard(route.howlGuard);
  json += ",\"sampleRate\":" + std::to_string(route.sampleRate);
  json += ",\"bufferFrames\":" + std::to_string(route.bufferFrames);
  return json + '}';
}

}  // namespace teyura
