import { StyleSheet, View } from 'react-native'
import { useAnnouncement } from '#src/hooks/use-announcement.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { spacing } from '#src/styles/spacing.js'
import { Button, ButtonRow, IconButton } from './button.jsx'
import { Row } from './row.jsx'
import { Text } from './text.jsx'

const TONE_COLORS = {
  info: { text: 'text', border: 'border' },
  warning: { text: 'warning', border: 'warning' },
  error: { text: 'error', border: 'error' }
}

/** A standing message. `actions` is `[{ label, onPress }]`. */
export function Banner ({ message, tone = 'warning', actions = [], onDismiss, children, style }) {
  const { colors } = useTheme()
  const { text, border } = TONE_COLORS[tone]
  useAnnouncement(message)

  return (
    <View style={[styles.banner, { borderColor: colors[border] }, style]}>
      <Row>
        <Text variant='secondary' color={text} style={styles.message}>{message}</Text>
        {onDismiss && <View style={styles.dismiss}><IconButton label='Dismiss' icon='close' size={20} onPress={onDismiss} /></View>}
      </Row>
      {children}
      {actions.length > 0 && <ButtonRow>{actions.map(action => <Button key={action.label} {...action} />)}</ButtonRow>}
    </View>
  )
}

/** The margins of a banner at the top of a list or a page. */
export const pageBannerStyle = { marginHorizontal: spacing.base, marginTop: spacing.sm }

const styles = StyleSheet.create({
  banner: { borderWidth: 1, padding: spacing.md, gap: spacing.sm },
  message: { flex: 1 },
  dismiss: { margin: -spacing.sm }
})
