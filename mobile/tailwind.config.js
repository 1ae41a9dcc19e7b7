const { colors, radii, spacing } = require('@lapis/theme')

const inPixels = (values) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]))

module.exports = {
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  content: ['./app/**/*.tsx', './src/**/*.tsx'],
  // These replace Tailwind's scales, so a value that is not in the theme has no class.
  theme: { colors, spacing: inPixels(spacing), borderRadius: inPixels(radii) },
}
