// Validates FCPXML against Apple's DTD, which is among the files given to `npm run test:external`.

import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { pathToFileURL } from 'node:url'

import { resolveExternalPath } from '#test/external/external-data.js'

export function validateFcpxml (input) {
  const dtdUrl = pathToFileURL(resolveExternalPath('timelines', 'fcpxml-1.10.dtd')).href
  const { status, stderr, error } = spawnSync('xmllint', ['--noout', '--nonet', '--dtdvalid', dtdUrl, '-'], {
    input,
    encoding: 'utf8'
  })
  assert.ifError(error)
  return { status, stderr }
}
