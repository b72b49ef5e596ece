// Fault injection. A fault is one of:
//
//   { type: 'dropRequest', afterBytes = 0 }   Closes the connection after that much of the body, or at the end of a
//                                             shorter one. A chunk keeps the bytes received; nothing else takes effect.
//   { type: 'loseResponse' }                  Processes the request, then closes the connection without a response.
//   { type: 'dropResponse', afterBytes = 0 }  Sends the headers and that much of the body, then closes the connection.
//   { type: 'acceptPartially', byteCount }    Stores that much of a chunk, rounded down to commitGranularityBytes, and
//                                             responds with 308. Other kinds of request are unaffected.
//   { type: 'error', status, reason?, retryAfter? }  Google's JSON error body. The request has no effect.
//   { type: 'html', status = 200, retryAfter? }      An HTML page. The request has no effect.
//
// A matcher is a request kind (routes.js) or a function of the request that `describeRequest` returns.

import { createErrorResponse, createTextResponse } from './responses.js'

const FAULT_TYPES = ['dropRequest', 'loseResponse', 'dropResponse', 'acceptPartially', 'error', 'html']

const isMatch = (matcher, request) => typeof matcher === 'function' ? matcher(request) : matcher === request.kind

/** Returns the response that replaces the handler's, or null. */
export function createFaultResponse (fault) {
  if (fault?.type !== 'error' && fault?.type !== 'html') return null
  const response = fault.type === 'error'
    ? createErrorResponse(fault)
    : createTextResponse(fault.status ?? 200, '<!doctype html><title>Notice</title><p>This page is not an API response.</p>', 'text/html')
  if (fault.retryAfter !== undefined) response.headers['Retry-After'] = String(fault.retryAfter)
  return response
}

export function createFaults () {
  const scheduledFaults = []
  const holds = []
  let injectFault = null

  /** Removes and returns the first entry whose matcher accepts `request`. */
  function takeMatch (entries, request) {
    const index = entries.findIndex(entry => isMatch(entry.matcher, request))
    return index < 0 ? undefined : entries.splice(index, 1)[0]
  }

  return {
    /** Resolves to the request's fault, if any, after any hold on it has been released. */
    async selectFault (request) {
      const fault = await takeMatch(holds, request)?.waitForRelease(request) ??
        takeMatch(scheduledFaults, request)?.fault ??
        await injectFault?.(request)
      if (fault && !FAULT_TYPES.includes(fault.type)) throw new Error(`Invalid fault type "${fault.type}": expected ${FAULT_TYPES.join(', ')}`)
      return fault || null
    },

    controls: {
      /** `injector(request)` returns a fault, nothing, or a promise of either, which delays the request. null removes it. */
      setFaultInjector (injector) { injectFault = injector },

      /** Applies `fault` to the next `count` matching requests. */
      failNextRequest (matcher, fault, { count = 1 } = {}) {
        scheduledFaults.push(...Array.from({ length: count }, () => ({ matcher, fault })))
      },

      /**
       * Holds the next matching request before its body is read. Returns `{ heldRequest, release }`: a promise that
       * resolves to the request on arrival, and `release(fault?)`.
       */
      holdNextRequest (matcher) {
        let release
        const releasedFault = new Promise(resolve => { release = resolve })
        const heldRequest = new Promise(resolve => {
          holds.push({
            matcher,
            waitForRelease (request) {
              resolve(request)
              return releasedFault
            }
          })
        })
        return { heldRequest, release }
      },

      /** Removes the injector and every fault and hold that no request has reached yet. */
      clearFaults () {
        injectFault = null
        scheduledFaults.length = 0
        holds.length = 0
      }
    }
  }
}
