const SERVICE = 'app.cuemark.recorder.google-drive'
const USERNAME = 'oauth'

/** Adapter for react-native-keychain. It stores one JSON value, which never leaves this device. */
export function createCredentialStore ({ keychain }) {
  return {
    /** Resolves with null if nothing is stored. */
    async readCredentials () {
      const entry = await keychain.getGenericPassword({ service: SERVICE })
      return entry ? JSON.parse(entry.password) : null
    },

    async writeCredentials (credentials) {
      const options = { service: SERVICE, accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }
      const result = await keychain.setGenericPassword(USERNAME, JSON.stringify(credentials), options)
      if (!result) throw new Error(`setGenericPassword stored nothing for service ${SERVICE}`)
    },

    clearCredentials: () => keychain.resetGenericPassword({ service: SERVICE })
  }
}
