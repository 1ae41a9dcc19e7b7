// In a browser a class name goes straight to the element (see primitives.web.tsx), so only phones need NativeWind's runtime.
module.exports = (api) =>
  api.caller((caller) => caller?.platform === 'web')
    ? { presets: ['babel-preset-expo'] }
    : { presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'] }
