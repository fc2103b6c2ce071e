// The guarantees that must hold during a shoot, and not only at its end. Most are conditions that may last only for a
// limited time.

import { scheduleInterval } from '#core/foundation/common/timers.js'
import { selectIncomingTransfers } from '#core/library/transfers/transfer-selectors.js'
import { selectIsHost, selectNeedsCamera } from '#core/peers/membership/membership-slice.js'
import { selectLocallyStoppedTakeId, selectRollingTake } from '#core/shoot/session/session-selectors.js'

import { arePeersConnected, isAwake } from '../simulated-phone.js'
import { FREE_BYTES_BY_FAULT } from '../steps/device-steps.js'
import { getRawSizeBytes, listPlaintextFiles } from './raw-files.js'
import { createViolation } from './violation.js'

const POLL_INTERVAL_MS = 500
const TIMEOUTS_MS = { roles: 20_000, priority: 7000, progress: 12_000, vault: 3000 }
const MAX_LOSSES_PER_STEP = 3
// The app measures its free space every 2 s.
const FREE_SPACE_DELAY_US = 2.5e6
const WORKING_FILE_PATTERN = /^(takes|proxies|exports)\/.*\.mp4/
const DOWNLOAD_PATTERN = /\.part\.mp4(\.stream\.vault)?$/

export function createLiveMonitor ({ time, phones, link, truth, findHost }) {
  const sizesByFile = new Map()
  const writeCountsByPhone = new Map()
  const lossCountsByKey = new Map()
  let pendingSinceUsByKey = new Map()
  let violation = null

  const reportViolation = (guarantee, message) => { violation ??= createViolation(guarantee, message) }
  const canReach = (...pair) => link.isSteady() && pair.every((phone) => isAwake(phone) && phone.conditions.isInRange)
  const isWritingFrames = (phone) =>
    phone.services.camera.isRecording() && truth.findFootage(phone, phone.recordingPath).fragments.length > 0

  function * listShootConditions (phone) {
    const host = phone.select(selectIsHost) ? phone : findHost(phone)
    if (!host?.select(selectIsHost) || (host !== phone && !canReach(phone, host))) return
    if (host !== phone && !arePeersConnected(phone, host)) return yield ['roles', `is not connected to ${host.name}`]
    const take = host.select(selectRollingTake)
    const canRecord = phone.select(selectNeedsCamera) && phone.conditions.call !== 'camera' &&
      [null, 'low'].includes(phone.conditions.diskFault) && phone.select(selectLocallyStoppedTakeId) !== take?.id
    if (take && canRecord && !phone.services.camera.isRecording()) {
      yield ['priority', `does not record take ${take.number}`, host.launchCount]
    }
  }

  function * listConditions (phone) {
    yield * listShootConditions(phone)
    for (const { take, cameras } of phone.select(selectIncomingTransfers)) {
      for (const { deviceId, slot } of cameras.filter(({ isComplete, problem }) => !isComplete && !problem)) {
        const writeCounts = [phone.id, deviceId].map((id) => writeCountsByPhone.get(id))
        const message = `waits for slot ${slot} of take ${take.number} with no reason`
        if (link.isSteady()) yield ['progress', message, writeCounts]
      }
    }
    // After a disk fault, the encryption waits for its retry.
    if (!phone.conditions.isVaultOn || phone.conditions.diskChangedAtUs !== undefined) return
    for (const { path, startUs } of listPlaintextFiles(phone)) {
      const { isInOwnVault, phone: camera } = truth.identifyFootage(startUs)
      const progress =
        [getRawSizeBytes(phone, path), path.startsWith('recordings/') && writeCountsByPhone.get(phone.id)]
      if (isInOwnVault && camera === phone) yield ['vault', `keeps path ${path} in plaintext`, progress]
    }
  }

  /** A condition's timeout starts again when its `progress` changes. */
  function pollConditions () {
    const previousSinceUsByKey = pendingSinceUsByKey
    pendingSinceUsByKey = new Map()
    for (const phone of phones.filter(isAwake)) {
      for (const [guarantee, message, progress] of listConditions(phone)) {
        const key = `${phone.name} ${phone.launchCount} ${message} ${progress}`
        pendingSinceUsByKey.set(key, previousSinceUsByKey.get(key) ?? time.getTrueUs())
        if (time.getTrueUs() - pendingSinceUsByKey.get(key) > TIMEOUTS_MS[guarantee] * 1000) {
          reportViolation(guarantee, `${phone.name} ${message} after ${TIMEOUTS_MS[guarantee]} ms`)
        }
      }
    }
  }

  function recordLoss (phone, peer) {
    const key = `${phone.name} lost ${peer.name}`
    lossCountsByKey.set(key, (lossCountsByKey.get(key) ?? 0) + Number(link.isSteady()))
    if (lossCountsByKey.get(key) > MAX_LOSSES_PER_STEP) reportViolation('roles', `${key} repeatedly on a steady link`)
  }

  scheduleInterval(time, pollConditions, POLL_INTERVAL_MS)
  return {
    handleLaunch (phone) {
      phone.runtime.hub.onPeerLost((peer) => recordLoss(phone, peer))
      phone.runtime.hub.onViolation(({ peer, isLocalFault }) => {
        const sender = isLocalFault ? phone : phones.find(({ id }) => id === peer.deviceId)
        if (!sender.hasViolatedProtocol) reportViolation('roles', `${sender.name} violated the protocol`)
      })
    },

    recordFileChange (phone, path) {
      if (!WORKING_FILE_PATTERN.test(path)) return
      const [key, sizeBytes] = [`${path} on ${phone.name}`, getRawSizeBytes(phone, path)]
      const { diskFault, diskChangedAtUs } = phone.conditions
      const maxSizeBytes = sizesByFile.get(key) ?? 0
      if (sizeBytes === 0 || sizeBytes === maxSizeBytes) return
      sizesByFile.set(key, sizeBytes)
      writeCountsByPhone.set(phone.id, (writeCountsByPhone.get(phone.id) ?? 0) + 1)
      const isSpaceLow = diskFault === 'low' && time.getTrueUs() - diskChangedAtUs > FREE_SPACE_DELAY_US
      const isEncryption = path.includes('.vault') && !(DOWNLOAD_PATTERN.test(path) && maxSizeBytes > 0)
      if (isSpaceLow && !isEncryption && isWritingFrames(phone)) {
        // A file that was deleted or encrypted since the fault may have freed space, which the app may then use.
        phone.services.mediaStore.freeBytes().then((freeBytes) => freeBytes <= FREE_BYTES_BY_FAULT.low &&
          reportViolation('priority', `path ${key} takes the space of its recording`))
      }
      // Deleting a take removes its downloads, which a later take can turn out to need.
      const isTakeDeleted = truth.takesById.get(path.split('/')[1])?.isDeleted
      const mayRestart = diskChangedAtUs !== undefined || phone.hasLostRecord || isTakeDeleted
      if (DOWNLOAD_PATTERN.test(path) && sizeBytes < maxSizeBytes && !mayRestart) {
        reportViolation('progress', `the download of path ${key} started again`)
      }
    },

    /** Throws the first violation so far. */
    finishStep () {
      lossCountsByKey.clear()
      if (violation) throw violation
    }
  }
}
