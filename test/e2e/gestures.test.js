import { seedAudioRecording } from '#test/support/audio-recording.js'
import { createTestContext, seedRecording } from '#test/support/test-context.js'
import { setUpAppFixture } from './support/fixture.js'

const launchApp = setUpAppFixture()

/** "Lecture" is the newest recording, followed by "Take 1" to "Take 120", which have no audio file. */
async function launchWithLibrary (options) {
  const { device, context } = await createTestContext()
  await seedAudioRecording(context, { durationMs: 64_000, format: { bitrate: 8000 }, markers: [{ positionMs: 32_000 }] })
  for (let number = 1; number <= 120; number++) seedRecording(context, { name: `Take ${number}`, createdAt: new Date(1e12 - number * 1000).toISOString() })
  const app = await launchApp({ audio: 'synthetic', ...options })
  await app.importDevice(device)
  return app
}

test('a swipe reveals a row’s actions and does not open the Player', async () => {
  const app = await launchWithLibrary()
  await app.dragControl(app.getControl(/^Lecture/), { x: -150 })
  await app.tapControl('Move to category')
  await app.tapControl('Memo', 'radio')
  expect(await app.getControl(/^Lecture/).getAttribute('aria-label')).toMatch(/^Lecture, Memo/)
})

test('dragging a handle reorders the categories', async () => {
  const app = await launchApp()
  await app.tapControl('Categories')
  await app.dragControl(app.getControl('Reorder Work'), { y: 125, holdMs: 400 })
  await app.page.waitForFunction(() => globalThis.preview.executeSql("SELECT 1 FROM categories WHERE name = 'Work' AND sort_order > 0").length > 0)
  expect(await app.executeSql('SELECT name FROM categories ORDER BY sort_order')).toEqual([{ name: 'Music' }, { name: 'Memo' }, { name: 'Work' }])
})

test('a swipe over the categories does not offset the next drag', async () => {
  const app = await launchApp()
  await app.tapControl('Categories')
  await app.dragControl(app.page.getByText('Default'), { y: 125 })
  await app.dragControl(app.getControl('Reorder Work'), { holdMs: 400 })
  await app.getControl('Edit Work').tap({ trial: true })
  const boxes = await Promise.all(['Work', 'Music'].map(name => app.getControl(`Edit ${name}`).boundingBox()))
  expect(boxes[0].y).toBeLessThan(boxes[1].y)
})

test('with Reduce Motion, a new screen accepts taps', async () => {
  const app = await launchApp({ reducedMotion: 'reduce' })
  await app.tapControl('Settings')
  await app.tapControl('Mono', 'radio')
  expect(await app.executeSql('SELECT channels FROM settings')).toEqual([{ channels: 1 }])
})

test('on a slow phone, a new screen accepts taps', async () => {
  const app = await launchApp()
  const session = await app.page.context().newCDPSession(app.page)
  await app.getControl('Settings').waitFor()
  await session.send('Emulation.setCPUThrottlingRate', { rate: 10 })
  await app.tapControl('Settings')
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 })
  await app.tapControl('Mono', 'radio')
  expect(await app.executeSql('SELECT channels FROM settings')).toEqual([{ channels: 1 }])
})

describe.each(['no-preference', 'reduce'])('with reducedMotion %s', reducedMotion => {
  test('a double tap on Back goes back one screen', async () => {
    const app = await launchApp({ reducedMotion })
    await app.tapControl('Settings')
    await app.tapControl('Upload queue')
    await app.getControl('Back').dblclick()
    expect(await app.getControl('Settings', 'heading').count()).toBe(1)
  })

  test('a double tap on a sheet’s button does not reach the screen under it', async () => {
    const app = await launchWithLibrary({ reducedMotion })
    await app.tapControl(/^Lecture/)
    await app.tapControl('Rename')
    await app.getControl('Save').dblclick()
    expect(await app.executeSql('SELECT id FROM markers')).toHaveLength(1)
  })
})

test('a filter scrolls the list to the top', async () => {
  const app = await launchWithLibrary()
  const firstRow = app.getControl(/^Lecture/)
  await firstRow.hover()
  const boxBefore = await firstRow.boundingBox()
  while (await app.getControl(/^Take 30,/).count() === 0) await app.page.mouse.wheel(0, 400)
  await app.tapControl(/^Work,/, 'tab')
  expect(await firstRow.boundingBox()).toEqual(boxBefore)
})

test('a swipe from the left edge goes back', async () => {
  const app = await launchApp()
  await app.tapControl('Settings')
  await app.dragControl(app.getControl('Back'), { offsetX: -14, x: 300 })
  await app.getControl('Record').waitFor()
  expect(await app.getControl('Settings', 'heading').count()).toBe(0)
})

test('a later page keeps its scroll position on return from the Player', async () => {
  const app = await launchWithLibrary()
  const row = app.getControl(/^Take 70,/)
  await app.getControl(/^Lecture/).hover()
  while (await row.count() === 0) await app.page.mouse.wheel(0, 400)
  await row.tap({ trial: true })
  const boxBefore = await row.boundingBox()
  await row.tap()
  await app.tapControl('Back')
  expect(await row.boundingBox()).toEqual(boxBefore)
})

test('a missing file does not change its row’s height', async () => {
  const app = await launchWithLibrary()
  const expectedBox = await app.getControl(/^Lecture/).boundingBox()
  const box = await app.getControl(/^Take 1,.*Audio file missing/).boundingBox()
  expect(box.height).toBe(expectedBox.height)
})

test('dragging over the waveform seeks', async () => {
  const app = await launchWithLibrary()
  await app.tapControl(/^Lecture/)
  const scrubber = app.getControl('Playback position', 'slider')
  await scrubber.getByRole('slider', { includeHidden: true }).waitFor({ state: 'attached' })
  await app.dragControl(scrubber, { offsetY: -40, x: 86 })
  await app.tapControl('Play')
  await app.waitForPlayback(speaker => speaker.getPlayedSpans().at(-1)?.endMs > 1000)
  // 86 points right of the centre, on a track of 314 points.
  expect((await app.getPlayedSpans()).at(-1).startMs).toBeCloseTo(64_000 * (0.5 + 86 / 314), -3)
})

test('dragging a loop’s end moves it', async () => {
  const app = await launchWithLibrary()
  await app.tapControl(/^Lecture/)
  await app.tapControl('Loop', 'switch')
  await app.dragControl(app.getControl('Loop end', 'slider'), { x: 86 })
  await app.waitForText(/^00:00 to 00:4\d$/)
  expect(Number(await app.getControl('Loop end', 'slider').getAttribute('aria-valuenow'))).toBeGreaterThan(45)
})
