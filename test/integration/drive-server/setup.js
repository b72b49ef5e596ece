import { startTestDriveServer } from '#test/support/drive-server.js'

/** Runs one server for the calling test file and resets it before each test. */
export function setUpDriveServer () {
  const fixture = {
    server: null,

    /** Sends a request with a valid token of `email`. `path` may be an absolute URL. */
    sendRequest (path, { email, query = {}, headers, ...init } = {}) {
      const url = new URL(path, fixture.server.origin)
      for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value)
      return fetch(url, { ...init, headers: { Authorization: `Bearer ${fixture.server.createAccessToken({ email })}`, ...headers } })
    },

    requestJson: async (path, init) => (await fixture.sendRequest(path, init)).json()
  }

  beforeAll(async () => { fixture.server = await startTestDriveServer() })
  beforeEach(() => fixture.server.reset())
  afterAll(() => fixture.server.close())
  return fixture
}

export async function readError (response) {
  const { error } = await response.json()
  return `${response.status} ${error.errors[0].reason}`
}
