// The stored levels of a file's audio: two bytes for each 25 ms block. The first is the block's K-weighted loudness
// (ITU-R BS.1770) in LUFS. The second is its true peak in dB, rounded up. Both count half decibels from SILENCE_DB.

import { clampValue } from '#core/foundation/common/numbers.js'
import { OUTPUT_SAMPLE_RATE_HZ } from '#core/foundation/services/audio.js'

export const BLOCK_MS = 25
export const BLOCK_SAMPLE_COUNT = OUTPUT_SAMPLE_RATE_HZ * BLOCK_MS / 1000
export const BLOCK_BYTES = 2
export const SILENCE_DB = -120
export const CODE_COUNT = 256

export const convertDbToPower = (db) => 10 ** (db / 10)
export const convertDbToGain = (db) => 10 ** (db / 20)
export const convertPowerToDb = (power) => 10 * Math.log10(power)

export const decodeLevel = (code) => SILENCE_DB + code / 2
export const encodeLevel = (db, roundCode = Math.round) =>
  clampValue(roundCode(2 * (db - SILENCE_DB)), 0, CODE_COUNT - 1)

const buildCodeTable = (convertDb) => Array.from({ length: CODE_COUNT }, (_, code) => convertDb(decodeLevel(code)))

export const POWERS_BY_CODE = buildCodeTable(convertDbToPower)
export const AMPLITUDES_BY_CODE = buildCodeTable(convertDbToGain)
