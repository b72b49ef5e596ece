/** Adapter for react-native-permissions. */
export function createPermissions ({ permissions: nativePermissions, platformName }) {
  const { PERMISSIONS, RESULTS } = nativePermissions
  const microphone = platformName === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO

  return {
    /** Prompts if the system still allows it. Resolves with whether access is granted. */
    async requestMicrophone () {
      // On Android, `request` can pause the activity, and only `check` is immediate.
      if (await nativePermissions.check(microphone) === RESULTS.GRANTED) return true
      return await nativePermissions.request(microphone) === RESULTS.GRANTED
    },

    requestNotifications: () => nativePermissions.requestNotifications(['alert', 'sound']),
    openSettings: () => nativePermissions.openSettings('application')
  }
}
