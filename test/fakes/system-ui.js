/** Android's back button and the screen reader, and the stand-ins for BackHandler and AccessibilityInfo. */
export function createFakeSystemUi () {
  const announcements = []
  let backListeners = []

  return {
    /** The messages sent to the screen reader. */
    announcements,

    /** Calls the newest listener first. Returns false if none handled the press, in which case Android leaves the app. */
    pressBack: () => [...backListeners].reverse().some(listener => listener()),

    createModules (appProcess) {
      appProcess.onKill(() => { backListeners = [] })

      return {
        BackHandler: {
          addEventListener (eventName, listener) {
            const boundListener = appProcess.bindListener(listener)
            backListeners.push(boundListener)
            return { remove () { backListeners = backListeners.filter(other => other !== boundListener) } }
          }
        },
        AccessibilityInfo: {
          announceForAccessibility: appProcess.bindListener(message => { announcements.push(message) }),
          sendAccessibilityEvent () {}
        }
      }
    }
  }
}
