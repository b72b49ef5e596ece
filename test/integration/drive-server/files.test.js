import { readError, setUpDriveServer } from './setup.js'

const FILES_PATH = '/drive/v3/files'

const fixture = setUpDriveServer()
const createFile = metadata => fixture.sendRequest(FILES_PATH, { method: 'POST', body: JSON.stringify(metadata) })

async function listNames (q, init) {
  const { files } = await fixture.requestJson(FILES_PATH, { query: { q, orderBy: 'createdTime' }, ...init })
  return files.map(file => file.name)
}

test.each([
  [String.raw`name = 'bob\'s "band" \\ 2'`, ['Bob\'s "band" \\ 2']],
  ["'root' in parents and mimeType != 'application/vnd.google-apps.folder'", ['Bob\'s "band" \\ 2']],
  ["appProperties has { key='recordingId' and value='7' }", ['Lecture']],
  ["name = 'Work' or name = 'Lecture' and trashed = true", ['Work']],
  ["not (name = 'Work' or 'root' in parents)", ['Lecture']]
])('evaluates the query %s', async (q, expectedNames) => {
  fixture.server.addFiles([{ name: 'Bob\'s "band" \\ 2' }, { name: 'Lecture', folderPath: ['Work'], appProperties: { recordingId: '7' } }])
  expect(await listNames(q)).toEqual(expectedNames)
})

test.each(["name = 'Bob's'", String.raw`name = 'a \ b'`, "size = '1'", 'trashed = false and'])('rejects the query %s', async q => {
  expect(await readError(await fixture.sendRequest(FILES_PATH, { query: { q } }))).toBe('400 invalid')
})

test('returns only the requested fields', async () => {
  fixture.server.addFile({ name: 'Lecture', content: 'abc' })
  expect(await fixture.requestJson(FILES_PATH, { query: { fields: 'files(name,size)' } })).toEqual({ files: [{ name: 'Lecture', size: '3' }] })
})

test('pages through short and empty pages', async () => {
  fixture.server.setOptions({ maxPageSize: 2, hasEmptyPages: true })
  fixture.server.addFiles([{ name: 'a' }, { name: 'b' }, { name: 'c' }])
  const pageLengths = []
  let pageToken = ''
  do {
    const page = await fixture.requestJson(FILES_PATH, { query: { pageToken } })
    pageLengths.push(page.files.length)
    pageToken = page.nextPageToken
  } while (pageToken)
  expect(pageLengths).toEqual([0, 2, 0, 1])
})

test('omits a new file from name searches only', async () => {
  fixture.server.setOptions({ nameSearchLagMs: 60000 })
  await createFile({ name: 'Work' })
  expect(await listNames("name = 'Work'")).toEqual([])
  expect(await listNames("'root' in parents")).toEqual(['Work'])
})

test('inherits the trash state from a folder', async () => {
  const { parentId } = fixture.server.addFile({ name: 'Lecture', folderPath: ['Work'] })
  fixture.server.trashFile(parentId)
  expect(await listNames('trashed = true')).toEqual(['Work', 'Lecture'])
})

test('hides the files of another account', async () => {
  fixture.server.addFile({ name: 'Lecture' })
  expect(await listNames('', { email: 'work@example.com' })).toEqual([])
})

test('answers 409 to a used id', async () => {
  const { ids: [id] } = await fixture.requestJson(`${FILES_PATH}/generateIds`)
  await createFile({ id })
  expect(await readError(await createFile({ id }))).toBe('409 fileIdInUse')
})

test('counts the appProperties limit in UTF-8 bytes', async () => {
  expect(await readError(await createFile({ appProperties: { k: 'é'.repeat(62) } }))).toBe('403 propertyLengthLimitExceeded')
})

test.each([[false, 206, 'cde'], [true, 200, 'abcdef']])('downloads a range with isDownloadRangeIgnored %s', async (isDownloadRangeIgnored, expectedStatus, expectedText) => {
  fixture.server.setOptions({ isDownloadRangeIgnored })
  const { id } = fixture.server.addFile({ name: 'Lecture', content: 'abcdef' })
  const response = await fixture.sendRequest(`${FILES_PATH}/${id}?alt=media`, { headers: { Range: 'bytes=2-4' } })
  expect([response.status, await response.text()]).toEqual([expectedStatus, expectedText])
})
