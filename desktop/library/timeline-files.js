// Writes a group's timelines. One is replaced only while it is exactly what the companion last wrote: a timeline that
// the user changed is kept, and the new one gets another name.

import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

import writeFileAtomic from 'write-file-atomic'

import { ignoreMissingPath } from '#desktop/services/file-store.js'
import { buildSequence, joinTakes } from '#desktop/timelines/sequence.js'
import { TIMELINE_FORMATS } from '#desktop/timelines/timeline-formats.js'

import { listAbsentFileNames, listMediaFiles } from './entry-files.js'
import { computeSha256 } from './file-checks.js'
import { formatGroupName, reserveFileName } from './file-names.js'
import { describeTimelineTake } from './timeline-takes.js'

async function writeTimeline ({ directory, stem, extension, text, previous }) {
  const sha256 = computeSha256(text)
  // An attempt that failed can leave the new text, or the empty file that reserved its name.
  const ownHashes = [previous?.sha256, sha256, computeSha256('')]
  const canReplace = async (name) =>
    ownHashes.includes(await readFile(join(directory, name)).then(computeSha256, ignoreMissingPath))
  const fileName = previous && await canReplace(previous.fileName)
    ? previous.fileName
    : await reserveFileName({ directory, stem, extension, canReplace })
  await writeFileAtomic(join(directory, fileName), text)
  return { fileName, sha256 }
}

const listTakeEntries = (project, entriesById) =>
  project.takeIds.map((takeId) => entriesById.get(takeId)).filter((entry) => entry?.manifest.host)

/** Identifies what a group's timelines depend on besides its manifest: a take's absent files, or a project's takes. */
export function computeTimelineKey (entry, entriesById) {
  const { project } = entry.manifest
  if (!project) return listAbsentFileNames(entry, listMediaFiles(entry.manifest)).sort().join()
  return listTakeEntries(project, entriesById)
    .map(({ manifest }) => Object.values(manifest.timelines)[0]?.sha256).join()
}

/** Returns null if there is no video yet. A project's timelines use the files in its takes' directories. */
function buildEntrySequence (entry, entriesById) {
  const { project } = entry.manifest
  const takeEntries = project ? listTakeEntries(project, entriesById) : [entry]
  const importedTakes = takeEntries.flatMap((takeEntry) => describeTimelineTake(takeEntry) ?? [])
  if (importedTakes.length === 0) return null
  return project ? joinTakes({ name: project.name, startTC: 0, importedTakes }) : buildSequence(importedTakes[0])
}

/** Resolves to the manifest's new `timelines`. */
export async function writeTimelines (entry, entriesById) {
  const { directory, manifest: { header, project, timelines } } = entry
  const sequence = buildEntrySequence(entry, entriesById)
  if (!sequence) return timelines

  const name = formatGroupName(header, project)
  const nextTimelines = {}
  for (const [label, { extension, formatSequence }] of Object.entries(TIMELINE_FORMATS)) {
    const file = { directory, extension, stem: `${name}_${label}`, previous: timelines[label] }
    nextTimelines[label] = await writeTimeline({ ...file, text: formatSequence(sequence) })
  }
  return nextTimelines
}
