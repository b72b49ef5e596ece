// Maps each request to a `kind`, which selects its handler and labels it for fault injection and the request log.

const FILES_PATH = /^\/drive\/v3\/files$/
const FILE_PATH = /^\/drive\/v3\/files\/(?<fileId>[^/]+)$/
const UPLOAD_PATH = /^\/upload\/drive\/v3\/files$/
const UPLOAD_FILE_PATH = /^\/upload\/drive\/v3\/files\/(?<fileId>[^/]+)$/

const hasParameter = (name, value) => ({ query }) => query.get(name) === value
const isStatusQuery = ({ headers }) => headers['content-range']?.startsWith('bytes */')

// The first match wins.
const ROUTES = [
  ['consent', 'GET', /^\/o\/oauth2\/v2\/auth$/],
  ['consent', 'POST', /^\/o\/oauth2\/v2\/auth$/],
  ['token', 'POST', /^\/token$/],
  ['revoke', 'POST', /^\/revoke$/],
  ['about', 'GET', /^\/drive\/v3\/about$/],
  ['list', 'GET', FILES_PATH],
  ['create', 'POST', FILES_PATH],
  ['generateIds', 'GET', /^\/drive\/v3\/files\/generateIds$/],
  ['download', 'GET', FILE_PATH, hasParameter('alt', 'media')],
  ['get', 'GET', FILE_PATH],
  ['update', 'PATCH', FILE_PATH],
  ['multipart', 'POST', UPLOAD_PATH, hasParameter('uploadType', 'multipart')],
  ['multipart', 'PATCH', UPLOAD_FILE_PATH, hasParameter('uploadType', 'multipart')],
  ['initiate', 'POST', UPLOAD_PATH, hasParameter('uploadType', 'resumable')],
  ['initiate', 'PATCH', UPLOAD_FILE_PATH, hasParameter('uploadType', 'resumable')],
  ['status', 'PUT', /^\/upload\//, isStatusQuery],
  ['chunk', 'PUT', /^\/upload\//]
]

/** Returns `{ kind, method, url, path, query, headers, fileId }`. `query` is a URLSearchParams. */
export function describeRequest ({ method, url: target, headers }, origin) {
  const url = new URL(origin + target)
  const request = { method, url: url.href, path: url.pathname, query: url.searchParams, headers }
  const [kind = 'unknown', , pathPattern] = ROUTES.find(([, routeMethod, pattern, isMatch = () => true]) =>
    routeMethod === method && pattern.test(request.path) && isMatch(request)
  ) ?? []
  return { kind, ...request, fileId: pathPattern?.exec(request.path).groups?.fileId }
}
