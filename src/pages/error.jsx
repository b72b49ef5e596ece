import { getUserMessage } from '#src/common/user-error.js'
import { EmptyState } from '#src/components/common/empty-state.jsx'
import { Page, PageScrollView } from '#src/components/layout/page.jsx'

function ErrorPage (props) {
  return <Page><PageScrollView><EmptyState {...props} /></PageScrollView></Page>
}

export function DatabaseErrorPage ({ error, onRetry }) {
  return (
    <ErrorPage
      icon='database-alert-outline'
      title='Can’t open the library'
      message={getUserMessage(error, 'Nothing was changed or deleted. Free some space or restart the phone, then try again. Deleting the app would delete your recordings.')}
      action={{ label: 'Try again', variant: 'primary', onPress: onRetry }}
    />
  )
}

export function RenderErrorPage ({ resetErrorBoundary }) {
  return (
    <ErrorPage
      icon='alert-circle-outline'
      title='This screen failed'
      message='Your recordings are safe. If you were recording, that continues.'
      action={{ label: 'Back to Library', variant: 'primary', onPress: () => resetErrorBoundary() }}
    />
  )
}
