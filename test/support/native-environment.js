const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

module.exports = require("./time-zone-environment")(ReactNativeEnvironment);
