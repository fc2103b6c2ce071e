// Checks the timelines against Apple's DTD and real exports of Final Cut Pro, Premiere Pro and DaVinci Resolve.

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'

import { buildReadyTake } from '#test/support/editor-takes.js'
import { validateFcpxml } from '#test/support/timelines/fcpxml-validation.js'
import { parseFcpxml } from '#test/support/timelines/fcpxml-reader.js'
import {
  buildLongTimelineTake, formatProjectTimelines, formatTimelines, SPECIAL_NAME, TIMELINE_FPS_VALUES
} from '#test/support/timelines/timeline-fixtures.js'
import { listChildren, parseXml } from '#test/support/timelines/xml-elements.js'

import { readExternalJson, resolveExternalPath } from './external-data.js'

const readExport = (fileName) => readFileSync(resolveExternalPath('timelines', fileName), 'utf8')

const MIXED_TAKE = buildReadyTake({
  fps: 29.97,
  soundMode: 'mix',
  markers: [{ id: 'a', atMs: 1000, label: `${SPECIAL_NAME}\0` }],
  clips: [
    { slot: 1, media: { startFrame: 107_892, isDropFrame: true, audio: { channelCount: 2, sampleRateHz: 48_000 } } },
    { slot: 2, offsetMs: 300, media: { fps: 120, width: 1080, height: 1920 } },
    { slot: 3, media: { fps: 23.976, audio: null } }
  ]
})

/** Returns every element path, attribute and order of two siblings in the document. */
function listStructure (element, parentPath = '') {
  const path = `${parentPath}/${element.tagName}`
  const children = listChildren(element)
  const names = [...new Set(children.map(({ tagName }) => tagName))]
  return [
    path,
    ...Array.from(element.attributes, ({ name }) => `${path}/@${name}`),
    ...names.flatMap((name, index) => names.slice(index + 1).map((laterName) => `${path}: ${name} < ${laterName}`)),
    ...children.flatMap((child) => listStructure(child, path))
  ]
}

function listUnknownStructure (text, exportNames) {
  const knownStructure = new Set(exportNames.flatMap((name) => listStructure(parseXml(readExport(name)))))
  return [...new Set(listStructure(parseXml(text)))].filter((entry) => !knownStructure.has(entry))
}

test('the DTD check accepts and refuses the real exports as their manifest says', () => {
  const exports = readExternalJson('timelines', 'manifest.json').files.filter(({ file }) => file.endsWith('.fcpxml'))
  for (const { file, contents } of exports) {
    assert.equal(validateFcpxml(readExport(file)).status === 0, contents.valid_against_1_10_dtd, file)
  }
})

test('the FCPXML is valid against the 1.10 DTD', () => {
  const longTakes = TIMELINE_FPS_VALUES.flatMap((fps) =>
    ['single', 'follow', 'mix'].map((soundMode) => buildLongTimelineTake(fps, { soundMode }))
  )
  const emptyTake = buildReadyTake({ edits: [{ type: 'delete', startFrame: 0, endFrame: 250 }] })
  for (const take of [...longTakes, MIXED_TAKE, emptyTake]) {
    assert.deepEqual(validateFcpxml(formatTimelines(take, SPECIAL_NAME)['Final-Cut']), { status: 0, stderr: '' })
  }
  const correctedTake = buildReadyTake({
    soundMode: 'mix', clips: [{ slot: 1, audioDelayMs: 190 }, { slot: 2, gain: 9 }]
  })
  const projectText = formatProjectTimelines([correctedTake, emptyTake, buildLongTimelineTake(25)])['Final-Cut']
  assert.deepEqual(validateFcpxml(projectText), { status: 0, stderr: '' })
})

test('the tests’ FCPXML reader finds the documented cuts in Final Cut’s own multicam exports', () => {
  const exports = readExternalJson('timelines', 'manifest.json').files.filter(({ contents }) => contents?.angle_count)
  assert.equal(exports.length, 3)
  for (const { file, contents } of exports) {
    const multicamClips = parseFcpxml(readExport(file)).multicamClips.map(({ offset, start, duration, sources }) => ({
      offset_frames: offset,
      start_frames: start,
      duration_frames: duration,
      sources: Object.fromEntries(sources.map(({ mode, angle }) => [mode, angle.getAttribute('name')]))
    }))
    assert.deepEqual(multicamClips, contents.multicam_clips)
  }
})

// Each pattern names what that program's exports here happen not to contain.
const STRUCTURE_CASES = [
  ['Final-Cut', ['fcp-multicam-markers.fcpxml', 'fcp-multicam-cuts.fcpxml'], /conform-rate|audio-role-source/],
  ['Premiere', ['premiere-markers.xml'], /filter/],
  ['Resolve', ['resolve-nested.xml'], /filter/]
]

for (const [label, exportNames, exceptionPattern] of STRUCTURE_CASES) {
  test(`every element, attribute and element order of the ${label} timeline occurs in a real export`, () => {
    for (const take of [buildLongTimelineTake(23.976), MIXED_TAKE]) {
      const unknownStructure = listUnknownStructure(formatTimelines(take)[label], exportNames)
      assert.deepEqual(unknownStructure.filter((entry) => take !== MIXED_TAKE || !exceptionPattern.test(entry)), [])
    }
  })
}

test('the marker EDL has the lines and columns of Resolve’s own', () => {
  const maskValues = (text) =>
    text
      .replace(/(TITLE: |\|M:)[^|\n]*/g, '$1')
      .replace(/\|D:\d+/g, '|D:')
      .replace(/\d/g, '0')
  const lines = maskValues(formatTimelines(buildLongTimelineTake(25))['Resolve-Markers']).split('\n')
  const expectedLines = maskValues(readExport('resolve-markers.edl').replaceAll('ColorRed', 'ColorBlue')).split('\n')
  assert.equal(lines.length, 9)
  assert.deepEqual(lines, expectedLines.slice(0, lines.length))
})
