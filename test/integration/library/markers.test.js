import fc from 'fast-check'
import { createTestContext, seedRecording } from '#test/support/test-context.js'

let context, markers, recordingId

beforeEach(async () => {
  ({ context } = await createTestContext())
  markers = context.markers
  recordingId = seedRecording(context, { durationMs: 600_000 }).id
})

const addMarker = (positionMs, label) => markers.addMarker({ recordingId, positionMs, label }).marker
const listMarkers = () => markers.listMarkers(recordingId).map(({ positionMs, label }) => [positionMs, label])
const fillMarkers = () => markers.importMarkers(recordingId, Array.from({ length: 500 }, (_, index) => ({ positionMs: index * 1000, label: '' })))

test('markers are listed by position', () => {
  addMarker(9000)
  addMarker(2000)
  expect(listMarkers()).toEqual([[2000, 'Marker 2'], [9000, 'Marker 1']])
})

test('a default label is not repeated after a deletion', () => {
  addMarker(1000)
  markers.deleteMarker(addMarker(2000).id)
  expect(addMarker(3000).label).toBe('Marker 3')
})

describe('merging', () => {
  test('markers 500 ms apart stay separate', () => {
    addMarker(1000)
    addMarker(1500)
    expect(listMarkers()).toHaveLength(2)
  })

  test.each([[1000, 1499], [1499, 1000]])('markers at %i and %i ms keep the earlier position', (firstMs, secondMs) => {
    addMarker(firstMs)
    addMarker(secondMs)
    expect(listMarkers()).toEqual([[1000, 'Marker 1']])
  })

  test.each([['Chorus', undefined], [undefined, 'Chorus']])('of the labels %s and %s, the custom one wins', (firstLabel, secondLabel) => {
    addMarker(1000, firstLabel)
    addMarker(1200, secondLabel)
    expect(listMarkers()).toEqual([[1000, 'Chorus']])
  })

  test('two custom labels are both kept', () => {
    addMarker(1000, 'Chorus')
    addMarker(1200, 'Input changed')
    expect(listMarkers()).toEqual([[1000, 'Chorus / Input changed']])
  })

  test('a marker that is moved onto another merges with it', () => {
    addMarker(1000)
    markers.moveMarker(addMarker(8000, 'Chorus').id, 1300)
    expect(listMarkers()).toEqual([[1000, 'Chorus']])
  })
})

describe('the limit', () => {
  test('marker 501 is refused with a message', () => {
    fillMarkers()
    expect(() => addMarker(550_000)).toThrow('A recording holds at most 500 markers.')
  })

  test('a full recording still accepts a merge', () => {
    fillMarkers()
    expect(addMarker(1200, 'Chorus')).toMatchObject({ positionMs: 1000, label: 'Chorus' })
  })
})

test.each([
  ['moves by its offset', 5000, 1000, 6000],
  ['stops short of the next marker', 9200, 1000, 9500],
  ['stops at the start', 300, -1000, 0],
  ['stops at the end', 599_500, 1000, 600_000]
])('a nudge %s', (title, positionMs, offsetMs, expectedMs) => {
  addMarker(10_000)
  markers.nudgeMarker(addMarker(positionMs, 'Nudged').id, offsetMs)
  expect(listMarkers()).toContainEqual([expectedMs, 'Nudged'])
})

test('clamping merges the markers after the end into one at the end', () => {
  addMarker(40_000)
  addMarker(50_000, 'Chorus')
  markers.clampMarkers(recordingId, 30_000)
  expect(listMarkers()).toEqual([[30_000, 'Chorus']])
})

test('after any sequence of operations, markers are at least 500 ms apart', () => {
  const operationArbitrary = fc.record({ name: fc.constantFrom('add', 'move', 'nudge', 'clamp'), index: fc.nat(), positionMs: fc.nat(5000) })

  fc.assert(fc.property(fc.array(operationArbitrary, { minLength: 10, maxLength: 30 }), operations => {
    recordingId = seedRecording(context, { durationMs: 5000 }).id
    for (const { name, index, positionMs } of operations) {
      const existingMarkers = markers.listMarkers(recordingId)
      const marker = existingMarkers[index % existingMarkers.length]
      if (name === 'add' || !marker) addMarker(positionMs)
      else if (name === 'move') markers.moveMarker(marker.id, positionMs)
      else if (name === 'nudge') markers.nudgeMarker(marker.id, positionMs % 2 ? 1000 : -1000)
      else markers.clampMarkers(recordingId, positionMs)
    }
    const positions = listMarkers().map(([positionMs]) => positionMs)
    expect(positions.filter((positionMs, index) => positionMs - positions[index - 1] < 500)).toEqual([])
  }), { seed: 20270110 })
})
