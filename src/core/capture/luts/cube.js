// 3D LUTs in the .cube format, in its Adobe and Resolve dialects. A file is read whole and exactly, or refused with a
// `luts/…` error that names the cause.
// `LUT_IN_VIDEO_RANGE`, `LUT_OUT_VIDEO_RANGE` and metadata that changes no value are ignored.

import { AppError } from '#core/foundation/common/app-error.js'
import { decodeUtf8 } from '#core/foundation/common/bytes.js'
import { clampValue } from '#core/foundation/common/numbers.js'

import { createCubeScanner } from './cube-scanner.js'

/**
 * @typedef {object} CubeLut
 * @property {number} size Points on each axis.
 * @property {Float32Array} table RGB triples: red varies fastest, then green, then blue.
 * @property {number[]} domainMin The input at the first point of each axis.
 * @property {number[]} domainMax
 * @property {string} title Untrusted text; empty if the file has none.
 */

export const LUT_SIZES = [17, 33, 65]
export const UNIT_DOMAIN = { domainMin: [0, 0, 0], domainMax: [1, 1, 1] }

const ARGUMENT_COUNTS = new Map(Object.entries({
  LUT_3D_SIZE: 1,
  LUT_1D_SIZE: 1,
  DOMAIN_MIN: 3,
  DOMAIN_MAX: 3,
  LUT_3D_INPUT_RANGE: 2,
  LUT_1D_INPUT_RANGE: 2,
  LUT_IN_VIDEO_RANGE: 0,
  LUT_OUT_VIDEO_RANGE: 0
}))

export const createCubeError = (cause, params = {}) =>
  new AppError(`luts/${cause}`, `Not a valid cube LUT: ${cause} ${JSON.stringify(params)}`, { params })

const createLineError = (scanner) => createCubeError('invalid-line', { lineNumber: scanner.getLineNumber() })

// A byte order mark, or two ASCII characters of two bytes each.
const isUtf16 = (bytes) =>
  /^(255,254,|254,255,|[1-9]\d*,0,[1-9]\d*,0$|0,[1-9]\d*,0,[1-9])/.test(bytes.subarray(0, 4).join())

// An unknown keyword is metadata, unless it has a prefix of the format and a number, and so may change the values.
const isMetadata = (keyword, values) => /^[A-Z][\w-]*:?$/.test(keyword) && !ARGUMENT_COUNTS.has(keyword) &&
  !(/^(LUT|DOMAIN)_/.test(keyword) && values.some(Number.isFinite))

function readHeader (scanner, text) {
  const header = {}
  while (!scanner.isAtRow()) {
    const line = scanner.readLine()
    if (line === '') break
    if (/^TITLE\b/i.test(line)) {
      const title = line.slice('TITLE'.length).trim()
      header.TITLE ??= /^"(.*)"/s.exec(title)?.[1] ?? title
      continue
    }
    const [name, ...tokens] = line.split('#', 1)[0].trim().split(/\s+/, 5)
    const keyword = name.toUpperCase()
    const values = tokens.map(Number)
    if (isMetadata(keyword, values)) continue
    const isConflicting = header[keyword]?.some((value, index) => value !== values[index])
    if (ARGUMENT_COUNTS.get(keyword) !== values.length || !values.every(Number.isFinite) || isConflicting) {
      throw /LUT_[13]D_SIZE/i.test(text) ? createLineError(scanner) : createCubeError('no-size')
    }
    header[keyword] = values
  }
  return header
}

function resolveSize ({ LUT_3D_SIZE: [size] = [], LUT_1D_SIZE: shaperSize }) {
  if (shaperSize) throw createCubeError(size === undefined ? '1d-only' : '1d-shaper')
  if (size === undefined) throw createCubeError('no-size')
  if (!LUT_SIZES.includes(size)) throw createCubeError('unsupported-size', { size })
  return size
}

function resolveDomain ({ DOMAIN_MIN, DOMAIN_MAX, LUT_3D_INPUT_RANGE: [minimum, maximum] = [0, 1] }) {
  const domainMin = DOMAIN_MIN ?? [minimum, minimum, minimum]
  const domainMax = DOMAIN_MAX ?? [maximum, maximum, maximum]
  if (domainMin.some((value, axis) => value >= domainMax[axis])) {
    throw createCubeError('empty-domain', { domainMin, domainMax })
  }
  return { domainMin, domainMax }
}

/** @type {(bytes: Uint8Array) => CubeLut} */
export function parseCube (bytes) {
  if (isUtf16(bytes)) throw createCubeError('utf-16')
  const text = decodeUtf8(bytes)
  const scanner = createCubeScanner(text)
  const header = readHeader(scanner, text)
  const size = resolveSize(header)
  const domain = resolveDomain(header)
  const table = new Float32Array(3 * size ** 3)
  const rowCount = scanner.readRows(table)
  if (rowCount === null || scanner.readLine() !== '') throw createLineError(scanner)
  if (rowCount !== size ** 3) throw createCubeError('row-count', { size, rowCount })
  return { size, table, ...domain, title: header.TITLE ?? '' }
}

/** Interpolates trilinearly. An input outside the domain is clamped to it; the output is not clamped. */
export function sampleLut ({ size, table, domainMin, domainMax }, rgb) {
  const axes = [0, 1, 2].map((axis) => {
    const position = (size - 1) * clampValue((rgb[axis] - domainMin[axis]) / (domainMax[axis] - domainMin[axis]), 0, 1)
    const index = Math.min(Math.floor(position), size - 2)
    return { index, fraction: position - index, stride: 3 * size ** axis }
  })

  function interpolateAxis (axis, offset) {
    if (axis === axes.length) return table[offset]
    const { index, fraction, stride } = axes[axis]
    return (1 - fraction) * interpolateAxis(axis + 1, offset + index * stride) +
      fraction * interpolateAxis(axis + 1, offset + (index + 1) * stride)
  }

  return [0, 1, 2].map((channel) => interpolateAxis(0, channel))
}
