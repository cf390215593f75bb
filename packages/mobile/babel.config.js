// Metro applies this preset by default; the platform presets of jest-expo need it stated.
module.exports = { presets: ['babel-preset-expo'] };
