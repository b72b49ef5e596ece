import { useSelector } from 'react-redux'
import { formatCount } from '#src/common/format.js'
import { Banner, pageBannerStyle } from '#src/components/common/banner.jsx'
import { useAction } from '#src/hooks/use-action.js'
import { useServices } from '#src/hooks/use-services.js'

/** The account problems that hold every transfer. */
export function DriveBanners () {
  const { driveAccount } = useServices()
  const runAction = useAction()
  const { status, email, heldJobCount } = useSelector(state => state.driveAccount)

  if (status === 'reconnectRequired') {
    return (
      <Banner
        style={pageBannerStyle}
        message='Cuemark has lost access to your Drive. Uploads continue once you sign in again.'
        actions={[{ label: 'Reconnect Google Drive', onPress: () => runAction(driveAccount.connect) }]}
      />
    )
  }

  if (status !== 'connected' || heldJobCount === 0) return null

  return (
    <Banner
      style={pageBannerStyle}
      message={`You queued ${formatCount(heldJobCount, 'upload')} for another account. Send to ${email} instead?`}
      actions={[
        { label: 'Send', onPress: () => runAction(driveAccount.confirmHeldJobs) },
        { label: 'Don’t send', onPress: () => runAction(driveAccount.cancelHeldJobs) }
      ]}
    />
  )
}
