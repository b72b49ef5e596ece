// Flows through the Library, Categories and Settings. Each receives the test app, its user and `captureScreen(name)`.

import { DATABASE_NAME } from '#src/database/connection.js'
import { DATA_DIRECTORY } from '#src/platform/storage-paths.js'

export async function captureFreshInstall ({ captureScreen, tapControl, waitForText, setConditions, page, writeFile, relaunch }) {
  await captureScreen('library-empty')
  await setConditions({ isMicrophoneDenied: true })
  await tapControl('Record')
  await captureScreen('sheet-microphone-denied')
  await tapControl('Not now')

  await tapControl('Settings')
  await captureScreen('settings-disconnected')
  await tapControl('Upload queue')
  await captureScreen('queue-empty')
  await tapControl('Back')
  await tapControl('Restore from Drive')
  await captureScreen('restore-disconnected')

  await page.evaluate(() => globalThis.preview.device.kill())
  await writeFile(`${DATA_DIRECTORY}/${DATABASE_NAME}`, Buffer.alloc(4096, 'x'))
  await relaunch()
  await waitForText('Can’t open the library')
  await captureScreen('error-database')
}

export async function captureLibrary ({ captureScreen, page, importSamples, getControl, tapControl, dragControl, executeSql }) {
  await importSamples()
  await captureScreen('library')

  await dragControl(getControl(/^Budget review/), { x: -140 })
  await captureScreen('library-swipe')
  await tapControl('Rename')
  await getControl('Name', 'textbox').fill(' ')
  await tapControl('Save')
  await captureScreen('sheet-rename-invalid')
  await tapControl('Cancel')

  await dragControl(getControl(/^Budget review/), { holdMs: 900 })
  await page.getByRole('checkbox', { name: /Music/ }).first().tap()
  await captureScreen('library-selection')
  await tapControl('Move to category')
  await captureScreen('sheet-move')
  await tapControl('Cancel')
  await tapControl('Delete')
  await captureScreen('sheet-delete')
  await tapControl('Cancel')
  await tapControl('Clear selection')

  await tapControl('Search')
  await getControl('Search', 'textbox').fill('question')
  await captureScreen('search-results')
  await getControl('Search', 'textbox').fill('trombone')
  await captureScreen('search-empty')
  await getControl('Search', 'textbox').fill('scales')
  await captureScreen('library-file-missing')
  await tapControl(/^Scales/)
  await captureScreen('player-file-missing')
  await tapControl('Back')

  await executeSql('ALTER TABLE markers RENAME TO unavailable_markers')
  await tapControl('Close search')
  await captureScreen('library-error')
}

export async function captureRenderError ({ captureScreen, importSamples, tapControl, waitForText, executeSql, consoleErrors }) {
  await importSamples()
  await executeSql('ALTER TABLE markers RENAME COLUMN label TO unavailable_label')
  await tapControl(/^Budget review/)
  await waitForText('This screen failed')
  await captureScreen('error-render')
  // React logs the error that this flow causes.
  consoleErrors.length = 0
}

export async function captureCategories ({ captureScreen, importSamples, getControl, tapControl }) {
  await importSamples()
  await tapControl('Categories')
  await captureScreen('categories')
  await tapControl('Add')
  await getControl('Name', 'textbox').fill('music')
  await tapControl('Save')
  await captureScreen('sheet-category-duplicate')
  await tapControl('Cancel')
  await tapControl('Edit Memo')
  await captureScreen('sheet-category-menu')
  await tapControl('Delete')
  await captureScreen('sheet-category-delete')
}
