// Flows through uploads and Restore, against the local Drive server.

import { isLaterChunk, listSidecarFiles } from '#test/support/drive-app.js'

export async function captureBackoff ({ captureScreen, driveServer, importSamples, tapControl, waitForText, signIn }) {
  await importSamples()
  driveServer.failNextRequest('initiate', { type: 'error', status: 503 })
  await tapControl(/^Budget review/)
  await tapControl('Upload to Drive')
  await signIn('Connect and upload')
  await tapControl('Queued')
  await waitForText('Trying again')
  await captureScreen('queue-backoff')
}

export async function captureDrive ({ captureScreen, page, driveServer, importSamples, getControl, tapControl, waitForText, dragControl, signIn, setConditions, executeSql, relaunch }) {
  async function captureQueue (name) {
    await tapControl('Settings')
    await tapControl(/^Upload queue/)
    await captureScreen(name)
    await tapControl('Back')
    await tapControl('Back')
  }

  await importSamples()
  await tapControl('Settings')
  await signIn('Connect')
  await waitForText('personal@example.com')
  await captureScreen('settings')
  await tapControl('Disconnect')
  await captureScreen('sheet-disconnect')
  await tapControl('Cancel')
  await tapControl('Back')

  await dragControl(getControl(/^Budget review/), { holdMs: 900 })
  await tapControl('Select all')
  await setConditions({ connection: 'none' })
  await tapControl('Upload')
  await page.getByRole('alert').waitFor({ state: 'detached' })
  await captureQueue('queue-offline')

  // The first job completes, the second meets a full Drive, and the third is held before its second chunk.
  let sessionCount = 0
  const { heldRequest, release: releaseUpload } = driveServer.holdNextRequest(request => sessionCount === 3 && isLaterChunk(request))
  driveServer.setFaultInjector(({ kind }) => {
    if (kind === 'initiate' && ++sessionCount === 2) return { type: 'error', status: 403, reason: 'storageQuotaExceeded' }
  })
  await setConditions({ connection: 'wifi' })
  await heldRequest
  await captureScreen('library-badges')
  await captureQueue('queue-drive-full')
  driveServer.clearFaults()
  releaseUpload()
  await page.waitForFunction(() => globalThis.preview.executeSql("SELECT 1 FROM recordings WHERE upload_state IN ('queued', 'uploading')").length === 0)

  await tapControl(/^Budget review/)
  await tapControl('Rename')
  await getControl('Name', 'textbox').fill('Budget review, final')
  await tapControl('Save')
  await tapControl('Add marker')
  await captureScreen('player-update-markers')
  driveServer.revokeAccess()
  await tapControl('Update markers on Drive')
  await tapControl('Back')
  await waitForText('Reconnect Google Drive')
  await captureScreen('library-reconnect')
  await signIn('Reconnect Google Drive')
  await getControl(/older name/).waitFor()
  await captureScreen('library-older-name')

  await tapControl(/^Budget review/)
  driveServer.writeFile(listSidecarFiles(driveServer)[0].id, '00:10 Edited on a computer')
  await tapControl('Forward 15 seconds')
  await tapControl('Add marker')
  await tapControl('Update markers on Drive')
  await tapControl('Markers edited on Drive')
  await captureScreen('sheet-replace-markers')
  await tapControl('Cancel')
  await tapControl('Back')

  await setConditions({ connection: 'cellular' })
  await tapControl('Settings')
  await tapControl(/^Upload queue/)
  await tapControl(/^Retry Scales/)
  await tapControl('Back')
  for (const [email, name] of [['work@example.com', 'settings-other-account'], ['personal@example.com']]) {
    await tapControl('Disconnect')
    await tapControl('Disconnect')
    await signIn('Connect', email)
    await waitForText('for another account')
    if (name) await captureScreen(name)
  }
  await setConditions({ connection: 'wifi' })

  await executeSql('DELETE FROM transfer_jobs')
  await executeSql('DELETE FROM recordings')
  await relaunch()
  await captureScreen('library-empty-connected')
  const { release } = driveServer.holdNextRequest('list')
  await tapControl('Restore from Drive')
  await captureScreen('restore-loading')
  release({ type: 'error', status: 503 })
  await waitForText('Try again')
  await captureScreen('restore-error')
  await tapControl('Try again')
  await tapControl(/^Budget review/, 'checkbox')
  await captureScreen('restore')
  await setConditions({ connection: 'cellular' })
  await tapControl(/^Restore 1/)
  await captureScreen('restore-queued')
  await setConditions({ connection: 'wifi' })
  await tapControl(/^Restore all/)
  await waitForText('Nothing to restore')
  await captureScreen('restore-empty')
}
