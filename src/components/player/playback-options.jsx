import { useSelector } from 'react-redux'
import { formatDuration } from '#src/common/format.js'
import { Button, ButtonRow, growStyle } from '#src/components/common/button.jsx'
import { MenuSheet } from '#src/components/common/menu-sheet.jsx'
import { Row } from '#src/components/common/row.jsx'
import { Text } from '#src/components/common/text.jsx'
import { useAction } from '#src/hooks/use-action.js'
import { useServices } from '#src/hooks/use-services.js'
import { useShowSheet } from '#src/hooks/use-sheet.js'
import { PLAYBACK_SPEEDS } from '#src/player/player.js'
import { selectPlayerState } from '#src/store/selectors.js'
import { SaveClipSheet } from './task-sheets.jsx'

function ToggleButton ({ isOn, ...props }) {
  return <Button role='switch' aria-checked={isOn} variant={isOn ? 'primary' : 'outline'} style={growStyle} {...props} />
}

function TimeSaved () {
  const savedTime = useSelector(state => formatDuration(state.player.savedMs))
  return <Text variant='caption' color='textSecondary'>{savedTime} of silence skipped</Text>
}

export function PlaybackOptions ({ recordingId }) {
  const { player } = useServices()
  const runAction = useAction()
  const showSheet = useShowSheet()
  const speed = useSelector(state => state.player.speed)
  const loop = useSelector(state => selectPlayerState(state, recordingId)?.loop ?? null)
  const isSkippingSilence = useSelector(state => state.player.isSkippingSilence)

  const speedOptions = PLAYBACK_SPEEDS.map(value => ({ label: `${value}×`, isChecked: value === speed, onPress: () => player.setSpeed(value) }))

  return (
    <>
      <ButtonRow>
        <Button label={`${speed}×`} aria-label={`Speed ${speed}×`} style={growStyle} onPress={() => showSheet(<MenuSheet title='Speed' options={speedOptions} />)} />
        <ToggleButton label='Loop' isOn={loop !== null} onPress={() => runAction(player.toggleLoop)} />
        <ToggleButton label='Skip silence' isOn={isSkippingSilence} onPress={() => runAction(() => player.setSkipSilence(!isSkippingSilence))} />
      </ButtonRow>
      {loop && (
        <Row wrap spread>
          <Text variant='secondary' color='textAccent'>{formatDuration(loop.startMs)} to {formatDuration(loop.endMs)}</Text>
          <Button label='Save clip' icon='content-cut' onPress={() => showSheet(<SaveClipSheet recordingId={recordingId} span={loop} />)} />
        </Row>
      )}
      {isSkippingSilence && <TimeSaved />}
    </>
  )
}
