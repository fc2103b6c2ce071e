// Gives a phone a take with real proxies of the scene, without waiting for a shoot. It runs in the simulator's own
// page, because a phone's frame already has a copy of mediabunny.

import { convertFrameToUs, convertUsToFrame } from '#core/foundation/timecode/frame-rate.js'
import { decodeFrameStrip, drawFrameStrip } from '#dev/scene/frame-strip.js'
import { renderSceneAudio, SCENE_SAMPLE_RATE_HZ } from '#dev/scene/scene-audio.js'
import { drawScene, getPhoneAngle } from '#dev/scene/scene.js'
import { BLUETOOTH_DELAY_US } from '#dev/stand-ins/camera/camera-profiles.js'
import { openMp4Writer } from '#dev/stand-ins/camera/sensor/mp4-writer.js'
import { createContext } from '#dev/stand-ins/camera/sensor/frame-renderer.js'

const getPhoneWindow = (phoneNumber) => window.frames[`phone-${phoneNumber}`]

/** Scene time equals take time. */
export async function storeTake (phoneNumber, take) {
  const { services: { mediaStore, transcoder }, controllers } = getPhoneWindow(phoneNumber).app.runtime
  for (const { slot, proxyPath, offsetMs, durationMs, width, height, hasBluetoothMic } of take.clips) {
    const angle = getPhoneAngle(slot)
    const context = createContext(width, height)
    const writer = await openMp4Writer(
      { fps: take.fps, appendBytes: (bytes) => mediaStore.append(proxyPath, bytes) }
    )
    const sampleCount = Math.round(durationMs / 1000 * SCENE_SAMPLE_RATE_HZ)
    const startSceneUs = offsetMs * 1000 - (hasBluetoothMic ? BLUETOOTH_DELAY_US : 0)
    await writer.addAudio(renderSceneAudio({ angle, startSceneUs, sampleCount }), 0)
    for (let frame = 0; frame <= convertUsToFrame(durationMs * 1000, take.fps); frame++) {
      const clipUs = convertFrameToUs(frame, take.fps)
      const sceneUs = offsetMs * 1000 + clipUs
      for (const layer of ['background', 'foreground']) {
        drawScene(context, { angle, layer, sceneUs, lensZoom: 1, gradeColor: (color) => color })
      }
      drawFrameStrip(context, { slot, sceneUs })
      await writer.addVideoFrame(context.canvas, clipUs, clipUs + 1)
    }
    await writer.finalize()
    await transcoder.remuxProxy({ path: proxyPath, sizeBytes: await mediaStore.getSizeBytes(proxyPath) })
  }
  await controllers.takes.createTake(take)
}

/** Returns the frame strip of the picture that the Editor is showing, or null. */
export function readVisibleStrip (phoneNumber) {
  const video = getPhoneWindow(phoneNumber).document.querySelector('video[aria-hidden="false"]')
  if (!video) return null
  const { videoWidth: width, videoHeight: height } = video
  const context = createContext(width, height)
  context.drawImage(video, 0, 0)
  return decodeFrameStrip({ width, height, getLuma: (x, y) => context.getImageData(x, y, 1, 1).data[1] })
}
