// The only file that imports non-visual native packages. dev/ and test/ provide objects of the same shape.

import NetInfo from '@react-native-community/netinfo'
import { AccessibilityInfo, AppState, BackHandler, NativeEventEmitter, NativeModules, Platform } from 'react-native'
import { authorize } from 'react-native-app-auth'
import DeviceInfo from 'react-native-device-info'
import RNFS from 'react-native-fs'
import HapticFeedback from 'react-native-haptic-feedback'
import * as Keychain from 'react-native-keychain'
import { createSound } from 'react-native-nitro-sound'
import { open } from 'react-native-nitro-sqlite'
import notifee from 'react-native-notify-kit'
import * as Permissions from 'react-native-permissions'
import Share from 'react-native-share'
import uuid from 'react-native-uuid'

export const nativeModules = {
  platformName: Platform.OS,
  AccessibilityInfo,
  AppState,
  BackHandler,
  XMLHttpRequest: globalThis.XMLHttpRequest,
  audioSession: NativeModules.AudioSession,
  audioSessionEvents: new NativeEventEmitter(NativeModules.AudioSession),
  authorize,
  createSound,
  deviceInfo: DeviceInfo,
  fileSystem: RNFS,
  haptics: HapticFeedback,
  keychain: Keychain,
  netInfo: NetInfo,
  notifications: notifee,
  openDatabase: open,
  permissions: Permissions,
  share: Share,
  uuid
}
