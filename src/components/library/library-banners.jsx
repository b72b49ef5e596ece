import { ScrollView, StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { formatBytes } from '#src/common/format.js'
import { Banner, pageBannerStyle } from '#src/components/common/banner.jsx'
import { DriveBanners } from '#src/components/upload/drive-banners.jsx'
import { useAction } from '#src/hooks/use-action.js'
import { useServices } from '#src/hooks/use-services.js'
import { RecoveryBanners } from './recovery-banners.jsx'

/** Stays above the list, so that a problem is visible at any scroll position. */
export function LibraryBanners () {
  const { recorder } = useServices()
  const runAction = useAction()
  const saveProblem = useSelector(state => state.recorder.status === 'saveFailed' ? state.recorder.problem : null)
  const { isSpaceLow, availableBytes } = useSelector(state => state.readiness)
  const isSearching = useSelector(state => state.library.isSearching)

  // Banners would push the results under the keyboard.
  if (isSearching) return null

  return (
    <ScrollView alwaysBounceVertical={false} style={styles.banners}>
      {saveProblem && <Banner style={pageBannerStyle} message={saveProblem.message} actions={[{ label: 'Save recording', onPress: () => runAction(recorder.stop) }]} />}
      <RecoveryBanners />
      {isSpaceLow && (
        <Banner style={pageBannerStyle} message={`Only ${formatBytes(availableBytes)} is free. A recording stops and saves itself when the phone is almost full.`} />
      )}
      <DriveBanners />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  banners: { flexGrow: 0, flexShrink: 0, maxHeight: '40%' }
})
