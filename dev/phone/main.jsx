// Entry point of one simulated phone: the whole app on stand-in services, in a frame of the simulator page.

import { createRoot } from 'react-dom/client'

import { App } from '#src/app.jsx'

import { observeApp } from './app-observer.js'
import { connectPhone } from './phone-connection.js'
import { createStandInServices } from './services.js'
import { SimulatedSafeArea } from './simulated-safe-area.jsx'

async function startApp (simulator) {
  const phone = connectPhone({ simulator, phoneNumber: Number(new URLSearchParams(location.search).get('phone')) })
  const [services] = await Promise.all([createStandInServices(phone), ...[...document.fonts].map((font) => font.load())])

  function handleReady (app) {
    observeApp({ phone, runtime: app.runtime })
    window.app = app
    phone.setIndicators({ isReady: true })
  }

  createRoot(document.getElementById('root')).render(
    <SimulatedSafeArea model={phone.model}><App services={services} onReady={handleReady} /></SimulatedSafeArea>
  )
}

if (window.parent === window) location.replace('/')
else await startApp(window.parent.simulator)
