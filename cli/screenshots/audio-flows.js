// Flows through the Recorder and the Player.

import { getSpeechLevelDb } from './sample-library.js'

const THREE_HOURS_MS = 3 * 3600_000
const RECOVERY_WRITE_COUNT = 3

const operateMicrophone = (page, call) => page.evaluate(`preview.device.microphone.${call}`)

async function recordWithMarkers ({ page, tapControl }, markerDelaysMs) {
  await operateMicrophone(page, `setLevelDb(${getSpeechLevelDb})`)
  await tapControl('Record')
  for (const delayMs of markerDelaysMs) {
    await page.waitForTimeout(delayMs)
    await tapControl('Marker')
  }
}

export async function captureRecorder (app) {
  const { captureScreen, getControl, tapControl, waitForText, setConditions, callPreview } = app
  await recordWithMarkers(app, [700, 900, 3500])
  await tapControl('Label Marker 2')
  await getControl('Label', 'textbox').fill('Hiring plan')
  await captureScreen('sheet-marker-label')
  await tapControl('Save')
  await captureScreen('recorder')

  await tapControl('Pause')
  await captureScreen('recorder-paused')
  await tapControl('Discard')
  await captureScreen('sheet-discard')
  await tapControl('Keep')
  await tapControl('Resume')
  await callPreview('pressBack')
  await captureScreen('sheet-stop-and-save')
  await tapControl('Keep recording')
  await setConditions({ isCallActive: true })
  await captureScreen('recorder-interrupted')

  await setConditions({ isCallActive: false, availableMegabytes: 0 })
  await tapControl('Stop')
  await waitForText('Not saved yet')
  await captureScreen('recorder-save-failed')
  await tapControl('Go to Library')
  await captureScreen('library-save-failed')
  await setConditions({ availableMegabytes: 4000 })
  await tapControl('Save recording')
  await tapControl(/^Recording/)
  await captureScreen('player-first-save')
}

export async function captureRecorderProblems (app) {
  const { captureScreen, page, tapControl, waitForText, setConditions, relaunch } = app
  await setConditions({ isHeadsetConnected: true, availableMegabytes: 4000 })
  await recordWithMarkers(app, [1500])
  await captureScreen('recorder-headset')
  await setConditions({ isHeadsetConnected: false, availableMegabytes: 80 })
  await waitForText('Storage is low')
  await captureScreen('recorder-low-storage')

  await operateMicrophone(page, 'setLevelDb(-160)')
  await waitForText('No sound')
  await captureScreen('recorder-silent')

  await relaunch()
  await waitForText('It recovered')
  await captureScreen('library-recovered-low-storage')

  await setConditions({ availableMegabytes: 4000 })
  await relaunch()
  await operateMicrophone(page, 'writeGarbage()')
  await recordWithMarkers(app, [1500])
  await tapControl('Stop')
  await waitForText('can’t read')
  await page.getByRole('alert').waitFor({ state: 'detached' })
  await captureScreen('library-unreadable')

  // The clock jumps, and the encoder writes only a few frames for that time.
  await operateMicrophone(page, 'writeGarbage(false)')
  await recordWithMarkers(app, [500])
  await page.evaluate(offsetMs => {
    const getElapsedMs = performance.now.bind(performance)
    globalThis.preview.device.microphone.setCaptureRate(0.001)
    performance.now = () => getElapsedMs() + offsetMs
  }, THREE_HOURS_MS)
  await waitForText(/^3:00/)
  await operateMicrophone(page, 'setCaptureRate(1)')
  await captureScreen('recorder-three-hours')
}

export async function captureRecovery (app) {
  const { captureScreen, page, waitForText, setConditions, relaunch } = app
  await recordWithMarkers(app, [2500])
  await setConditions({ availableMegabytes: 0 })
  await relaunch()
  await waitForText('needs room')
  await captureScreen('library-recovery-needs-space')

  // The kill holds the screen partway through the recovery.
  await setConditions({ isInBackground: true, availableMegabytes: 4000 })
  await page.evaluate(writeCount => {
    const { device } = globalThis.preview
    device.killBeforeWrite(device.getWriteCount() + writeCount)
  }, RECOVERY_WRITE_COUNT)
  await setConditions({ isInBackground: false })
  await waitForText('Saving a recording')
  await captureScreen('library-recovering')
}

export async function capturePlayer ({ captureScreen, page, importSamples, tapControl }) {
  await importSamples()
  await tapControl(/^Budget review/)
  await tapControl('Next marker')
  await tapControl('Next marker')
  await tapControl('Forward 15 seconds')
  await tapControl('Forward 15 seconds')
  await tapControl('Forward 15 seconds')
  await tapControl('Play')
  await captureScreen('player')

  await tapControl('Loop', 'switch')
  await tapControl('Skip silence', 'switch')
  await captureScreen('player-loop')
  for (const [controlName, name, closeLabel] of [[/^Speed/, 'speed'], ['More actions', 'player-menu'], ['Edit Hiring plan', 'marker', 'Done'], ['Upload to Drive', 'connect']]) {
    await tapControl(controlName)
    await captureScreen(`sheet-${name}`)
    await tapControl(closeLabel ?? 'Cancel')
  }
  await tapControl('Save clip')
  await captureScreen('player-clip-saved')
  await page.getByRole('alert').waitFor({ state: 'detached' })

  await tapControl('Back')
  await captureScreen('library-mini-player')
  await tapControl(/^Organic/)
  await captureScreen('player-lecture')
  await tapControl('Next marker')
  for (let step = 0; step < 4; step++) await tapControl('Zoom in')
  await captureScreen('player-zoomed')

  // The copy never completes, so its progress sheet stays open.
  await page.evaluate(() => globalThis.preview.device.kill())
  await tapControl('Share file')
  await captureScreen('sheet-progress')
}
