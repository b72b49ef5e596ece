// The app's only interface to Google. A failed request rejects with a DriveError, and an aborted one with an AbortError.

import { createConsentBrowser } from '#src/platform/consent-browser.js'
import { createCredentialStore } from '#src/platform/credentials.js'
import { createDownloader } from '#src/platform/downloader.js'
import { createHttp } from '#src/platform/http.js'
import { createDriveApi } from './api.js'
import { createDownload } from './download.js'
import { createFiles } from './files.js'
import { createFolders } from './folders.js'
import { createMultipartUpload } from './multipart-upload.js'
import { createOAuth } from './oauth.js'
import { createResumableUpload } from './resumable-upload.js'
import { createTokenStore } from './token-store.js'

export function createDriveClient ({ nativeModules, config, platformName, clock, fileSystem, paths, createId }) {
  const clientId = config.drive.clientIds[platformName]
  const http = createHttp(nativeModules)
  const oauth = createOAuth({ http, consentBrowser: createConsentBrowser(nativeModules), driveConfig: config.drive, clientId, clock })
  const tokenStore = createTokenStore({ credentialStore: createCredentialStore(nativeModules), oauth, clock })
  const createApi = getAccessToken => createDriveApi({ http, getAccessToken, apiOrigin: config.drive.apiOrigin, clock })

  const api = createApi(tokenStore.getAccessToken)
  const files = createFiles({ api })
  const { uploadFile } = createResumableUpload({ api, files, fileSystem })
  const { uploadText } = createMultipartUpload({ api, createId })
  const downloader = createDownloader({ nativeModules, fileSystem, clock })

  /** Resolves with false if the user cancelled. The stored credentials change only on success. */
  async function connect () {
    const tokens = await oauth.requestConsent()
    if (!tokens) return false

    // The account is stored with its tokens, so that tokens are never attributed to another account.
    const { account } = await createFiles({ api: createApi(async () => tokens.accessToken) }).getAbout()
    await tokenStore.setCredentials({ ...tokens, account })
    return true
  }

  /** Resolves with `{ id, email }`, or null when disconnected. It sends no request. */
  async function getAccount () {
    return (await tokenStore.getCredentials())?.account ?? null
  }

  /**
   * Resolves with the stored Drive file. `file` is `{ id?, name, mimeType, folderId, appProperties? }`, or
   * `{ id, mimeType, isReplacement: true }` to replace content in place, plus one of:
   *   `text`: sent in one request.
   *   `path` and `sizeBytes`: sent in chunks. `onCheckpoint({ sessionUri, offset })` precedes each chunk,
   *   and passing that `sessionUri` in `file` resumes the upload.
   * `onProgress` receives the number of bytes sent.
   */
  function upload (file, onProgress = () => {}, options = {}) {
    return 'text' in file ? uploadText(file, options) : uploadFile(file, onProgress, options)
  }

  return {
    isConfigured: Boolean(clientId),
    connect,
    // Revoking the grant would also disconnect the user's other devices.
    disconnect: tokenStore.clearCredentials,
    getAccount,
    accountEmail: async () => (await getAccount())?.email ?? null,
    upload,
    getFile: files.getFile,
    listFiles: files.listFiles,
    generateIds: files.generateIds,
    ...createFolders({ files }),
    ...createDownload({ api, downloader, fileSystem, paths, createId })
  }
}
