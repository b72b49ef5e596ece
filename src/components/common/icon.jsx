import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'
import { useTheme } from '#src/hooks/use-theme.js'

/** Decorative: the enclosing control provides the accessible name. */
export function Icon ({ name, size = 24, color = 'text' }) {
  const { colors } = useTheme()
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />
}
