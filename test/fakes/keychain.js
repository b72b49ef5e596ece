// react-native-keychain 11's generic passwords. Entries outlive app processes.

const DEFAULT_SERVICE = 'app.cuemark.recorder'

const ACCESSIBLE = {
  WHEN_UNLOCKED: 'AccessibleWhenUnlocked',
  AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock',
  ALWAYS: 'AccessibleAlways',
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'AccessibleWhenPasscodeSetThisDeviceOnly',
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'
}

const STORAGE_TYPE = {
  AES_CBC: 'KeystoreAESCBC',
  AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth',
  AES_GCM: 'KeystoreAESGCM',
  RSA: 'KeystoreRSAECB'
}

export function createFakeKeychain () {
  const entries = new Map()
  const storage = 'keychain'
  let isAvailable = true

  function assertAvailable () {
    if (!isAvailable) throw Object.assign(new Error('The keychain is not available'), { code: 'E_STORAGE_ACCESS_ERROR' })
  }

  return {
    module: {
      ACCESSIBLE,
      STORAGE_TYPE,

      async setGenericPassword (username, password, { service = DEFAULT_SERVICE, accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK } = {}) {
        assertAvailable()
        if (!username || !password) throw Object.assign(new Error('username and password must not be empty'), { code: 'E_INVALID_PARAMETERS' })
        entries.set(service, { service, username, password, accessible })
        return { service, storage }
      },

      async getGenericPassword ({ service = DEFAULT_SERVICE } = {}) {
        assertAvailable()
        const entry = entries.get(service)
        return entry ? { service, username: entry.username, password: entry.password, storage } : false
      },

      async hasGenericPassword ({ service = DEFAULT_SERVICE } = {}) {
        assertAvailable()
        return entries.has(service)
      },

      async resetGenericPassword ({ service = DEFAULT_SERVICE } = {}) {
        assertAvailable()
        entries.delete(service)
        return true
      }
    },

    /** Removes every entry, as a transfer to a new device does. */
    clear: () => entries.clear(),

    /** Returns the stored passwords as strings. */
    getStoredValues: () => [...entries.values()].map(entry => entry.password),

    /** Returns `{ service, username, password, accessible }` for each entry. */
    getEntries: () => [...entries.values()],

    /** While unavailable, every call of `module` rejects. */
    setAvailable (value) { isAvailable = value }
  }
}
