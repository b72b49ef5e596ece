/** Free space, from react-native-device-info and the audio session module. */
export function createDiskSpace ({ deviceInfo, audioSession }) {
  return {
    async getAvailableBytes () {
      const [deviceBytes, volumeBytes] = await Promise.all([
        deviceInfo.getFreeDiskStorage('important'),
        audioSession.getAvailableBytes()
      ])
      // device-info includes Android's system partition, and reports a failure as 0 or -1.
      return deviceBytes > 0 ? Math.min(deviceBytes, volumeBytes) : volumeBytes
    }
  }
}
