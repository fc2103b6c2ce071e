// Runs the files in test/native/vectors/ in one language. Each has a `subject`, its `languages`, a `setup` and `cases`.
// A case has a `name` and `steps`, and can override `languages`, `setup` and the numeric `tolerance`. A step has a
// `call`, its arguments and `expected`, of which only the listed keys are compared. `{ "error": message }` expects a
// throw.
//
// A new subject or call needs a driver in each of its languages: test/native/kotlin/, test/native/swift/ and
// javascript-drivers.js.

import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { test } from 'node:test'

const DIRECTORY = new URL('../vectors/', import.meta.url)

/** `1..3 0*2 9` is the frames 1, 2, 3, 0, 0 and 9. Frame n is the stereo pair of samples (n, -n). */
function parseAudio (text) {
  return text.split(' ').filter(Boolean).flatMap((run) => {
    const [, first, last = first, count = 1] = run.match(/^(-?\d+)(?:\.\.(\d+)|\*(\d+))?$/)
    return Array.from({ length: last - first + 1 }, (_, index) => Array(Number(count)).fill(Number(first) + index))
  }).flat().flatMap((frame) => [frame, 0 - frame])
}

const readVectors = (fileName) => JSON.parse(
  readFileSync(new URL(fileName, DIRECTORY), 'utf8'),
  (key, value) => key === 'audio' ? parseAudio(value) : value
)

/** Numbers may differ by `tolerance`, and an object may have more keys than `expected`. */
function assertMatch (actual, expected, tolerance, path) {
  const message = `${path} is ${JSON.stringify(actual)?.slice(0, 200)}, not ${JSON.stringify(expected).slice(0, 200)}`
  if (typeof expected === 'number') {
    assert.ok(typeof actual === 'number' && Math.abs(actual - expected) <= tolerance, message)
  } else if (expected === null || typeof expected !== 'object') {
    assert.equal(actual, expected, message)
  } else {
    if (Array.isArray(expected)) assertMatch(actual?.length, expected.length, 0, `${path}.length`)
    for (const key of Object.keys(expected)) assertMatch(actual?.[key], expected[key], tolerance, `${path}.${key}`)
  }
}

/** `runCalls` resolves with the result of each call, or `{ error }` for one that threw. The first call is `create`. */
export function defineVectorTests (language, runCalls) {
  for (const fileName of readdirSync(DIRECTORY)) {
    const { cases, ...defaults } = readVectors(fileName)
    for (const vector of cases) {
      const { subject, name, languages, setup, steps, tolerance = 0 } = { ...defaults, ...vector }
      if (!languages.includes(language)) continue
      test(`${subject} in ${language}: ${name}`, async () => {
        const calls = [{ call: 'create', subject, ...setup }, ...steps]
        const results = await runCalls(calls.map(({ expected, ...call }) => call))
        assert.equal(results.length, calls.length)
        calls.forEach(({ call, expected }, index) => {
          const path = `step ${index} (${call})`
          if (!expected?.error) assert.equal(results[index]?.error, undefined, `${path} threw ${results[index]?.error}`)
          if (expected !== undefined) assertMatch(results[index], expected, tolerance, path)
        })
      })
    }
  }
}
