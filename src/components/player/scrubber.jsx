// The times, the waveform and the slider over it: the only part of the Player that renders on each position update.

import { useMemo, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Svg from 'react-native-svg'
import { useSelector } from 'react-redux'
import { formatDuration } from '#src/common/format.js'
import { clamp } from '#src/common/math.js'
import { Row } from '#src/components/common/row.jsx'
import { Text } from '#src/components/common/text.jsx'
import { FLAG_HEIGHT, MarkerFlags } from '#src/components/waveform/marker-flags.jsx'
import { Playhead, PLAYHEAD_HANDLE_SIZE } from '#src/components/waveform/playhead.jsx'
import { useAction } from '#src/hooks/use-action.js'
import { useServices } from '#src/hooks/use-services.js'
import { SKIP_MS } from '#src/player/transport.js'
import { selectPlayerState, selectPositionMs } from '#src/store/selectors.js'
import { spacing } from '#src/styles/spacing.js'
import { Adjustable } from './adjustable.jsx'
import { LoopOverlay } from './loop-overlay.jsx'
import { BAR_PITCH, PlayerWaveform } from './player-waveform.jsx'
import { SliderOverlay } from './slider-overlay.jsx'
import { followPlayhead } from './viewport.js'

const HEIGHT = 112
const BARS_TOP = FLAG_HEIGHT + spacing.xs
const BARS_HEIGHT = HEIGHT - BARS_TOP - PLAYHEAD_HANDLE_SIZE
// The page margin and the panel padding, on both sides.
const HORIZONTAL_INSET = 2 * (spacing.base + spacing.md)

export function Scrubber ({ recording, markers, spanMs }) {
  const { durationMs, overview } = recording
  const { player } = useServices()
  const runAction = useAction()
  const width = useWindowDimensions().width - HORIZONTAL_INSET
  const playerPositionMs = useSelector(state => selectPositionMs(state, recording))
  const levels = useSelector(state => selectPlayerState(state, recording.id)?.levels)
  const loop = useSelector(state => selectPlayerState(state, recording.id)?.loop)
  const [dragPositionMs, setDragPositionMs] = useState(null)
  const [isDraggingLoop, setIsDraggingLoop] = useState(false)
  const [previousStartMs, setPreviousStartMs] = useState(0)

  const positionMs = dragPositionMs ?? playerPositionMs
  const isDragging = dragPositionMs !== null || isDraggingLoop
  const startMs = isDragging ? previousStartMs : followPlayhead({ startMs: previousStartMs, spanMs, durationMs, positionMs })
  if (startMs !== previousStartMs) setPreviousStartMs(startMs)

  const endMs = startMs + spanMs
  const fraction = clamp((positionMs - startMs) / spanMs, 0, 1)
  // Subtracts the displayed whole seconds, so that both times add up to the displayed duration.
  const remainingTime = formatDuration(durationMs - Math.floor(positionMs / 1000) * 1000)
  const getPositionMs = value => startMs + value * spanMs
  const flags = useMemo(
    () => <MarkerFlags markers={markers} startMs={startMs} endMs={endMs} width={width} height={BARS_TOP + BARS_HEIGHT} />,
    [markers, startMs, endMs, width]
  )

  async function finishDrag (value) {
    await runAction(() => player.seek(getPositionMs(value)))
    setDragPositionMs(null)
  }

  return (
    <>
      <Row wrap spread style={styles.times}>
        <Text role='timer' variant='timer'>{formatDuration(positionMs)}</Text>
        <Text color='textSecondary' aria-label={`${remainingTime} remaining`}>-{remainingTime}</Text>
      </Row>
      <View>
        <Adjustable
          label='Playback position'
          valueMs={positionMs}
          durationMs={durationMs}
          text={`${formatDuration(positionMs)} of ${formatDuration(durationMs)}`}
          onStep={direction => runAction(() => player.skip(direction * SKIP_MS))}
        >
          <View aria-hidden>
            <Svg width={width} height={HEIGHT}>
              <PlayerWaveform
                overview={overview}
                levels={levels}
                durationMs={durationMs}
                startMs={startMs}
                endMs={endMs}
                playedBarCount={Math.round(fraction * Math.floor(width / BAR_PITCH))}
                width={width}
                top={BARS_TOP}
                height={BARS_HEIGHT}
              />
              {flags}
              <Playhead x={clamp(fraction * width, PLAYHEAD_HANDLE_SIZE / 2, width - PLAYHEAD_HANDLE_SIZE / 2)} top={BARS_TOP} bottom={HEIGHT} />
            </Svg>
            <SliderOverlay
              value={fraction}
              onSlidingStart={() => setDragPositionMs(positionMs)}
              onValueChange={value => setDragPositionMs(getPositionMs(value))}
              onSlidingComplete={finishDrag}
            />
          </View>
        </Adjustable>
        {loop && <LoopOverlay loop={loop} durationMs={durationMs} startMs={startMs} endMs={endMs} width={width} top={BARS_TOP} onDragChange={setIsDraggingLoop} />}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  times: { alignItems: 'baseline' }
})
