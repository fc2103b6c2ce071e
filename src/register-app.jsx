// Registers the app with React Native, on the services that a phone entry point has built.

import { AppRegistry } from 'react-native'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import { logUncaughtErrors } from '#platform/system/uncaught-errors.js'

import { App, RootErrorBoundary } from './app.jsx'

export function registerApp (services) {
  logUncaughtErrors({ globals: globalThis, logger: services.logger })

  function PhoneApp () {
    return (
      <RootErrorBoundary services={services}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}><App services={services} /></SafeAreaProvider>
      </RootErrorBoundary>
    )
  }

  AppRegistry.registerComponent('Tallycut', () => PhoneApp)
}
