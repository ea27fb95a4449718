// For Jest. Metro applies the same preset by default.
module.exports = { presets: ['babel-preset-expo'] };
