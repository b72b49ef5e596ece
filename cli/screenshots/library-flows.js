// Flows through the Library, Categories and Settings. Each receives the phone, its user and `capture(name)`.

import { DATABASE_NAME } from '#src/database/connection.js'
import { DATA_DIRECTORY } from '#src/platform/storage-paths.js'

export async function captureFreshInstall ({ capture, tapControl, waitForText, setConditions, page, writeFile, relaunch }) {
  await capture('library-empty')
  await setConditions({ isMicrophoneDenied: true })
  await tapControl('Record')
  await capture('sheet-microphone-denied')
  await tapControl('Not now')

  await tapControl('Settings')
  await capture('settings-disconnected')
  await tapControl('Upload queue')
  await capture('queue-empty')
  await tapControl('Back')
  await tapControl('Restore from Drive')
  await capture('restore-disconnected')

  await page.evaluate(() => globalThis.preview.device.kill())
  await writeFile(`${DATA_DIRECTORY}/${DATABASE_NAME}`, Buffer.alloc(4096, 'x'))
  await relaunch()
  await waitForText('Can’t open the library')
  await capture('error-database')
}

export async function captureLibrary ({ capture, page, importSamples, getControl, tapControl, dragControl, executeSql }) {
  await importSamples()
  await capture('library')

  await dragControl(getControl(/^Budget review/), { x: -140 })
  await capture('library-swipe')
  await tapControl('Rename')
  await getControl('Name', 'textbox').fill(' ')
  await tapControl('Save')
  await capture('sheet-rename-invalid')
  await tapControl('Cancel')

  await dragControl(getControl(/^Budget review/), { holdMs: 900 })
  await page.getByRole('checkbox', { name: /Music/ }).first().tap()
  await capture('library-selection')
  await tapControl('Move to category')
  await capture('sheet-move')
  await tapControl('Cancel')
  await tapControl('Delete')
  await capture('sheet-delete')
  await tapControl('Cancel')
  await tapControl('Clear selection')

  await tapControl('Search')
  await getControl('Search', 'textbox').fill('question')
  await capture('search-results')
  await getControl('Search', 'textbox').fill('trombone')
  await capture('search-empty')
  await getControl('Search', 'textbox').fill('scales')
  await capture('library-file-missing')
  await tapControl(/^Scales/)
  await capture('player-file-missing')
  await tapControl('Back')

  await executeSql('ALTER TABLE markers RENAME TO unavailable_markers')
  await tapControl('Close search')
  await capture('library-error')
}

export async function captureCategories ({ capture, importSamples, getControl, tapControl }) {
  await importSamples()
  await tapControl('Categories')
  await capture('categories')
  await tapControl('Add')
  await getControl('Name', 'textbox').fill('music')
  await tapControl('Save')
  await capture('sheet-category-duplicate')
  await tapControl('Cancel')
  await tapControl('Edit Memo')
  await capture('sheet-category-menu')
  await tapControl('Delete')
  await capture('sheet-category-delete')
}
