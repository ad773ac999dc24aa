const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${__dirname.replace(/\W/g, '\\$&')}.(\\.cache|data|dist)\\b`),
].flat();

config.resolver.resolveRequest = (context, name, platform) => {
  const resolved = context.resolveRequest(context, name, platform);
  const [top, ...folders] = path.relative(__dirname, resolved.filePath ?? __dirname).split(path.sep);
  if (top === 'src' && folders.includes('server')) {
    throw new Error(`Server code must stay out of the app: ${context.originModulePath} imports ${name}`);
  }
  return resolved;
};

module.exports = config;
