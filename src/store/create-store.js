// Builds the store that the screens read, and keeps it in step with the services and the database.

import { combineSlices, configureStore } from '@reduxjs/toolkit'
import { librarySlice, refreshRows, setFilter } from './library.js'
import { createSnapshotSlice } from './snapshot-slice.js'
import { toastShown, toastSlice } from './toast.js'

const STATEFUL_SERVICES = ['recorder', 'readiness', 'recovery', 'player', 'driveAccount', 'transfers', 'restore']

/** Updates stop in the background, where a recording would otherwise render unseen for hours. */
function mirrorServices (store, services, slices) {
  let isInBackground = false

  for (const slice of slices) {
    const service = services[slice.name]
    const updateSlice = () => {
      if (!isInBackground) store.dispatch(slice.actions.updated(service.getState()))
    }
    service.subscribe(updateSlice)
    services.appState.onForeground(() => {
      isInBackground = false
      updateSlice()
    })
  }
  services.appState.onBackground(() => { isInBackground = true })
}

export function createStore (services) {
  const { events } = services
  const readCategories = () => ({ items: services.categories.listCategories(), favouriteCount: services.recordings.countFavourites() })

  const serviceSlices = STATEFUL_SERVICES.map(name => createSnapshotSlice(name, services[name].getState()))
  const categoriesSlice = createSnapshotSlice('categories', readCategories())
  const settingsSlice = createSnapshotSlice('settings', services.settings.getSettings())

  const store = configureStore({
    reducer: combineSlices(librarySlice, toastSlice, categoriesSlice, settingsSlice, ...serviceSlices),
    // The development checks walk the whole state, and level updates arrive ten times a second.
    middleware: getDefaultMiddleware => getDefaultMiddleware({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false })
  })

  function updateCategories () {
    const categories = readCategories()
    const { categoryId, isFavourite } = store.getState().library.filter
    const isFilterRemoved = categoryId ? !categories.items.some(item => item.id === categoryId) : isFavourite && categories.favouriteCount === 0
    store.dispatch(categoriesSlice.actions.updated(categories))
    if (isFilterRemoved) store.dispatch(setFilter())
  }

  mirrorServices(store, services, serviceSlices)
  events.on('categoriesChanged', updateCategories)
  events.on('settingsChanged', () => store.dispatch(settingsSlice.actions.updated(services.settings.getSettings())))
  events.on('markersChanged', ({ recordingId }) => store.dispatch(refreshRows([recordingId])))
  events.on('recordingsChanged', ({ recordingIds }) => {
    store.dispatch(refreshRows(recordingIds))
    updateCategories()
  })
  events.on('notice', notice => store.dispatch(toastShown(notice)))

  return store
}
