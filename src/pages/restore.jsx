import { useEffect } from 'react'
import { useSelector } from 'react-redux'
import { EmptyState, LoadingState } from '#src/components/common/empty-state.jsx'
import { Header } from '#src/components/layout/header.jsx'
import { Page, PageScrollView } from '#src/components/layout/page.jsx'
import { MiniPlayer } from '#src/components/player/mini-player.jsx'
import { RestoreList } from '#src/components/restore/restore-list.jsx'
import { useAction } from '#src/hooks/use-action.js'
import { useServices } from '#src/hooks/use-services.js'

function RestorePlaceholder ({ accountStatus }) {
  const { driveAccount, restore } = useServices()
  const runAction = useAction()
  const { status, errorMessage } = useSelector(state => state.restore)

  if (accountStatus === 'connecting') return <LoadingState message='Connecting to Google Drive' />

  if (accountStatus !== 'connected') {
    return (
      <EmptyState
        icon='cloud-off-outline'
        title='Not connected'
        message='Sign in to the Google account that holds your recordings.'
        action={{ label: accountStatus === 'reconnectRequired' ? 'Reconnect Google Drive' : 'Connect Google Drive', variant: 'primary', onPress: () => runAction(driveAccount.connect) }}
      />
    )
  }

  if (status === 'failed') return <EmptyState icon='cloud-alert-outline' title='Can’t reach Drive' message={errorMessage} action={{ label: 'Try again', onPress: restore.loadItems }} />
  if (status === 'loaded') return <EmptyState icon='cloud-check-outline' title='Nothing to restore' message='Every Cuemark recording on this Drive is already on this phone.' />
  return <LoadingState message='Looking for recordings on Drive' />
}

export function RestorePage () {
  const { restore } = useServices()
  const accountStatus = useSelector(state => state.driveAccount.status)
  const items = useSelector(state => state.restore.items)
  const isConnected = accountStatus === 'connected'

  useEffect(() => {
    if (isConnected) restore.loadItems()
  }, [isConnected, restore])

  return (
    <Page>
      <Header title='Restore' />
      {isConnected && items.length > 0 ? <RestoreList items={items} /> : <PageScrollView><RestorePlaceholder accountStatus={accountStatus} /></PageScrollView>}
      <MiniPlayer />
    </Page>
  )
}
