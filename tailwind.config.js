const TOKENS = ['ground', 'surface', 'ink', 'soft', 'accent', 'on-accent', 'line', 'danger'];
const STEPS = [0, 0.5, 1, 1.5, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32];

module.exports = {
  content: ['./app/**/*.{ts,tsx}', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Otherwise every element carries fifty unused variables, which slows each frame in a browser.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    // Points, not rem: a larger text size must grow the text and leave the margins alone.
    spacing: { px: '1px', ...Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])) },
    borderRadius: { none: '0px', DEFAULT: '4px', lg: '8px', xl: '12px', full: '9999px' },
    extend: { colors: Object.fromEntries(TOKENS.map((name) => [name, `var(--${name})`])) }
  }
};
