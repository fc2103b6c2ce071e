// Checks one phone's own files: that each is listed with its true duration, and that no vault take is in plaintext.

import { selectMinutesLeft } from '#core/capture/camera/camera-slice.js'
import { selectAllRecordings } from '#core/capture/recordings/recordings-slice.js'
import { selectIsVaultEnabled } from '#core/library/vault/vault-slice.js'
import { readFakeMedia } from '#test/fakes/fake-media-file.js'

import { listPlaintextFiles, readFirstFrameUs } from './raw-files.js'
import { assertGuarantee } from './violation.js'

// Two frames at the lowest rate.
const MAX_DURATION_ERROR_US = 85_000
// A recording stops with this much free space.
const CLOSING_BYTES = 200e6

async function assertListed (phone, { path, label, startUs, endUs, maxEndUs }) {
  const recordings = phone.select(selectAllRecordings).filter((recording) => recording.path === path)
  const statuses = recordings.map(({ status }) => status).join()
  assertGuarantee('integrity', statuses === 'complete', `${label} is listed as [${statuses}]`)
  const media = await readFakeMedia(phone.runtime.services.mediaStore, path).catch(({ cause }) =>
    assertGuarantee(cause.code?.startsWith('vault/') ? 'vault' : 'integrity', false, `${label}: ${cause.message}`))
  for (const durationUs of [media.durationUs, recordings[0].durationMs * 1000]) {
    const errorUs = Math.max(endUs - startUs - durationUs, startUs + durationUs - maxEndUs)
    assertGuarantee('integrity', errorUs < MAX_DURATION_ERROR_US, `the duration of ${label} is off by ${errorUs} us`)
  }
}

/** `isKnown(take)` is true if the phone has reconnected to the take's host, and so has received its vault flag. */
export async function assertPhone ({ truth }, phone, isKnown) {
  for (const footage of truth.listFootages()) {
    if (footage.phone === phone && !footage.isDeleted && footage.endUs !== null) await assertListed(phone, footage)
  }
  for (const { path, startUs } of listPlaintextFiles(phone)) {
    const { take, isInOwnVault, phone: camera } = truth.identifyFootage(startUs)
    const isInVault = (take.isInVault && isKnown(take) && !take.mayLackVaultFlag) || (isInOwnVault && camera === phone)
    assertGuarantee('vault', !isInVault, `${phone.name} keeps path ${path} of ${take.label} in plaintext`)
  }
  for (const file of phone.services.photoLibrary.files) {
    const footage = truth.identifyFootage(readFirstFrameUs([file]))
    assertGuarantee('vault', !footage?.isInOwnVault, `${phone.name} saved path ${file.path} to its photo library`)
  }
  const isTurnedOff = phone.conditions.isVaultOn && !phone.select(selectIsVaultEnabled)
  assertGuarantee('vault', !isTurnedOff, `the vault of ${phone.name} turned itself off`)
}

/** Requires a clip that has been recording for a minute. The screen shows whole minutes. */
export async function assertMinutesLeft ({ truth }, phone) {
  const { mediaStore } = phone.services
  const { path, take, startUs, endUs } = truth.findFootage(phone, phone.recordingPath)
  const [freeBytes, sizeBytes] = [await mediaStore.freeBytes(), await mediaStore.getSizeBytes(path)]
  // A vault take must fit twice, because its encrypted copy is written before the plaintext is removed.
  const copyCount = phone.select(selectAllRecordings).find((recording) => recording.path === path).isInVault ? 2 : 1
  const maxSizeBytes = (freeBytes + sizeBytes - CLOSING_BYTES) / copyCount
  const expectedMinutes = (maxSizeBytes / sizeBytes - 1) * (endUs - startUs) / 60e6
  const minutes = phone.select(selectMinutesLeft)
  const isAccurate = minutes <= Math.max(0, expectedMinutes) * 1.05 && minutes + 1 >= expectedMinutes * 0.95
  const message = `${phone.name} shows ${minutes} of ${expectedMinutes.toFixed(1)} minutes in ${take.label}`
  assertGuarantee('priority', isAccurate, message)
}
