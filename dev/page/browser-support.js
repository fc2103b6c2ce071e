// Checks for what the stand-in camera and transcoder need from the browser.

const WEB_CODECS_CLASSES = ['VideoEncoder', 'VideoDecoder', 'AudioEncoder', 'AudioDecoder']

/** Returns the name of the first missing feature, or null. */
export async function findMissingFeature () {
  if (!WEB_CODECS_CLASSES.every((name) => name in window)) return 'WebCodecs'
  const video = await VideoEncoder.isConfigSupported({ codec: 'avc1.420028', width: 1920, height: 1080 })
  if (!video.supported) return 'a WebCodecs H.264 encoder'
  const audio = await AudioEncoder.isConfigSupported({ codec: 'opus', sampleRate: 48000, numberOfChannels: 2 })
  return audio.supported ? null : 'a WebCodecs Opus encoder'
}
