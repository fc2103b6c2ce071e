// The app as a function of its services. Nothing below it knows whether they are real, stand-ins or fakes.

import { Suspense, use, useEffect, useRef } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { Provider } from 'react-redux'

import { createRuntime } from '#core/runtime.js'
import { RenderErrorFallback } from '#views/components/app/render-error-fallback.jsx'
import { RootErrorFallback } from '#views/components/app/root-error-fallback.jsx'
import { TransferNotifier } from '#views/components/transfers/transfer-notifier.jsx'
import { RuntimeContext } from '#views/hooks/use-runtime.js'
import { RootNavigator } from '#views/navigation/root-navigator.jsx'
import { createStylesHook, SchemeContext, useSystemScheme } from '#views/styles/theme.js'
import { getBackgroundText } from '#views/texts/background-texts.js'

// Android can remount the root view in a running process, and a recording must outlive that.
const runtimePromises = new WeakMap()

function loadRuntime (services) {
  if (!runtimePromises.has(services)) {
    const runtime = createRuntime({ services, getBackgroundText })
    runtimePromises.set(services, runtime.initialize().then(() => runtime))
  }
  return runtimePromises.get(services)
}

const createErrorLogger = ({ logger }) => (error) => logger.error('render failed', error)

/**
 * The entry point's outermost component. React Native ends a release build, and with it any recording, on a rendering
 * error that no boundary catches, whatever the global handler does (`onUncaughtError` in ErrorHandlers.js).
 */
export function RootErrorBoundary ({ services, children }) {
  const logRenderError = createErrorLogger(services)

  function renderFallback ({ resetErrorBoundary }) {
    async function leaveShoot () {
      const { controllers } = await loadRuntime(services)
      await controllers.session.leaveShoot()
      resetErrorBoundary()
    }
    return <RootErrorFallback onRetry={() => resetErrorBoundary()} onLeave={leaveShoot} />
  }

  // The outer boundary catches an error in the fallback, and renders nothing.
  return (
    <ErrorBoundary fallback={null} onError={logRenderError}>
      <ErrorBoundary fallbackRender={renderFallback} onError={logRenderError}>{children}</ErrorBoundary>
    </ErrorBoundary>
  )
}

/**
 * The entry point wraps this in a safe-area provider, and that in RootErrorBoundary.
 *
 * @param {object} props
 * @param {object} props.services One object for the life of the process; `src/core/foundation/services/` has the
 *   contracts.
 * @param {(app: { runtime: object, navigationRef: object }) => void} [props.onReady] Called once stored state is
 *   loaded.
 */
export function App (props) {
  return <SchemeContext value={useSystemScheme()}><AppRoot {...props} /></SchemeContext>
}

function AppRoot ({ services, onReady }) {
  const styles = useStyles()

  return (
    <GestureHandlerRootView style={styles.root}>
      <Suspense>
        <LoadedApp runtimePromise={loadRuntime(services)} onReady={onReady} />
      </Suspense>
    </GestureHandlerRootView>
  )
}

function LoadedApp ({ runtimePromise, onReady }) {
  const runtime = use(runtimePromise)
  const navigationRef = useRef(null)

  useEffect(() => { onReady?.({ runtime, navigationRef }) }, [onReady, runtime])

  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <ErrorBoundary FallbackComponent={RenderErrorFallback} onError={createErrorLogger(runtime.services)}>
          <RootNavigator navigationRef={navigationRef} />
          <TransferNotifier />
        </ErrorBoundary>
      </Provider>
    </RuntimeContext>
  )
}

const useStyles = createStylesHook((colors) => ({
  root: { flex: 1, backgroundColor: colors.surface }
}))
