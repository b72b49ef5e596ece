import { createTestApp } from './test-app.js'
import { createUser } from './user.js'

const TEST_TIMEOUT_MS = 120_000

/** Returns `launchApp(options)` for the calling file. After each test the app closes, and must have logged no error. */
export function setUpAppFixture () {
  let app
  jest.setTimeout(TEST_TIMEOUT_MS)

  afterEach(async () => {
    await app.close()
    expect(app.consoleErrors).toEqual([])
  })

  return async function launchApp (options) {
    app = await createTestApp(options)
    const user = createUser(app)
    const { page } = app

    return {
      ...app,
      ...user,

      /** Waits until the Recorder's timer has reached `seconds`, which must be under a minute. */
      waitForElapsedSeconds: seconds => page.waitForFunction(minimum => (
        globalThis.document.querySelector('[aria-label^="Elapsed time"]')?.ariaLabel.slice(-2) >= minimum
      ), seconds),

      async stopRecording () {
        await user.tapControl('Stop')
        await user.getControl('Play').waitFor()
        return (await app.executeSql('SELECT * FROM recordings'))[0]
      },

      /** The parts of the file that the browser's audio element has played. */
      getPlayedSpans: () => page.evaluate(() => globalThis.preview.device.speaker.getPlayedSpans()),

      waitForPlayback: predicate => page.waitForFunction(`(${predicate})(preview.device.speaker)`)
    }
  }
}
