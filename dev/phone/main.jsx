// Entry point of one simulated phone: the whole app on stand-in services, in a frame of the simulator page.

import { createRoot } from 'react-dom/client'

import { subscribeToSelector } from '#core/common/store-subscription.js'
import { selectLocalSlot } from '#core/membership/membership-slice.js'
import { App } from '#src/app.jsx'

import { connectPhone } from './phone-connection.js'
import { createStandInServices } from './services.js'
import { SimulatedSafeArea } from './simulated-safe-area.jsx'

async function startApp (simulator) {
  const phone = connectPhone({ simulator, phoneNumber: Number(new URLSearchParams(location.search).get('phone')) })
  const [services] = await Promise.all([createStandInServices(phone), ...[...document.fonts].map((font) => font.load())])

  function handleReady (app) {
    services.camera.setSlot(selectLocalSlot(app.runtime.store.getState()))
    subscribeToSelector(app.runtime.store, selectLocalSlot, services.camera.setSlot)
    window.app = app
    phone.setIndicators({ isReady: true })
  }

  createRoot(document.getElementById('root')).render(
    <SimulatedSafeArea model={phone.model}><App services={services} onReady={handleReady} /></SimulatedSafeArea>
  )
}

if (window.parent === window) location.replace('/')
else await startApp(window.parent.simulator)
