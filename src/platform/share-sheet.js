const createFileUrl = path => `file://${path.split('/').map(encodeURIComponent).join('/')}`

/** Adapter for react-native-share. Each call resolves when the sheet closes, also if the user dismissed it. */
export function createShareSheet ({ share: nativeShare }) {
  async function open (options) {
    await nativeShare.open({ ...options, failOnCancel: false })
  }

  return {
    /** `paths` must be inside the cache directory, the only private directory that Android's FileProvider serves. */
    shareFiles ({ paths, mimeType }) {
      const urls = paths.map(createFileUrl)
      // On Android, `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
      return open(urls.length === 1 ? { url: urls[0], type: mimeType } : { urls, type: mimeType })
    },

    shareText: ({ subject, text }) => open({ subject, message: text })
  }
}
