import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Banner } from '#src/components/common/banner.jsx'
import { useAction } from '#src/hooks/use-action.js'
import { useServices } from '#src/hooks/use-services.js'
import { spacing } from '#src/styles/spacing.js'

/** Shown in the first Player that ever opens, which follows the first save. */
export function BackupNotice () {
  const { settings } = useServices()
  const runAction = useAction()
  const [isVisible, setIsVisible] = useState(() => !settings.getSettings().hasSeenBackupNotice)

  useEffect(() => {
    if (isVisible) runAction(() => settings.updateSettings({ hasSeenBackupNotice: true }))
  }, [isVisible, settings, runAction])

  return isVisible && (
    <Banner
      style={styles.banner}
      tone='info'
      message='Recordings are not in this phone’s cloud backup. Upload one, and Google Drive keeps a copy.'
      onDismiss={() => setIsVisible(false)}
    />
  )
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.base, marginBottom: spacing.md }
})
