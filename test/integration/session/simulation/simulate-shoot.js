// One shoot on whole runtimes with real encryption, fully determined by its seed and its steps.

import { selectAllTakes } from '#core/library/takes/takes-slice.js'
import { createSeededRandom } from '#test/fakes/seeded-random.js'

import { finishShoot } from './finish-shoot.js'
import { createSimulation } from './simulation.js'
import { generateSteps } from './steps/generate-steps.js'
import { runStep } from './steps/run-step.js'

function countResults ({ phones }) {
  const takes = phones.flatMap((phone) => phone.select(selectAllTakes))
  const clips = takes.flatMap((take) => take.clips)
  return {
    takeCount: takes.length,
    vaultTakeCount: takes.filter(({ isInVault }) => isInVault).length,
    switchCount: takes.flatMap((take) => take.switches).length,
    markerCount: takes.flatMap((take) => take.markers).length,
    clipCount: clips.length,
    sharedClipCount: clips.filter(({ sourceTakeId }) => sourceTakeId).length,
    unalignedClipCount: clips.filter(({ isAligned }) => isAligned === false).length
  }
}

/**
 * Without `steps` it generates them from `seed`, which also sets each phone's clock, encoder and disk. The
 * result has the steps that ran.
 *
 * @returns {Promise<{ simulation: object, steps: object[], counts?: object, error?: Error }>}
 */
export async function simulateShoot ({ seed, steps: scriptedSteps, mutateApp }) {
  const simulation = createSimulation({ seed, mutateApp })
  const steps = []
  try {
    for (const step of scriptedSteps ?? generateSteps(simulation, createSeededRandom(seed))) {
      steps.push(step)
      await runStep(simulation, step)
    }
    await finishShoot(simulation)
    simulation.rig.assertNoErrors()
    return { simulation, steps, counts: countResults(simulation) }
  } catch (error) {
    return { simulation, steps, error }
  }
}
