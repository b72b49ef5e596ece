// The server's data and request handlers, independent of sockets.

import { createFileStore } from './file-store.js'
import { createFilesApi } from './files-api.js'
import { createOAuth } from './oauth.js'
import { ApiError, createErrorResponse } from './responses.js'
import { createUploadsApi } from './uploads-api.js'

export function createService ({ options, redirectUri }) {
  const store = createFileStore({ options })
  const oauth = createOAuth({ options, redirectUri, onRevoke: removeFileAccess })
  const filesApi = createFilesApi({ options, store })
  const uploadsApi = createUploadsApi({ options, store, authenticate: oauth.authenticate })

  function removeFileAccess (account) {
    if (!options.isFileAccessLostOnRevoke) return
    for (const file of store.files.values()) {
      if (file.account === account) file.isHiddenFromApp = true
    }
  }

  const requireToken = handler => request => handler(request, oauth.authenticate(request))

  const handlers = {
    consent: oauth.handleConsent,
    token: oauth.handleToken,
    revoke: oauth.handleRevoke,
    about: requireToken(filesApi.handleAbout),
    list: requireToken(filesApi.handleList),
    generateIds: requireToken(filesApi.handleGenerateIds),
    create: requireToken(filesApi.handleCreate),
    get: requireToken(filesApi.handleGet),
    update: requireToken(filesApi.handleUpdate),
    download: requireToken(filesApi.handleDownload),
    multipart: requireToken(uploadsApi.handleMultipart),
    initiate: requireToken(uploadsApi.handleInitiate),
    chunk: uploadsApi.handleSessionRequest,
    status: uploadsApi.handleSessionRequest,
    unknown: ({ method, path }) => createErrorResponse({ status: 404, message: `No route for ${method} ${path}` })
  }

  function handleRequest (request) {
    try {
      return handlers[request.kind](request)
    } catch (error) {
      if (error instanceof ApiError) return createErrorResponse(error)
      throw error
    }
  }

  return { store, oauth, filesApi, uploadsApi, handleRequest }
}
