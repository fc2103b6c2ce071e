// What happens to a phone, whether or not its app is running.

import { AppError } from '#core/foundation/common/app-error.js'

import { isAwake } from '../simulated-phone.js'

// Under 1 GB a phone records but must download nothing, and under 200 MB it refuses to record.
export const FREE_BYTES_BY_FAULT = { low: 900e6, almostFull: 150e6, full: 0 }
export const DISK_FAULTS = [...Object.keys(FREE_BYTES_BY_FAULT), 'failingFiles', 'failing']

/** A null `fault` repairs the disk. */
function setDiskFault ({ time, truth }, { phone, fault }) {
  const { mediaStore, keyValueStore } = phone.services
  if (fault === phone.conditions.diskFault) return
  const errorCode = { full: 'storage/full', failing: 'storage/write-failed' }[fault]
  mediaStore.setFreeBytes(FREE_BYTES_BY_FAULT[fault] ?? 64e9)
  mediaStore.setWriteFailing(fault === 'failing' || fault === 'failingFiles')
  keyValueStore.setWriteError(errorCode ? new AppError(errorCode, `the disk is ${fault}`) : null)
  Object.assign(phone.conditions, { diskFault: fault, diskChangedAtUs: time.getTrueUs() })
  truth.recordWriteFault(phone, Boolean(errorCode) || fault === 'failingFiles')
}

/** `call` is the device that the call interrupts, `camera` or `microphone`. Null ends the call. */
function setCall (_, { phone, call }) {
  if (!isAwake(phone) || call === phone.conditions.call) return
  const { camera } = phone.services
  phone.conditions.call = call
  camera.setMicrophoneInterrupted(call === 'microphone')
  if (call === 'camera') camera.beginInterruption()
  else camera.endInterruption()
}

function rebootPhone (simulation, { phone, wallStepMs }) {
  simulation.killApp(phone)
  phone.services.clock.rebootClock()
  phone.services.clock.stepWallClock(wallStepMs)
  return simulation.startApp(phone)
}

export const DEVICE_STEPS = {
  setDiskFault,
  setCall,
  rebootPhone,
  killApp: (simulation, { phone }) => simulation.killApp(phone),
  sleepPhone: (_, { phone }) => phone.sleepDevice(),
  /** Wakes the phone, and starts its app unless it is running. */
  openApp: (simulation, { phone }) => simulation.startApp(phone),
  stepWallClock: (_, { phone, wallStepMs }) => phone.services.clock.stepWallClock(wallStepMs),
  setLink: ({ link }, { profile }) => link.setProfile(profile),
  dropConnections: (_, { phone }) => phone.services.link.dropConnections(),

  setInRange (_, { phone, isInRange }) {
    phone.conditions.isInRange = isInRange
    phone.services.link.setInRange(isInRange)
  },

  async sleepAllPhones ({ time, phones }, { durationMs }) {
    const awakePhones = phones.filter(isAwake)
    for (const phone of awakePhones) phone.sleepDevice()
    await time.advanceClock(durationMs)
    for (const phone of awakePhones) phone.wakeDevice()
  },

  /** The last `byteCount` bytes of the file that is being recorded read as zeros afterwards. */
  losePower (simulation, { phone, byteCount, wallStepMs }) {
    const isRecording = phone.isRunning() && phone.services.camera.isRecording()
    const footage = isRecording && simulation.truth.findFootage(phone, phone.recordingPath)
    simulation.killApp(phone)
    if (footage?.fragments?.length > 0) {
      const intactBytes = footage.fragments.at(-1).sizeBytes - byteCount
      phone.services.mediaStore.zeroFileTail(footage.path, byteCount)
      footage.endUs = footage.fragments.findLast(({ sizeBytes }) => sizeBytes <= intactBytes)?.endUs ?? null
    }
    return rebootPhone(simulation, { phone, wallStepMs })
  }
}
