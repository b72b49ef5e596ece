import { StyleSheet, View } from 'react-native'
import { Icon } from '#src/components/common/icon.jsx'
import { Row } from '#src/components/common/row.jsx'
import { Text } from '#src/components/common/text.jsx'
import { Touchable } from '#src/components/common/touchable.jsx'
import { useTheme } from '#src/hooks/use-theme.js'
import { MIN_TOUCH_SIZE, spacing } from '#src/styles/spacing.js'

/** A label with a control beside it. `canWrap` lets a wide control move to its own line. */
export function SettingRow ({ label, detail, canWrap = false, children }) {
  return (
    <Row spread wrap={canWrap} style={styles.row}>
      <View style={styles.label}>
        {typeof label === 'string' ? <Text>{label}</Text> : label}
        {detail ? <Text variant='caption' color='textSecondary'>{detail}</Text> : null}
      </View>
      {children}
    </Row>
  )
}

export function SwitchRow ({ label, detail, isOn, onChange }) {
  const { colors } = useTheme()
  const trackStyle = isOn
    ? { backgroundColor: colors.toggleActive, borderColor: colors.toggleActive, alignItems: 'flex-end' }
    : { borderColor: colors.textSecondary }

  return (
    <Touchable role='switch' aria-label={label} aria-checked={isOn} accessibilityHint={detail} onPress={() => onChange(!isOn)}>
      <SettingRow label={label} detail={detail}>
        <View style={[styles.track, trackStyle]}>
          <View style={[styles.thumb, { backgroundColor: isOn ? colors.textInverse : colors.textSecondary }]} />
        </View>
      </SettingRow>
    </Touchable>
  )
}

/** `options` is `[{ label, value }]`. */
export function ChoiceRow ({ label, options, value, onChange }) {
  const { colors } = useTheme()
  return (
    <SettingRow label={label} canWrap>
      <View role='radiogroup' aria-label={label} style={[styles.choices, { borderColor: colors.border }]}>
        {options.map(option => {
          const isChecked = option.value === value
          return (
            <Touchable
              key={option.value}
              role='radio'
              aria-label={option.label}
              aria-checked={isChecked}
              isFilled={isChecked}
              style={[styles.choice, isChecked && { backgroundColor: colors.toggleActive }]}
              onPress={() => onChange(option.value)}
            >
              <Text variant='secondary' color={isChecked ? 'textInverse' : 'text'}>{option.label}</Text>
            </Touchable>
          )
        })}
      </View>
    </SettingRow>
  )
}

export function LinkRow ({ label, count = 0, ...props }) {
  return (
    <Touchable aria-label={count > 0 ? `${label}, ${count}` : label} {...props}>
      <SettingRow label={label}>
        <Row gap={0}>
          {count > 0 && <Text color='textSecondary'>{count}</Text>}
          <Icon name='chevron-right' size={22} color='textSecondary' />
        </Row>
      </SettingRow>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 54, paddingVertical: 6, rowGap: spacing.xs },
  label: { flexShrink: 1 },
  track: { width: 46, height: 26, padding: 3, borderWidth: 1, justifyContent: 'center' },
  thumb: { width: 18, height: 18 },
  choices: { flexDirection: 'row', flexShrink: 1, borderWidth: 1 },
  choice: { minWidth: 82, minHeight: MIN_TOUCH_SIZE - 2, flexShrink: 1, paddingHorizontal: 6, alignItems: 'center', justifyContent: 'center' }
})
