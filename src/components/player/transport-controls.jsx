import { StyleSheet } from 'react-native'
import { IconButton } from '#src/components/common/button.jsx'
import { Icon } from '#src/components/common/icon.jsx'
import { Row } from '#src/components/common/row.jsx'
import { Touchable } from '#src/components/common/touchable.jsx'
import { useAction } from '#src/hooks/use-action.js'
import { useServices } from '#src/hooks/use-services.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { SKIP_MS } from '#src/player/transport.js'
import { usePlayToggle } from './use-play-toggle.js'

export function TransportControls ({ hasMarkers }) {
  const { colors } = useTheme()
  const { player } = useServices()
  const runAction = useAction()
  const { label, icon, onPress } = usePlayToggle()

  return (
    <Row spread gap={0}>
      <IconButton label='Previous marker' icon='skip-previous-outline' size={28} disabled={!hasMarkers} onPress={() => runAction(player.seekToPreviousMarker)} />
      <IconButton label='Back 15 seconds' icon='rewind-15' size={32} onPress={() => runAction(() => player.skip(-SKIP_MS))} />
      <Touchable aria-label={label} isFilled style={[styles.play, { backgroundColor: colors.accent }]} onPress={onPress}>
        <Icon name={icon} size={32} color='textOnAccent' />
      </Touchable>
      <IconButton label='Forward 15 seconds' icon='fast-forward-15' size={32} onPress={() => runAction(() => player.skip(SKIP_MS))} />
      <IconButton label='Next marker' icon='skip-next-outline' size={28} disabled={!hasMarkers} onPress={() => runAction(player.seekToNextMarker)} />
    </Row>
  )
}

const styles = StyleSheet.create({
  play: { width: 60, height: 60, borderRadius: 30, alignItems: 'center', justifyContent: 'center' }
})
