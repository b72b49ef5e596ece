import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Icon } from '#src/components/common/icon.jsx'
import { Text } from '#src/components/common/text.jsx'
import { Touchable } from '#src/components/common/touchable.jsx'
import { useAction } from '#src/hooks/use-action.js'
import { useAddMarker } from '#src/hooks/use-add-marker.js'
import { useServices } from '#src/hooks/use-services.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { spacing } from '#src/styles/spacing.js'

const COMPACT_WINDOW_HEIGHT = 640

function Control ({ label, icon, fill, isRound = false, ...props }) {
  const { colors } = useTheme()
  const scale = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? 0.8 : 1
  const size = (isRound ? 92 : 64) * scale
  const shapeStyle = { width: size, height: size, borderRadius: isRound ? size / 2 : 0, borderColor: colors[fill ?? 'accent'], backgroundColor: colors[fill] }

  return (
    <Touchable aria-label={label} isFilled style={styles.control} {...props}>
      <View style={[styles.shape, shapeStyle]}>
        <Icon name={icon} size={isRound ? 36 : 28} color={fill ? 'textOnAccent' : 'text'} />
      </View>
      <Text variant='label'>{label}</Text>
    </Touchable>
  )
}

export function RecorderControls ({ status }) {
  const { recorder } = useServices()
  const runAction = useAction()
  const addMarker = useAddMarker(recorder)
  const isCapturing = status === 'recording' || status === 'paused'
  const hasSaveFailed = status === 'saveFailed'

  return (
    <View style={styles.controls}>
      {status === 'paused'
        ? <Control label='Resume' icon='microphone' fill='warning' onPress={() => runAction(recorder.resume)} />
        : <Control label='Pause' icon='pause' disabled={!isCapturing} onPress={() => runAction(recorder.pause)} />}
      <Control label='Marker' icon='bookmark-plus' fill='textAccent' isRound disabled={!isCapturing} onPress={addMarker} />
      <Control
        label={hasSaveFailed ? 'Save' : 'Stop'}
        icon={hasSaveFailed ? 'content-save-outline' : 'stop'}
        fill='accent'
        disabled={!isCapturing && !hasSaveFailed}
        onPress={() => runAction(recorder.stop)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  control: { flex: 1, alignItems: 'center', gap: 6 },
  shape: { borderWidth: 1, alignItems: 'center', justifyContent: 'center' }
})
