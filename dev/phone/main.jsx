// Entry point of one simulated phone: the whole app on stand-in services, in a frame of the simulator page.

import { createRoot } from 'react-dom/client'

import { App, RootErrorBoundary } from '#src/app.jsx'

import { subscribeToApp } from './app-subscriptions.js'
import { installFontScale } from './font-scale.js'
import { connectPhone } from './phone-connection.js'
import { createStandInServices } from './services.js'
import { SimulatedSafeArea } from './simulated-safe-area.jsx'

const root = createRoot(document.getElementById('root'))

async function startApp (simulator) {
  const phone = connectPhone({ simulator, phoneNumber: Number(new URLSearchParams(location.search).get('phone')) })
  const fontPromises = [...document.fonts].map((font) => font.load())
  const [services] = await Promise.all([createStandInServices(phone), ...fontPromises])

  function handleReady (app) {
    // A reset of RootErrorBoundary mounts the app again, on the same runtime.
    if (!window.app) subscribeToApp({ phone, runtime: app.runtime })
    window.app = app
    phone.setIndicators({ isReady: true })
  }

  installFontScale()
  root.render(
    <RootErrorBoundary services={services}>
      <SimulatedSafeArea model={phone.model}><App services={services} onReady={handleReady} /></SimulatedSafeArea>
    </RootErrorBoundary>
  )
}

function showStartFailure (error) {
  const style = { flex: 1, padding: 56, background: 'Canvas', fontFamily: 'monospace' }
  root.render(<div role='alert' style={style}>This phone could not start ({error.message}). Press Restart.</div>)
  throw error
}

if (window.parent === window) location.replace('/')
else await startApp(window.parent.simulator).catch(showStartFailure)
