// The buttons of a shoot and of its library.

import { selectAllRecordings } from '#core/capture/recordings/recordings-slice.js'
import { isTakeEditable } from '#core/library/takes/take.js'
import { selectTakesOldestFirst } from '#core/library/takes/takes-slice.js'
import { selectCameras } from '#core/shoot/session/session-selectors.js'

import { assertMinutesLeft } from '../oracle/check-phone.js'
import { isAwake } from '../simulated-phone.js'

const MINUTE_MS = 60_000

/** `age` 0 is the newest item. */
export const pickByAge = (items, age) => items.at(-1 - age % items.length)

const pressButton = (actionName) => (_, { phone }) => { phone.controllers.session[actionName]() }

const pressStopButton = (actionName) => ({ truth, findHost }, { phone }) => {
  truth.recordStopRequest(findHost(phone) ?? phone)
  phone.controllers.session[actionName]()
}

export const TAKE_STEPS = {
  startTake: pressButton('startTake'),
  stopTake: pressStopButton('stopTake'),
  stopLocalRecording: pressStopButton('stopLocalRecording'),
  addMarker: pressButton('addMarker'),
  resumeTake: pressButton('resumeTake'),
  declineResume: pressButton('declineResume'),
  undoSwitch: ({ truth }, { phone }) => truth.recordSwitches(phone, phone.controllers.session.undoSwitch),

  switchAngle ({ truth }, { phone, peer }) {
    const slot = phone.select(selectCameras).find(({ deviceId }) => deviceId === peer.id)?.slot
    truth.recordSwitches(phone, () => phone.controllers.session.switchAngle({ slot }))
  },

  async deleteTake ({ time, truth }, { phone, age }) {
    const take = pickByAge(phone.select(selectTakesOldestFirst).filter(({ isStopped }) => isStopped), age)
    if (!take) return
    truth.takesById.get(take.id).isDeleted = true
    await time.advanceUntilSettled(phone.controllers.takes.deleteTake(take.id))
  },

  async deleteRecording ({ time, truth }, { phone, age }) {
    const recording = pickByAge(phone.select(selectAllRecordings).filter(({ status }) => status === 'complete'), age)
    if (!recording) return
    truth.findFootage(phone, recording.path).isDeleted = true
    await time.advanceUntilSettled(phone.controllers.recordings.deleteRecording(recording.id))
  },

  continueWithoutCamera (_, { phone, peer }) {
    const take = phone.select(selectTakesOldestFirst).findLast(({ status }) => status === 'receiving')
    const camera = take?.cameras.find(({ deviceId }) => deviceId === peer.id)
    if (camera) phone.controllers.takes.continueWithoutCamera({ takeId: take.id, slot: camera.slot })
  },

  exportTake (_, { phone }) {
    const take = phone.select(selectTakesOldestFirst).findLast(isTakeEditable)
    if (take) phone.controllers.exporter.startExport(take.id)
  },

  async checkMinutesLeft (simulation) {
    const isRecording = (phone) => isAwake(phone) && phone.services.camera.isRecording()
    const pathsByPhone = new Map(simulation.phones.filter(isRecording).map((phone) => [phone, phone.recordingPath]))
    if (pathsByPhone.size > 0) await simulation.time.advanceClock(MINUTE_MS)
    for (const [phone, path] of pathsByPhone) {
      if (isRecording(phone) && phone.recordingPath === path) await assertMinutesLeft(simulation, phone)
    }
  }
}
