import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { formatDuration } from '#src/common/format.js'
import { IconButton } from '#src/components/common/button.jsx'
import { DisplayPanel } from '#src/components/common/display-panel.jsx'
import { Row } from '#src/components/common/row.jsx'
import { Text } from '#src/components/common/text.jsx'
import { Touchable } from '#src/components/common/touchable.jsx'
import { useRecording } from '#src/hooks/use-recording.js'
import { useIsScreenFocused } from '#src/hooks/use-screen-focus.js'
import { useAction } from '#src/hooks/use-action.js'
import { useServices } from '#src/hooks/use-services.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { getPlayerPath } from '#src/routes.js'
import { MIN_TOUCH_SIZE, spacing } from '#src/styles/spacing.js'
import { usePlayToggle } from './use-play-toggle.js'

// On a covered screen the selectors return a constant, so position updates render nothing there.
function useVisiblePosition (select) {
  const isFocused = useIsScreenFocused()
  return useSelector(state => select(isFocused ? state.player.positionMs : 0, state.player.durationMs))
}

function ProgressLine () {
  const { colors } = useTheme()
  const percent = useVisiblePosition((positionMs, durationMs) => Math.round(400 * positionMs / Math.max(durationMs, 1)) / 4)
  return <View style={[styles.progress, { width: `${percent}%`, backgroundColor: colors.accent }]} />
}

function PositionText () {
  return <Text variant='secondary' color='textSecondary'>{useVisiblePosition(formatDuration)}</Text>
}

function MiniPlayerBar ({ recordingId }) {
  const { player } = useServices()
  const runAction = useAction()
  const navigate = useNavigate()
  const playToggle = usePlayToggle()
  const name = useRecording(recordingId)?.name

  return (
    <DisplayPanel>
      <ProgressLine />
      <Row gap={0} style={styles.bar}>
        <IconButton {...playToggle} />
        <Touchable aria-label={`Open player, ${name}`} style={styles.summary} onPress={() => navigate(getPlayerPath(recordingId))}>
          <Text numberOfLines={1} style={styles.name}>{name}</Text>
          <PositionText />
        </Touchable>
        <IconButton label='Close player' icon='close' size={20} onPress={() => runAction(player.stop)} />
      </Row>
    </DisplayPanel>
  )
}

export function MiniPlayer () {
  const recordingId = useSelector(({ player }) => player.hasStarted ? player.recordingId : null)
  return recordingId && <MiniPlayerBar recordingId={recordingId} />
}

const styles = StyleSheet.create({
  progress: { height: 2 },
  bar: { paddingHorizontal: spacing.xs, paddingBottom: 2 },
  summary: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingLeft: spacing.xs, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 }
})
