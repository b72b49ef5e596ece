import { openPhone } from './phone.js'
import { createUser } from './user.js'

const TEST_TIMEOUT_MS = 120_000

/** Returns `launchPhone(options)` for the calling file. After each test the phone closes, and must have logged no error. */
export function setUpPhoneFixture () {
  let phone
  jest.setTimeout(TEST_TIMEOUT_MS)

  afterEach(async () => {
    await phone.close()
    expect(phone.consoleErrors).toEqual([])
  })

  return async function launchPhone (options) {
    phone = await openPhone(options)
    const user = createUser(phone)
    const { page } = phone

    return {
      ...phone,
      ...user,

      /** Waits until the Recorder's timer has reached `seconds`, which must be under a minute. */
      waitForElapsedSeconds: seconds => page.waitForFunction(minimum => (
        globalThis.document.querySelector('[aria-label^="Elapsed time"]')?.ariaLabel.slice(-2) >= minimum
      ), seconds),

      async stopRecording () {
        await user.tapControl('Stop')
        await user.getControl('Play').waitFor()
        return (await phone.executeSql('SELECT * FROM recordings'))[0]
      },

      /** The parts of the file that the browser's audio element has played. */
      getPlayedSpans: () => page.evaluate(() => globalThis.preview.device.speaker.getPlayedSpans()),

      waitForPlayback: predicate => page.waitForFunction(`(${predicate})(preview.device.speaker)`)
    }
  }
}
