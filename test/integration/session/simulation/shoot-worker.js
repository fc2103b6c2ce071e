// One process of `npm run test:shoots`. It answers each `{ seed, shouldShrink }` with `{ counts }` or `{ failure }`.

import { formatFailure, shrinkShoot } from './shrink-shoot.js'
import { simulateShoot } from './simulate-shoot.js'

process.on('message', async ({ seed, shouldShrink }) => {
  const { steps, counts, error } = await simulateShoot({ seed })
  if (!error) return process.send({ counts })
  const failure = { seed, steps, error }
  process.send({ failure: formatFailure(shouldShrink ? await shrinkShoot(failure) : failure) })
})
