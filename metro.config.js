const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const PYTHON_DIRECTORIES = /[\\/]\.(venv|mypy_cache)[\\/].*/;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: [PYTHON_DIRECTORIES] },
});
