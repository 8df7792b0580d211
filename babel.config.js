module.exports = (api) => ({
  presets: [
    // Jest names no engine, and would get the slower code for old ones instead of what the phones run.
    ['babel-preset-expo', api.env('test') ? { unstable_transformProfile: 'hermes-stable' } : {}],
  ],
});
