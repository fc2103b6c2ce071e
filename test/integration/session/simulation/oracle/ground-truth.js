// What really happened in a simulated shoot, on the fakes' true time: every frame that reached a disk, every encoded
// proxy, and which boots exchanged a clock sample.

import { selectActiveRecording } from '#core/capture/recordings/recordings-slice.js'

import { getRawSizeBytes, readFirstFrameUs } from './raw-files.js'
import { createTrueContacts } from './true-contacts.js'
import { createTrueProxies } from './true-proxies.js'
import { createTrueTakes } from './true-takes.js'

// The time that the app has for storing something: on a working disk, and after a fault has ended.
const WRITE_DELAY_US = 200_000
const RETRY_DELAY_US = 5.5e6

export function createGroundTruth ({ time, findPhone }) {
  const takes = createTrueTakes({ time, findPhone })
  /** One for each file that a camera opened. `fragments` is empty until it has a frame on disk. */
  const footages = []
  const proxies = createTrueProxies({ footages })
  const contacts = createTrueContacts({ time, findPhone })
  const writeFaultsByPhone = new Map()

  /** Returns the instant since which `phone` may have been unable to store its state. */
  function getUnstoredSinceUs (phone) {
    const { startUs, endUs } = writeFaultsByPhone.get(phone) ?? {}
    return (time.getTrueUs() - RETRY_DELAY_US < endUs ? startUs : time.getTrueUs()) - WRITE_DELAY_US
  }

  function recordFragment (footage, sizeBytes) {
    const { phone, path, take, fragments } = footage
    const endUs = time.getTrueUs()
    footage.startUs ??= readFirstFrameUs(phone.files.get(path))
    Object.assign(footage, { endUs, maxEndUs: endUs })
    fragments.push({ sizeBytes, endUs })
    if (phone.conditions.isVaultOn && phone.services.camera.isRecording()) {
      footage.isInOwnVault = true
      if (take.stops.length === 0) take.isInVault = true
    }
  }

  return {
    ...takes,
    linkBoots: contacts.linkBoots,
    listTakes: (host) => [...takes.takesById.values()].filter((take) => take.host === host && !take.isSolo),
    listFootages: () => footages.filter(({ fragments }) => fragments.length > 0),
    findFootage: (phone, path) => footages.findLast((footage) => footage.phone === phone && footage.path === path),
    isEncodedProxy: proxies.isEncodedProxy,
    identifyFootage: proxies.identifyFootage,

    handleLaunch (phone) {
      const { camera } = phone.services
      const { startRecording } = camera
      takes.handleLaunch(phone)
      proxies.handleLaunch(phone)
      phone.runtime.hub.onMessage('clock/pong', (event) => contacts.recordPong(phone, event))
      camera.startRecording = (options) => {
        const take = takes.takesById.get(phone.select(selectActiveRecording).takeId)
        const bootId = phone.services.clock.getBootId()
        const path = phone.recordingPath = options.path
        footages.push({ phone, path, label: `${path} of ${phone.name}`, take, bootId, fragments: [] })
        return startRecording(options)
      }
    },

    recordFileChange (phone, path) {
      proxies.recordFileChange(phone, path)
      const footage = path === phone.recordingPath && footages.findLast((other) => other.phone === phone)
      const sizeBytes = getRawSizeBytes(phone, path)
      if (footage && sizeBytes > (footage.fragments.at(-1)?.sizeBytes ?? 0)) recordFragment(footage, sizeBytes)
    },

    recordWriteFault (phone, isFailing) {
      const fault = writeFaultsByPhone.get(phone)
      if (isFailing) writeFaultsByPhone.set(phone, { startUs: getUnstoredSinceUs(phone), endUs: Infinity })
      else if (fault) fault.endUs = Math.min(fault.endUs, time.getTrueUs())
    },

    /** Data that the app had not stored yet is lost, and the oracle accepts that. */
    recordKill (phone) {
      const sinceUs = getUnstoredSinceUs(phone)
      const hasWriteFault = sinceUs < time.getTrueUs() - WRITE_DELAY_US
      contacts.discardContacts(phone, sinceUs)
      for (const footage of footages) {
        if (footage.phone === phone && footage.startUs >= sinceUs) footage.mayLackTimes = true
      }
      for (const take of takes.takesById.values()) {
        if (hasWriteFault && take.host === phone && take.changedAtUs >= sinceUs) take.mayLackEvents = true
      }
    },

    recordLostJournal (take) { take.mayLackNumber ||= take.startRequestUs >= getUnstoredSinceUs(take.host) },

    /** A media file holds neither its clock times nor whether its take is in the vault. */
    recordLostRecord ({ phone, id, path, hasBackup }) {
      const footage = footages.find((other) => other.phone === phone && other.path === path)
      if (hasBackup) return
      if (footage) footage.mayLackTimes = true
      Object.assign(footage?.take ?? takes.takesById.get(id), { mayLackVaultFlag: true })
    }
  }
}
