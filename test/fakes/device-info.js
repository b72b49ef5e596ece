const ANDROID_SYSTEM_PARTITION_FREE_BYTES = 900e6

/** Stand-in for react-native-device-info. */
export function createFakeDeviceInfo ({ platform, storage, appProcess }) {
  return {
    getVersion: () => '1.0.0',
    getBuildNumber: () => '1',
    // Android adds the system partition, which the app cannot write to.
    getFreeDiskStorage: appProcess.bindCall(() => storage.getAvailableBytes() + (platform === 'android' ? ANDROID_SYSTEM_PARTITION_FREE_BYTES : 0))
  }
}
