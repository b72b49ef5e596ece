// React Native's XMLHttpRequest, for text responses.

const UNSENT = 0
const OPENED = 1
const HEADERS_RECEIVED = 2
const DONE = 4

class FakeEventTarget {
  listeners = []

  addEventListener (type, listener) {
    this.listeners.push({ type, listener })
  }

  removeEventListener (type, listener) {
    this.listeners = this.listeners.filter(entry => entry.type !== type || entry.listener !== listener)
  }

  dispatch (type, fields) {
    const event = { type, target: this, ...fields }
    this[`on${type}`]?.(event)
    for (const entry of this.listeners) {
      if (entry.type === type) entry.listener(event)
    }
  }
}

export function createXmlHttpRequestClass ({ platform, startRequest }) {
  return class XMLHttpRequest extends FakeEventTarget {
    readyState = UNSENT
    status = 0
    timeout = 0
    responseType = ''
    response = ''
    responseText = ''
    responseHeaders = null
    upload = new FakeEventTarget()
    _headers = {}
    _request = null

    open (method, url) {
      if (this.readyState !== UNSENT) throw new Error('Cannot open, already sending')
      if (!url) throw new Error('Cannot load an empty url')
      this._method = method.toUpperCase()
      this._url = url
      this._setReadyState(OPENED)
    }

    setRequestHeader (name, value) {
      if (this.readyState !== OPENED) throw new Error('Request has not been opened')
      this._headers[name.toLowerCase()] = String(value)
    }

    getResponseHeader (name) {
      return this.responseHeaders?.[name.toLowerCase()] ?? null
    }

    getAllResponseHeaders () {
      return this.responseHeaders && Object.keys(this.responseHeaders).sort().map(name => `${name}: ${this.responseHeaders[name]}\r\n`).join('')
    }

    send (data = null) {
      if (this.readyState !== OPENED) throw new Error('Request has not been opened')
      if (this._request) throw new Error('Request has already been sent')
      if (!['', 'text'].includes(this.responseType)) throw new Error(`The fake does not implement responseType "${this.responseType}"`)

      const body = this._method === 'GET' ? null : data
      if (platform === 'android' && body !== null && !this._headers['content-type']) {
        const timer = setTimeout(() => this._complete(new Error('Payload is set but no content-type header specified')))
        this._request = { cancel: () => clearTimeout(timer) }
        return
      }

      const decoder = new TextDecoder('utf-8', { ignoreBOM: true })
      let text = ''
      this._request = startRequest({
        method: this._method,
        url: this._url,
        headers: this._headers,
        body,
        // Android limits the whole call and has no default. iOS limits idle time.
        timeoutMs: this.timeout,
        isIdleTimeout: platform === 'ios',
        onUploadProgress: (loaded, total) => this.upload.dispatch('progress', { lengthComputable: true, loaded, total }),
        onResponse: ({ status, headers }) => {
          this.status = status
          this.responseHeaders = headers
          this._setReadyState(HEADERS_RECEIVED)
        },
        onData: bytes => { text += decoder.decode(bytes, { stream: true }) },
        onEnd: error => this._complete(error, text)
      })
    }

    abort () {
      const isActive = this._request !== null && this.readyState !== DONE
      this._request?.cancel()
      this._request = null
      this.status = 0
      if (isActive) this._dispatchEnd('abort')
      this.readyState = UNSENT
    }

    // After an error, `status` keeps any value already received and `responseText` holds the native message.
    _complete (error, text) {
      this.response = error ? '' : text
      this.responseText = error ? error.message : text
      if (error) this._dispatchEnd(error.isTimeout ? 'timeout' : 'error')
      else this._dispatchEnd('load')
    }

    _dispatchEnd (type) {
      this._setReadyState(DONE)
      this.dispatch(type)
      this.dispatch('loadend')
    }

    _setReadyState (readyState) {
      this.readyState = readyState
      this.dispatch('readystatechange')
    }
  }
}
