import assert from 'node:assert/strict'
import { test } from 'node:test'

import { compileSwift, listPaths, runSwiftCommand } from './support/toolchains.js'
import { defineVectorTests } from './support/vectors.js'

defineVectorTests('Swift', compileSwift())

test('every Swift file parses', () => {
  const paths = listPaths(['ios/Tallycut', 'ios/TallycutWatch'], /\.swift$/)
  assert.doesNotThrow(() => runSwiftCommand(['swiftc', '-frontend', '-parse', ...paths]))
})
