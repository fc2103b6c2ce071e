// Entry point of the simulator page.

import { createRoot } from 'react-dom/client'
import { Provider } from 'react-redux'

import { findMissingFeature } from './browser-support.js'
import { PageMessage } from './page-message.jsx'
import { SimulatorContext } from './simulator-context.js'
import { SimulatorPage } from './simulator-page.jsx'
import { createSimulator } from './simulator.js'
import { applyThemeVariables } from './theme-variables.js'

const root = createRoot(document.getElementById('root'))

/** Runs the simulator, and holds the calling lock until the page closes. */
function runSimulator () {
  window.simulator = createSimulator()
  root.render(
    <SimulatorContext value={window.simulator}>
      <Provider store={window.simulator.store}><SimulatorPage /></Provider>
    </SimulatorContext>
  )
  return new Promise(() => {})
}

// Two tabs would run the same phones on the same storage.
function runInOneTab () {
  const lockName = 'tallycut-simulator'
  navigator.locks.request(lockName, { ifAvailable: true }, (lock) => {
    if (lock) return runSimulator()
    root.render(
      <PageMessage title='Open in another tab'>Close the other tab, and the phones will start here.</PageMessage>
    )
    navigator.locks.request(lockName, runSimulator)
  })
}

applyThemeVariables()
const missingFeature = await findMissingFeature()

if (missingFeature) {
  root.render(
    <PageMessage title='This browser cannot run the simulator'>
      The simulated cameras need {missingFeature}, which this browser lacks.
      Open {location.href} in a current Chrome or Edge.
    </PageMessage>
  )
} else {
  runInOneTab()
}
