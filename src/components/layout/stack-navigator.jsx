// React Router renders one location at a time. This keeps the earlier ones mounted under it, so that
// they keep their scroll position and show during a transition or an edge swipe.

import { memo, useCallback, useEffect, useLayoutEffect, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useLocation, useNavigate, useNavigationType, useRoutes } from 'react-router-native'
import { useBackButton } from '#src/hooks/use-back-button.js'
import { useServices } from '#src/hooks/use-services.js'
import { createScreenStack, endScreenSlide, updateScreenStack } from './screen-stack.js'
import { StackScreen } from './stack-screen.jsx'
import { TouchBlocker } from './touch-blocker.jsx'

const RouteElement = memo(function RouteElement ({ routes, location }) {
  return useRoutes(routes, location)
})

export function StackNavigator ({ routes, modalPaths }) {
  const { platformName } = useServices()
  const location = useLocation()
  const navigationType = useNavigationType()
  const navigate = useNavigate()
  const [stack, setStack] = useState(() => createScreenStack(location))
  const { locations, leavingLocation, enteringKey } = stack

  // Not an update during render: React can discard that one and apply endSlide to the previous stack,
  // which would leave TouchBlocker mounted. Queued updates keep their order.
  useLayoutEffect(() => setStack(current => updateScreenStack(current, location, navigationType)), [location, navigationType])

  const goBack = useCallback(() => navigate(-1), [navigate])
  const endSlide = useCallback((locationKey, hasLeft) => setStack(current => endScreenSlide(current, locationKey, hasLeft)), [])
  const canGoBack = locations.length > 1
  const isModal = ({ pathname }) => modalPaths.includes(pathname)

  // A modal screen handles the back button itself.
  useBackButton(canGoBack && !isModal(location), goBack)
  useEffect(() => Keyboard.dismiss(), [location.key])

  return (
    <View style={styles.stack}>
      {[...locations, leavingLocation].filter(Boolean).map(screenLocation => {
        const isFocused = screenLocation.key === location.key
        return (
          <StackScreen
            key={screenLocation.key}
            locationKey={screenLocation.key}
            isFocused={isFocused}
            isEntering={screenLocation.key === enteringKey}
            isLeaving={screenLocation === leavingLocation}
            isModal={isModal(screenLocation)}
            canSwipeBack={platformName === 'ios' && isFocused && canGoBack && !isModal(screenLocation)}
            onSwipeBack={goBack}
            onSlideEnd={endSlide}
          >
            <RouteElement routes={routes} location={screenLocation} />
          </StackScreen>
        )
      })}
      {(enteringKey !== null || leavingLocation !== null) && <TouchBlocker />}
    </View>
  )
}

const styles = StyleSheet.create({
  stack: { flex: 1, overflow: 'hidden' }
})
