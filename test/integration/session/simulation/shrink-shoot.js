// Finds a short sequence of steps that still violates the same guarantee, by delta debugging.

import { simulateShoot } from './simulate-shoot.js'

/** Takes and resolves to `{ seed, steps, error }`. No single step of the result can be removed. */
export async function shrinkShoot ({ seed, steps, error, mutateApp }) {
  async function removeSteps (startIndex, stepCount) {
    const result = await simulateShoot({ seed, steps: steps.toSpliced(startIndex, stepCount), mutateApp })
    if (result.error && result.error.guarantee === error.guarantee) ({ steps, error } = result)
  }

  for (let stepCount = Math.ceil(steps.length / 4); ; stepCount = Math.ceil(stepCount / 2)) {
    const previousLength = steps.length
    for (let endIndex = steps.length; endIndex >= stepCount; endIndex = Math.min(endIndex - stepCount, steps.length)) {
      await removeSteps(endIndex - stepCount, stepCount)
    }
    if (stepCount <= 1 && steps.length === previousLength) return { seed, steps, error }
  }
}

/** After its first line, the text is an entry for regressions.json. */
export const formatFailure = ({ seed, steps, error }) => [
  `seed ${seed} fails in ${steps.length} steps: ${error.guarantee ? error.message : error.cause?.stack ?? error.stack}`,
  `{ "seed": ${seed}, "steps": [`,
  steps.map((step) => `  ${JSON.stringify(step)}`).join(',\n'),
  '] }'
].join('\n')
