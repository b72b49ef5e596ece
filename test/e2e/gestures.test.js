import { seedAudioRecording } from '#test/support/audio-recording.js'
import { createTestContext, seedRecording } from '#test/support/test-context.js'
import { setUpPhoneFixture } from './support/fixture.js'

const launchPhone = setUpPhoneFixture()

/** "Lecture" is the newest recording, followed by "Take 1" to "Take 120". */
async function launchWithLibrary (options) {
  const { device, context } = await createTestContext()
  await seedAudioRecording(context, { durationMs: 64_000, format: { bitrate: 8000 }, markers: [{ positionMs: 32_000 }] })
  for (let number = 1; number <= 120; number++) seedRecording(context, { name: `Take ${number}`, createdAt: new Date(1e12 - number * 1000).toISOString() })
  const phone = await launchPhone({ audio: 'synthetic', ...options })
  await phone.importDevice(device)
  return phone
}

test('a swipe reveals a row’s actions and does not open the Player', async () => {
  const phone = await launchWithLibrary()
  await phone.dragControl(phone.getControl(/^Lecture/), { x: -150 })
  await phone.tapControl('Move to category')
  await phone.tapControl('Memo', 'radio')
  expect(await phone.getControl(/^Lecture/).getAttribute('aria-label')).toMatch(/^Lecture, Memo/)
})

test('dragging a handle reorders the categories', async () => {
  const phone = await launchPhone()
  await phone.tapControl('Categories')
  await phone.dragControl(phone.getControl('Reorder Work'), { y: 125, holdMs: 400 })
  await phone.page.waitForFunction(() => globalThis.preview.executeSql("SELECT 1 FROM categories WHERE name = 'Work' AND sort_order > 0").length > 0)
  expect(await phone.executeSql('SELECT name FROM categories ORDER BY sort_order')).toEqual([{ name: 'Music' }, { name: 'Memo' }, { name: 'Work' }])
})

test('a swipe over the categories does not offset the next drag', async () => {
  const phone = await launchPhone()
  await phone.tapControl('Categories')
  await phone.dragControl(phone.page.getByText('Default'), { y: 125 })
  await phone.dragControl(phone.getControl('Reorder Work'), { holdMs: 400 })
  await phone.getControl('Edit Work').tap({ trial: true })
  const boxes = await Promise.all(['Work', 'Music'].map(name => phone.getControl(`Edit ${name}`).boundingBox()))
  expect(boxes[0].y).toBeLessThan(boxes[1].y)
})

test('with Reduce Motion, a new screen accepts taps', async () => {
  const phone = await launchPhone({ reducedMotion: 'reduce' })
  await phone.tapControl('Settings')
  await phone.tapControl('Mono', 'radio')
  expect(await phone.executeSql('SELECT channels FROM settings')).toEqual([{ channels: 1 }])
})

test('on a slow phone, a new screen accepts taps', async () => {
  const phone = await launchPhone()
  const session = await phone.page.context().newCDPSession(phone.page)
  await phone.getControl('Settings').waitFor()
  await session.send('Emulation.setCPUThrottlingRate', { rate: 10 })
  await phone.tapControl('Settings')
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 })
  await phone.tapControl('Mono', 'radio')
  expect(await phone.executeSql('SELECT channels FROM settings')).toEqual([{ channels: 1 }])
})

describe.each(['no-preference', 'reduce'])('with reducedMotion %s', reducedMotion => {
  test('a double tap on Back goes back one screen', async () => {
    const phone = await launchPhone({ reducedMotion })
    await phone.tapControl('Settings')
    await phone.tapControl('Upload queue')
    await phone.getControl('Back').dblclick()
    expect(await phone.getControl('Settings', 'heading').count()).toBe(1)
  })

  test('a double tap on a sheet’s button does not reach the screen under it', async () => {
    const phone = await launchWithLibrary({ reducedMotion })
    await phone.tapControl(/^Lecture/)
    await phone.tapControl('Rename')
    await phone.getControl('Save').dblclick()
    expect(await phone.executeSql('SELECT id FROM markers')).toHaveLength(1)
  })
})

test('a filter scrolls the list to the top', async () => {
  const phone = await launchWithLibrary()
  const firstRow = phone.getControl(/^Lecture/)
  await firstRow.hover()
  const boxBefore = await firstRow.boundingBox()
  while (await phone.getControl(/^Take 30,/).count() === 0) await phone.page.mouse.wheel(0, 400)
  await phone.tapControl(/^Work,/, 'tab')
  expect(await firstRow.boundingBox()).toEqual(boxBefore)
})

test('a swipe from the left edge goes back', async () => {
  const phone = await launchPhone()
  await phone.tapControl('Settings')
  await phone.dragControl(phone.getControl('Back'), { offsetX: -14, x: 300 })
  await phone.getControl('Record').waitFor()
  expect(await phone.getControl('Settings', 'heading').count()).toBe(0)
})

test('a later page keeps its scroll position on return from the Player', async () => {
  const phone = await launchWithLibrary()
  const row = phone.getControl(/^Take 70,/)
  await phone.getControl(/^Lecture/).hover()
  while (await row.count() === 0) await phone.page.mouse.wheel(0, 400)
  await row.tap({ trial: true })
  const boxBefore = await row.boundingBox()
  await row.tap()
  await phone.tapControl('Back')
  expect(await row.boundingBox()).toEqual(boxBefore)
})

test('dragging over the waveform seeks', async () => {
  const phone = await launchWithLibrary()
  await phone.tapControl(/^Lecture/)
  const scrubber = phone.getControl('Playback position', 'slider')
  await scrubber.getByRole('slider', { includeHidden: true }).waitFor({ state: 'attached' })
  await phone.dragControl(scrubber, { offsetY: -40, x: 86 })
  await phone.tapControl('Play')
  await phone.waitForPlayback(speaker => speaker.getPlayedSpans().at(-1)?.endMs > 1000)
  // 86 points right of the centre, on a track of 314 points.
  expect((await phone.getPlayedSpans()).at(-1).startMs).toBeCloseTo(64_000 * (0.5 + 86 / 314), -3)
})

test('dragging a loop’s end moves it', async () => {
  const phone = await launchWithLibrary()
  await phone.tapControl(/^Lecture/)
  await phone.tapControl('Loop', 'switch')
  await phone.dragControl(phone.getControl('Loop end', 'slider'), { x: 86 })
  await phone.waitForText(/^00:00 to 00:4\d$/)
  expect(Number(await phone.getControl('Loop end', 'slider').getAttribute('aria-valuenow'))).toBeGreaterThan(45)
})
