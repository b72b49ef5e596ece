import { fileURLToPath } from 'node:url'

export default {
  dependencies: {
    'cuemark-audio-session': { root: fileURLToPath(new URL('modules/audio-session', import.meta.url)) }
  }
}
