import { useSelector } from 'react-redux'
import { useAction } from '#src/hooks/use-action.js'
import { useServices } from '#src/hooks/use-services.js'

/** Returns the `label`, `icon` and `onPress` of the Play or Pause button. */
export function usePlayToggle () {
  const { player } = useServices()
  const runAction = useAction()
  const isPlaying = useSelector(state => state.player.status === 'playing')

  return isPlaying
    ? { label: 'Pause', icon: 'pause', onPress: () => runAction(player.pause) }
    : { label: 'Play', icon: 'play', onPress: () => runAction(player.play, 'This recording couldn’t be played.') }
}
