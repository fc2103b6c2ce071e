// The phone entry point: builds the real services and registers the app.

import { createElement } from 'react'
import { AppRegistry } from 'react-native'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import { createPlatformServices } from '#platform/services.js'
import { App } from '#src/app.jsx'

const services = createPlatformServices()

function PhoneApp () {
  return createElement(SafeAreaProvider, { initialMetrics: initialWindowMetrics }, createElement(App, { services }))
}

AppRegistry.registerComponent('Tallycut', () => PhoneApp)
