// .cube files from real tools, against the verdicts of their manifest and the outputs of OpenColorIO.

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'

import { parseCube, sampleLut } from '#core/capture/luts/cube.js'
import { assertColour } from '#test/support/bitmaps.js'
import { CUBE_VARIANTS } from '#test/support/cube-variants.js'

import { readExternalJson, resolveExternalPath } from './external-data.js'

const { files, inputs, tolerance } = readExternalJson('cube', 'manifest.json')

function assertVerdict (bytes, entry) {
  if (entry.expected === 'reject') {
    const cause = entry.cause.replace('-and-unsupported-size', '')
    const params = cause === 'unsupported-size' ? { size: entry.size } : {}
    return assert.throws(() => parseCube(bytes), { code: `luts/${cause}`, params })
  }
  const lut = parseCube(bytes)
  assert.equal(lut.size, entry.size)
  inputs.forEach((input, index) => assertColour(sampleLut(lut, input), entry.expected_outputs[index], tolerance))
}

for (const entry of files) {
  test(`${entry.file}: ${entry.expected}`, async (context) => {
    const bytes = readFileSync(resolveExternalPath('cube', entry.file))
    assertVerdict(bytes, entry)
    for (const [name, rewriteText] of Object.entries(CUBE_VARIANTS)) {
      await context.test(name, () => assertVerdict(Buffer.from(rewriteText(bytes.toString('latin1')), 'latin1'), entry))
    }
  })
}
