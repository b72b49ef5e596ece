import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { formatBytes, formatCount } from '#src/common/format.js'
import { Banner, pageBannerStyle } from '#src/components/common/banner.jsx'
import { ConfirmSheet } from '#src/components/common/confirm-sheet.jsx'
import { ProgressBar } from '#src/components/common/segment-bar.jsx'
import { useAction } from '#src/hooks/use-action.js'
import { useServices } from '#src/hooks/use-services.js'
import { useShowSheet } from '#src/hooks/use-sheet.js'
import { getPlayerPath } from '#src/routes.js'

function UnreadableBanner ({ item }) {
  const { recovery, sharing } = useServices()
  const runAction = useAction()
  const showSheet = useShowSheet()

  const confirmDelete = () => showSheet(
    <ConfirmSheet
      title='Delete this audio?'
      message='This is the only copy. Share it first if you want to try another app on it.'
      confirmLabel='Delete audio'
      isDestructive
      onConfirm={() => recovery.deleteUnreadable(item.recordingId)}
    />
  )

  return (
    <Banner
      style={pageBannerStyle}
      message={`Cuemark can’t read some audio from “${item.name}”. It is kept, and another app may open it.`}
      actions={[{ label: 'Share', onPress: () => runAction(() => sharing.shareSegments(item)) }, { label: 'Delete', onPress: confirmDelete }]}
    />
  )
}

/** What became of recordings that were open when the app last ended. */
export function RecoveryBanners () {
  const { recovery } = useServices()
  const runAction = useAction()
  const navigate = useNavigate()
  const { progress, recoveredIds, missingBytes, failedCount, unreadable } = useSelector(state => state.recovery)
  const retryActions = [{ label: 'Try again', onPress: () => runAction(recovery.retry) }]

  function openRecovered () {
    navigate(getPlayerPath(recoveredIds.at(-1)))
    recovery.dismissRecovered()
  }

  return (
    <>
      {progress !== null && (
        <Banner style={pageBannerStyle} tone='info' message='Saving a recording that was cut off…'>
          <ProgressBar label='Recovery' fraction={progress} />
        </Banner>
      )}
      {recoveredIds.length > 0 && (
        <Banner
          style={pageBannerStyle}
          tone='info'
          message={`Cuemark closed while recording. It recovered ${formatCount(recoveredIds.length, 'recording')}, markers included.`}
          actions={[{ label: 'Listen', onPress: openRecovered }]}
          onDismiss={() => recovery.dismissRecovered()}
        />
      )}
      {missingBytes > 0 && (
        <Banner style={pageBannerStyle} message={`A recording that was cut off is safe, but needs room to be saved. Free ${formatBytes(missingBytes)}, then try again.`} actions={retryActions} />
      )}
      {failedCount > 0 && <Banner style={pageBannerStyle} message='A recording that was cut off couldn’t be saved yet. Its audio is kept.' actions={retryActions} />}
      {unreadable.map(item => <UnreadableBanner key={item.recordingId} item={item} />)}
    </>
  )
}
