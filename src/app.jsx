import { useState } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { Provider as StoreProvider } from 'react-redux'
import { NativeRouter } from 'react-router-native'
import { AppFrame } from '#src/components/layout/app-frame.jsx'
import { SheetHost } from '#src/components/layout/sheet-host.jsx'
import { StackNavigator } from '#src/components/layout/stack-navigator.jsx'
import { RecorderLauncher } from '#src/components/recorder/recorder-launcher.jsx'
import { ServicesContext } from '#src/hooks/use-services.js'
import { CategoriesPage } from '#src/pages/categories.jsx'
import { DatabaseErrorPage, RenderErrorPage } from '#src/pages/error.jsx'
import { LibraryPage } from '#src/pages/library.jsx'
import { PlayerPage } from '#src/pages/player.jsx'
import { QueuePage } from '#src/pages/queue.jsx'
import { RecorderPage } from '#src/pages/recorder.jsx'
import { RestorePage } from '#src/pages/restore.jsx'
import { SettingsPage } from '#src/pages/settings.jsx'
import { systemClock } from '#src/platform/clock.js'
import { createStore } from '#src/store/create-store.js'
import { PATHS } from './routes.js'
import { createServices } from './services.js'

const ROUTES = [
  { path: PATHS.library, element: <LibraryPage /> },
  { path: PATHS.recorder, element: <RecorderPage /> },
  { path: PATHS.player, element: <PlayerPage /> },
  { path: PATHS.categories, element: <CategoriesPage /> },
  { path: PATHS.settings, element: <SettingsPage /> },
  { path: PATHS.queue, element: <QueuePage /> },
  { path: PATHS.restore, element: <RestorePage /> }
]
const MODAL_PATHS = [PATHS.recorder]

// Both flags are explicit so that React Router does not warn. A navigation must render synchronously.
const ROUTER_FLAGS = { v7_startTransition: false, v7_relativeSplatPath: true }

function Screens ({ services, store }) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        {/* A reset remounts the router, which starts at the Library. */}
        <ErrorBoundary FallbackComponent={RenderErrorPage}>
          <NativeRouter future={ROUTER_FLAGS}>
            <SheetHost>
              <StackNavigator routes={ROUTES} modalPaths={MODAL_PATHS} />
              <RecorderLauncher />
            </SheetHost>
          </NativeRouter>
        </ErrorBoundary>
      </StoreProvider>
    </ServicesContext>
  )
}

function startRuntime (options) {
  try {
    const services = createServices(options)
    const store = createStore(services)
    services.initialize()
    return { services, store }
  } catch (error) {
    console.warn('Starting the services failed', error)
    return { error }
  }
}

/**
 * Starts the services and returns the root component. Android can unmount that component and mount
 * it again in the same process, so the services belong to this closure and not to React.
 */
export function createApp ({ nativeModules, config, clock = systemClock }) {
  let runtime = startRuntime({ nativeModules, config, clock })

  return function App () {
    const [{ error, services, store }, setRenderedRuntime] = useState(runtime)

    function retryStart () {
      runtime = startRuntime({ nativeModules, config, clock })
      setRenderedRuntime(runtime)
    }

    return <AppFrame>{error ? <DatabaseErrorPage error={error} onRetry={retryStart} /> : <Screens services={services} store={store} />}</AppFrame>
  }
}
