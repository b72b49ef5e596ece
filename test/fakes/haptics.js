/** Stand-in for react-native-haptic-feedback. */
export function createFakeHaptics () {
  const triggeredTypes = []

  return {
    triggeredTypes,
    createModule: appProcess => ({ trigger: appProcess.bindListener(type => { triggeredTypes.push(type) }) })
  }
}
