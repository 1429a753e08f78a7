const { DAY_PALETTE } = require('./utils/palettes');

module.exports = {
  // The `content` paths are absolute because `npm run dev:phone` runs in dev/: NativeWind finds its
  // native stylesheet only if the working directory is Metro's project root.
  content: ['App.js', 'screens/**/*.js', 'components/**/*.js'].map(
    (glob) => `${__dirname}/${glob}`
  ),
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    // `colors` replaces Tailwind's defaults, so every colour class reads the active palette.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(DAY_PALETTE).map((name) => [name, `var(--${name})`])),
    },
    fontFamily: { regular: ['Inter_400Regular'], strong: ['Inter_600SemiBold'] },
    extend: {
      borderRadius: { card: '16px', sheet: '20px' },
      borderWidth: { hairline: '0.5px' },
    },
  },
};
