import { FILE_FIELDS, getUploadTarget, JSON_CONTENT_TYPE } from './api.js'

export function createMultipartUpload ({ api, createId }) {
  /** Uploads `file.text` as UTF-8 in one request. */
  async function uploadText (file, { signal }) {
    const { method, path, metadata } = getUploadTarget(file)
    // The boundary is new for each request, so no existing name or label contains it.
    const boundary = `cuemark-${createId()}`
    const body = [
      `--${boundary}`, `Content-Type: ${JSON_CONTENT_TYPE}`, '', JSON.stringify(metadata),
      `--${boundary}`, `Content-Type: ${file.mimeType}; charset=UTF-8`, '', file.text,
      `--${boundary}--`
    ].join('\r\n')

    const response = await api.sendRequest({
      method,
      url: api.buildUrl(path, { uploadType: 'multipart', fields: FILE_FIELDS }),
      headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
      body,
      signal
    })
    return api.readJson(response, 'id')
  }

  return { uploadText }
}
