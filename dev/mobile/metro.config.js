module.exports = require('@drone-pilot/mobile/create-metro-config')(__dirname);
