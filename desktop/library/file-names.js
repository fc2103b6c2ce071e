// Names of directories and files. They are ASCII letters, digits, hyphens and underscores, whatever a phone is called.

import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { formatFileLabel, padTwoDigits } from '#core/foundation/common/text.js'

const joinParts = (...parts) => parts.filter(Boolean).join('_')

/** The date in this computer's time zone, as `2027-01-08`. */
export function formatLocalDate (instant) {
  const date = new Date(instant)
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padTwoDigits).join('-')
}

function formatLocalTime (instant) {
  const date = new Date(instant)
  return [date.getHours(), date.getMinutes(), date.getSeconds()].map(padTwoDigits).join('-')
}

/** `header` is a group's `{ createdAt, number }`. Photos and a `project` have a null `number`. */
export function formatGroupName ({ createdAt, number }, project) {
  if (project) return joinParts(formatLocalDate(createdAt), formatFileLabel(project.name) || 'Project')
  return joinParts(formatLocalDate(createdAt), number === null ? 'Photos' : `Take-${number}`)
}

export function formatRecordingName ({ createdAt, clip }, deviceName) {
  if (!clip) return joinParts(formatLocalDate(createdAt), formatLocalTime(createdAt), formatFileLabel(deviceName))
  const { hostDeviceId, slot } = clip.take
  return joinParts(formatGroupName(clip.take), hostDeviceId && `Cam-${slot}`, formatFileLabel(deviceName))
}

/** `clip` is from `listHostClips`. */
export const formatProxyName = (clip, { isPartial }) =>
  joinParts(formatRecordingName({ clip }, clip.camera.name), isPartial ? '1080p-copy-start' : '1080p-copy')

/**
 * Resolves to the first of `stem`, `stem_2`, `stem_3`… (each with `suffix`) that `createEntry(name)` creates.
 * `createEntry` must reject with EEXIST for a name in use, so the file system itself prevents an overwrite.
 */
async function reserveName ({ stem, suffix = '', listedNames = [], createEntry, canReplace }) {
  for (let number = 1; ; number++) {
    const name = joinParts(stem, number > 1 && number) + suffix
    if (listedNames.includes(name)) continue
    try {
      await createEntry(name)
      return name
    } catch (error) {
      if (error.code !== 'EEXIST') throw error
      if (await canReplace?.(name)) return name
    }
  }
}

/**
 * Resolves to the name of a new empty file, or of an existing one that the optional `canReplace(name)` accepts.
 * `listedNames` are skipped even if their files are absent, because the user may move those back.
 */
export const reserveFileName = ({ directory, stem, extension, listedNames, canReplace }) => reserveName({
  stem,
  listedNames,
  canReplace,
  suffix: `.${extension}`,
  createEntry: (name) => writeFile(join(directory, name), '', { flag: 'wx' })
})

/** Creates an empty directory, and resolves to its name. */
export const reserveDirectoryName = ({ directory, stem }) =>
  reserveName({ stem, createEntry: (name) => mkdir(join(directory, name)) })
