const FILE_SCHEME = 'file://'

/** The share sheet, and the stand-in for react-native-share. `onShare` receives each shared item. */
export function createFakeShare ({ platform, storage, onShare = () => {} }) {
  const items = []
  let isNextCancelled = false

  function readSharedFile (url) {
    if (!url.startsWith(FILE_SCHEME) || /[\s#?]/.test(url)) throw new Error(`Expected a percent-encoded file URL, received ${url}`)
    const path = decodeURIComponent(url.slice(FILE_SCHEME.length))
    if (platform === 'android' && !path.startsWith(`${storage.getCacheDirectory()}/`)) {
      throw new Error(`The FileProvider covers only the cache directory and returned a null URI for ${path}`)
    }
    return { path, name: path.split('/').at(-1), bytes: storage.readFile(path) }
  }

  function open (options) {
    const urls = options.urls ?? (options.url ? [options.url] : [])
    if (urls.length === 0 && !options.message) throw new Error('No url or message to share')
    const item = { ...options, files: urls.map(readSharedFile) }

    if (isNextCancelled) {
      isNextCancelled = false
      if (options.failOnCancel !== false) throw new Error('User did not share')
      return { success: false, dismissedAction: true, message: '' }
    }
    items.push(item)
    onShare(item)
    return { success: true, message: 'OK' }
  }

  return {
    /** The options of each completed share, plus `files: [{ path, name, bytes }]` as read at that time. */
    items,
    /** The user dismisses the next share sheet. */
    cancelNext () { isNextCancelled = true },
    createModule: appProcess => appProcess.bindModule({ open })
  }
}
