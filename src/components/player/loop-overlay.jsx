import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { formatDuration } from '#src/common/format.js'
import { clamp } from '#src/common/math.js'
import { Icon } from '#src/components/common/icon.jsx'
import { useAction } from '#src/hooks/use-action.js'
import { useServices } from '#src/hooks/use-services.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { MIN_SPAN_MS } from '#src/player/loop.js'
import { MIN_TOUCH_SIZE } from '#src/styles/spacing.js'
import { Adjustable } from './adjustable.jsx'

const KEYBOARD_STEP_MS = 1000
const GRIP_WIDTH = 14

function LoopHandle ({ label, valueMs, durationMs, x, msPerPoint, isStart, onChange, onCommit }) {
  const { colors } = useTheme()
  const dragStartMs = useRef(0)

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => { dragStartMs.current = valueMs })
    .onUpdate(({ translationX }) => onChange(dragStartMs.current + translationX * msPerPoint))
    .onEnd(({ translationX }) => onCommit(dragStartMs.current + translationX * msPerPoint))

  // The two handles are at different heights, so both can be reached on a short loop.
  const position = isStart ? { top: 0 } : { bottom: 0 }

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={[styles.handle, position, { left: x - MIN_TOUCH_SIZE / 2 }]}>
        <Adjustable label={label} valueMs={valueMs} durationMs={durationMs} text={formatDuration(valueMs)} style={styles.target} onStep={direction => onCommit(valueMs + direction * KEYBOARD_STEP_MS)}>
          <View style={[styles.grip, { backgroundColor: colors.textAccent }]}>
            <Icon name={isStart ? 'chevron-right' : 'chevron-left'} size={GRIP_WIDTH} color='textOnAccent' />
          </View>
        </Adjustable>
      </View>
    </GestureDetector>
  )
}

/** The loop's span over the waveform, with a handle at each end that is inside the viewport. */
export function LoopOverlay ({ loop, durationMs, startMs, endMs, width, top, onDragChange }) {
  const { colors } = useTheme()
  const { player } = useServices()
  const runAction = useAction()
  const [draggedLoop, setDraggedLoop] = useState(null)
  const shownLoop = draggedLoop ?? loop
  const msPerPoint = (endMs - startMs) / width
  const getX = positionMs => clamp((positionMs - startMs) / msPerPoint, 0, width)

  const moveEdge = {
    startMs: valueMs => ({ ...loop, startMs: Math.round(clamp(valueMs, startMs, loop.endMs - MIN_SPAN_MS)) }),
    endMs: valueMs => ({ ...loop, endMs: Math.round(clamp(valueMs, loop.startMs + MIN_SPAN_MS, endMs)) })
  }

  function updateDrag (nextLoop) {
    setDraggedLoop(nextLoop)
    onDragChange(nextLoop !== null)
  }

  const renderHandle = (edge, label) => shownLoop[edge] >= startMs && shownLoop[edge] <= endMs && (
    <LoopHandle
      label={label}
      valueMs={shownLoop[edge]}
      durationMs={durationMs}
      x={getX(shownLoop[edge])}
      msPerPoint={msPerPoint}
      isStart={edge === 'startMs'}
      onChange={valueMs => updateDrag(moveEdge[edge](valueMs))}
      onCommit={async valueMs => {
        await runAction(() => player.setLoop(moveEdge[edge](valueMs)))
        updateDrag(null)
      }}
    />
  )

  const left = getX(shownLoop.startMs)
  return (
    <View style={[styles.overlay, { top }]}>
      <View style={[styles.span, { left, width: getX(shownLoop.endMs) - left, backgroundColor: colors.textAccent }]} />
      {renderHandle('startMs', 'Loop start')}
      {renderHandle('endMs', 'Loop end')}
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  span: { position: 'absolute', top: 0, bottom: 0, opacity: 0.16, pointerEvents: 'none' },
  handle: { position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  grip: { width: GRIP_WIDTH, height: 28, justifyContent: 'center' }
})
