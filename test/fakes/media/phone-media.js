// The media hardware of the phone suite's phones, with ffmpeg behind capture and the transcoder.

import { createFfmpegEncoders } from './ffmpeg-encoders.js'
import { listFootageClips } from './footage.js'
import { getFrameNumber } from './frame-label.js'
import { createMediaHardware } from './media-hardware.js'

export async function createPhoneMedia ({ time, footageDirectory = process.env.FOOTAGE_DIRECTORY }) {
  const clips = footageDirectory ? await listFootageClips(footageDirectory) : [null]

  return {
    /** Its cameras stop at 1080p unless `device.maxVideoHeight` is 2160, which takes four times as long to encode. */
    addDevice (device) {
      const clip = clips[(device.number - 1) % clips.length]
      const hardware = createMediaHardware(device, {
        maxVideoHeight: device.maxVideoHeight ?? 1080,
        createEncoders: (phone) => createFfmpegEncoders({ device, phone, time, clip })
      })
      return Object.assign(hardware, {
        /** The number in the frame that this phone's sensor holds at local time `localUs`. */
        getFrameNumber (localUs, fps = 30) {
          const capturedAtUs = localUs - (localUs - hardware.sensorPhaseUs) % (1e6 / fps)
          return getFrameNumber(Math.round(device.clock.convertLocalToTrueUs(capturedAtUs) / 1000), fps)
        }
      })
    }
  }
}
