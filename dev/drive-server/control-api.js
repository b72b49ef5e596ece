// HTTP controls for the preview's panel. They bypass faults, link limits and the request log.
//
//   GET  /control/state       { isFull, files }, with files as `listFiles` returns them
//   GET  /control/files/<id>  The content, as an attachment
//   POST /control/full        JSON { isFull }; responds with the state
//   POST /control/revoke      Revokes every account; responds with the state
//   POST /control/reset       Responds with the state

import { createErrorResponse, createJsonResponse, parseJsonBody } from './responses.js'

export const CONTROL_PATH_PREFIX = '/control/'

function createAttachmentResponse (server, { id, name, mimeType }) {
  const encodedName = encodeURIComponent(name).replace(/['()*]/g, character => `%${character.charCodeAt(0).toString(16)}`)
  return {
    status: 200,
    headers: { 'Content-Type': mimeType, 'Content-Disposition': `attachment; filename*=UTF-8''${encodedName}` },
    chunks: [server.readFile(id)]
  }
}

export function handleControlRequest (server, { method, path, body }) {
  const route = `${method} ${path.slice(CONTROL_PATH_PREFIX.length)}`
  const file = server.listFiles().find(({ id }) => route === `GET files/${id}`)
  if (file) return createAttachmentResponse(server, file)

  if (route === 'POST full') server.setFull(parseJsonBody(body).isFull === true)
  else if (route === 'POST revoke') server.revokeAccess()
  else if (route === 'POST reset') server.reset()
  else if (route !== 'GET state') return createErrorResponse({ status: 404, message: `No route for ${method} ${path}` })
  return createJsonResponse({ isFull: server.getOptions().isFull, files: server.listFiles() })
}
