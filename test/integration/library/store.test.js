import { createServices } from '#src/services.js'
import { createStore } from '#src/store/create-store.js'
import { loadFirstPage, loadNextPage, PAGE_SIZE, selectAllRows, setFilter } from '#src/store/library.js'
import { createFakeDevice } from '#test/fakes/device.js'
import { seedRecording } from '#test/support/test-context.js'
import { config } from '../../../config.js'

const RECORDING_COUNT = 2 * PAGE_SIZE + 20

let device, services, store, recordingIds

beforeEach(async () => {
  device = await createFakeDevice()
  services = createServices({ ...device.launch(), config })
  await services.initialize()
  recordingIds = Array.from({ length: RECORDING_COUNT }, (_, index) => seedRecording(services, { createdAt: new Date(1e12 - index * 1000).toISOString() }).id)
  store = createStore(services)
  store.dispatch(loadFirstPage())
})

const getLibrary = () => store.getState().library
const listLoadedIds = () => getLibrary().rows.map(row => row.id)

test('the store holds only the pages that were requested', () => {
  store.dispatch(loadNextPage())
  expect(listLoadedIds()).toEqual(recordingIds.slice(0, 2 * PAGE_SIZE))
})

test('a change replaces only its own row', () => {
  const rowsBefore = getLibrary().rows
  services.recordings.renameRecording(recordingIds[PAGE_SIZE - 1], 'Renamed')
  expect(getLibrary().rows.filter((row, index) => row !== rowsBefore[index])).toMatchObject([{ name: 'Renamed' }])
})

test('a change beyond the loaded pages adds no row', () => {
  services.recordings.renameRecording(recordingIds.at(-1), 'Renamed')
  expect(listLoadedIds()).toEqual(recordingIds.slice(0, PAGE_SIZE))
})

test('a marker in a recording that is not listed keeps the same rows', () => {
  const rowsBefore = getLibrary().rows
  services.markers.addMarker({ recordingId: seedRecording(services, { status: 'capturing' }).id, positionMs: 0 })
  expect(getLibrary().rows).toBe(rowsBefore)
})

test('deleting every loaded row loads the next page', async () => {
  await services.recordings.deleteRecordings(recordingIds.slice(0, PAGE_SIZE))
  expect(listLoadedIds()).toEqual(recordingIds.slice(PAGE_SIZE, 2 * PAGE_SIZE))
})

test('Select all includes the pages that were not loaded', () => {
  store.dispatch(selectAllRows())
  expect(getLibrary().selectedIds).toEqual(recordingIds)
})

test('deleting the filtered category shows all recordings', () => {
  const [work, music] = services.categories.listCategories()
  store.dispatch(setFilter({ categoryId: work.id }))
  services.categories.deleteCategory(work.id, music.id)
  expect([getLibrary().filter.categoryId, listLoadedIds().length]).toEqual([null, PAGE_SIZE])
})

test('a recording updates the store only in the foreground', async () => {
  await services.recorder.start()
  device.app.setState('background')
  await device.clock.advance(5000)
  const backgroundPositionMs = store.getState().recorder.positionMs
  device.app.setState('active')
  expect([backgroundPositionMs, store.getState().recorder.positionMs]).toEqual([0, 5000])
})
