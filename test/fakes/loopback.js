const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]']

export function isLoopbackUrl (url) {
  if (!URL.canParse(url)) return false
  const { protocol, hostname } = new URL(url)
  return protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(hostname)
}

/** Keeps tests and the preview from contacting any other host. */
export function assertLoopbackUrl (url) {
  if (!isLoopbackUrl(url)) throw new Error(`Refused url ${url}: expected an http URL on ${LOOPBACK_HOSTNAMES.join(', ')}`)
}
