import { memo, useId, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, Pattern, RadialGradient, Rect, Stop } from 'react-native-svg'
import { ThemeContext } from '#src/hooks/use-theme.js'
import { displayTheme } from '#src/styles/themes.js'

const { colors } = displayTheme

const PanelBackground = memo(function PanelBackground () {
  const id = useId()
  // A native Rect caches its path, so one with a percent size does not follow a panel that grows.
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 })

  return (
    <View aria-hidden style={styles.background} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Svg width='100%' height='100%'>
        <Defs>
          <RadialGradient id={`gradient${id}`} cx='50%' cy='38%' r='80%'>
            <Stop offset='0' stopColor={colors.backgroundSecondary} />
            <Stop offset='0.55' stopColor={colors.background} />
            <Stop offset='1' stopColor={colors.backgroundEdge} />
          </RadialGradient>
          <Pattern id={`scanlines${id}`} width={48} height={3} patternUnits='userSpaceOnUse'>
            <Rect width={48} height={1} fill={colors.scanline} />
          </Pattern>
        </Defs>
        <Rect width={width} height={height} fill={`url(#gradient${id})`} />
        <Rect width={width} height={height} fill={`url(#scanlines${id})`} />
      </Svg>
    </View>
  )
})

/** The surface of whatever is live. Its children read the display theme. */
export function DisplayPanel ({ style, children }) {
  return (
    <ThemeContext value={displayTheme}>
      <View style={[styles.panel, style]}>
        <PanelBackground />
        {children}
      </View>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.background },
  background: { ...StyleSheet.absoluteFill, pointerEvents: 'none' }
})
