import { memo, useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatDuration } from '#src/common/format.js'
import { IconButton } from '#src/components/common/button.jsx'
import { List } from '#src/components/common/list.jsx'
import { SectionLabel } from '#src/components/common/section-label.jsx'
import { Text } from '#src/components/common/text.jsx'
import { Touchable } from '#src/components/common/touchable.jsx'
import { useTheme } from '#src/hooks/use-theme.js'
import { MIN_TOUCH_SIZE, spacing } from '#src/styles/spacing.js'

const MarkerRow = memo(function MarkerRow ({ marker, number, isCurrent, onPress, action }) {
  const { colors } = useTheme()
  const color = isCurrent ? 'textAccent' : 'text'
  const secondaryColor = isCurrent ? color : 'textSecondary'
  const time = formatDuration(marker.positionMs)

  return (
    <View style={[styles.row, { borderColor: colors.divider }, isCurrent && { backgroundColor: colors.backgroundSelected }]}>
      <Touchable aria-label={`${marker.label}, ${time}`} aria-selected={isCurrent} style={styles.summary} onPress={() => onPress(marker)}>
        <View style={[styles.number, { borderColor: isCurrent ? colors.textAccent : colors.border }]}>
          <Text variant='caption' color={color}>{number}</Text>
        </View>
        <Text color={secondaryColor}>{time}</Text>
        <Text color={color} numberOfLines={1} style={styles.label}>{marker.label}</Text>
      </Touchable>
      <IconButton label={`${action.label} ${marker.label}`} icon={action.icon} size={20} color='textSecondary' onPress={() => action.onPress(marker)} />
    </View>
  )
})

/**
 * Fills the rest of a PageScrollView and keeps the marker at `currentIndex` in view.
 * `action` is each row's trailing button: `{ label, icon, onPress(marker) }`.
 */
export function MarkerList ({ markers, currentIndex, emptyMessage, labelVariant, onPress, action }) {
  const listRef = useRef(null)
  const [isLoaded, setIsLoaded] = useState(false)

  useEffect(() => {
    if (isLoaded && currentIndex >= 0) listRef.current?.scrollToIndex({ index: currentIndex, viewPosition: 0.5, animated: false })
  }, [isLoaded, currentIndex])

  return (
    <>
      <SectionLabel variant={labelVariant}>{markers.length > 0 ? `Markers ${markers.length}` : 'Markers'}</SectionLabel>
      {markers.length === 0
        ? <Text variant='secondary' color='textSecondary' style={styles.empty}>{emptyMessage}</Text>
        : (
          <View style={styles.list}>
            <View style={StyleSheet.absoluteFill}>
              <List
                ref={listRef}
                data={markers}
                extraData={currentIndex}
                keyExtractor={marker => marker.id}
                nestedScrollEnabled
                onLoad={() => setIsLoaded(true)}
                renderItem={({ item, index }) => (
                  <MarkerRow marker={item} number={index + 1} isCurrent={index === currentIndex} onPress={onPress} action={action} />
                )}
              />
            </View>
          </View>
          )}
    </>
  )
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, minHeight: 2.5 * MIN_TOUCH_SIZE },
  empty: { paddingHorizontal: spacing.base, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs, borderBottomWidth: 1 },
  summary: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingLeft: spacing.base, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: { minWidth: 20, paddingHorizontal: spacing.xs, borderWidth: 1, alignItems: 'center' },
  label: { flex: 1 }
})
