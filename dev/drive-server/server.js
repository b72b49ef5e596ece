// A local stand-in for Google's OAuth and Drive v3 endpoints. It listens on 127.0.0.1 only and keeps everything in memory.

import { once } from 'node:events'
import http from 'node:http'
import { isLoopbackUrl } from '#test/fakes/loopback.js'
import { config } from '../../config.js'
import { ACCOUNTS, CLIENT_IDS } from './accounts.js'
import { readBody, serveRequest, writeResponse } from './connection.js'
import { CONTROL_PATH_PREFIX, handleControlRequest } from './control-api.js'
import { createControls } from './controls.js'
import { createFaults } from './faults.js'
import { DEFAULT_OPTIONS, assignOptions } from './options.js'
import { ApiError, createEmptyResponse, createErrorResponse, createTextResponse } from './responses.js'
import { describeRequest } from './routes.js'
import { createService } from './service.js'

/** Allows loopback origins only. Returns the response to a refused request or a preflight, and otherwise null. */
function applyCors ({ method, headers }, outgoing) {
  if (!isLoopbackUrl(`http://${headers.host}`) || (headers.origin && !isLoopbackUrl(headers.origin))) {
    return createTextResponse(403, 'Host and Origin must be loopback addresses.')
  }
  outgoing.setHeader('Cache-Control', 'no-store')
  if (!headers.origin) return null
  outgoing.setHeader('Access-Control-Allow-Origin', headers.origin)
  outgoing.setHeader('Access-Control-Expose-Headers', 'Location, Range, Content-Range, Retry-After')
  if (method !== 'OPTIONS') return null
  return createEmptyResponse(200, {
    'Access-Control-Allow-Methods': 'GET, POST, PUT, PATCH',
    'Access-Control-Allow-Headers': headers['access-control-request-headers'] ?? ''
  })
}

/**
 * Takes `port` (default: any free port) and the options in options.js. The result has the members below, the data
 * controls of controls.js and the fault controls of faults.js. control-api.js lists the HTTP controls.
 */
export async function startDriveServer ({ port = 0, ...initialOptions } = {}) {
  const { redirectUri } = config.drive
  const options = assignOptions({ ...DEFAULT_OPTIONS }, initialOptions)
  const faults = createFaults()
  const requests = []
  const internalErrors = []
  let service = createService({ options, redirectUri })

  async function routeRequest (incoming, outgoing) {
    const corsResponse = applyCors(incoming, outgoing)
    if (corsResponse) return writeResponse(outgoing, corsResponse)

    const description = describeRequest(incoming, origin)
    if (description.path.startsWith(CONTROL_PATH_PREFIX)) {
      const { body } = await readBody(incoming)
      return writeResponse(outgoing, handleControlRequest(server, { ...description, body }))
    }

    // A request that is in flight during reset() finishes against the discarded data.
    const { handleRequest } = service
    const request = { ...description, index: requests.length, fault: null, status: null, bytesReceived: 0 }
    requests.push(request)
    request.fault = await faults.selectFault(request)
    await serveRequest({ incoming, outgoing, request, options, handleRequest })
  }

  // A throttled upload may exceed Node's default requestTimeout.
  const httpServer = http.createServer({ requestTimeout: 0 }, (incoming, outgoing) => {
    routeRequest(incoming, outgoing).catch(error => {
      if (!(error instanceof ApiError)) internalErrors.push(error)
      if (outgoing.headersSent) return outgoing.destroy()
      return writeResponse(outgoing, createErrorResponse({ status: error.status ?? 500, message: error.message }))
    })
  })
  await once(httpServer.listen(port, '127.0.0.1'), 'listening')
  const origin = `http://127.0.0.1:${httpServer.address().port}`

  const server = {
    origin,

    /** Replaces `drive` in config.js. */
    driveConfig: {
      clientIds: CLIENT_IDS,
      redirectUri,
      authorizationEndpoint: `${origin}/o/oauth2/v2/auth`,
      tokenEndpoint: `${origin}/token`,
      apiOrigin: origin
    },

    /** The first is the default account. */
    accountEmails: ACCOUNTS.map(account => account.email),

    /** The request log: `{ index, kind, method, url, path, query, headers, fileId, fault, status, bytesReceived }`. */
    requests,

    /** Sums the logged request bodies, of one kind or of all. */
    getBytesReceived: kind => requests.reduce((sum, request) => !kind || request.kind === kind ? sum + request.bytesReceived : sum, 0),

    clearRequests () { requests.length = 0 },

    ...createControls(() => service),
    ...faults.controls,

    getOptions: () => ({ ...options }),
    setOptions (overrides) { assignOptions(options, overrides) },
    setQuota (quotaBytes) { options.quotaBytes = quotaBytes },
    setFull (isFull) { options.isFull = isFull },

    /** Discards files, tokens, sessions, faults and the log, and restores the initial options. */
    reset () {
      Object.assign(options, DEFAULT_OPTIONS, initialOptions)
      service = createService({ options, redirectUri })
      server.clearFaults()
      server.clearRequests()
    },

    /** Rejects if the server or a fault injector threw, which a client would otherwise retry as an ordinary 500. */
    async close () {
      const closed = new Promise(resolve => httpServer.close(resolve))
      httpServer.closeAllConnections()
      await closed
      if (internalErrors.length > 0) throw internalErrors[0]
    }
  }
  return server
}
