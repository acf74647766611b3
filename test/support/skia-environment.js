const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");

const NativeEnvironment = require("./native-environment");

/** For a test file that draws pages. Other files leave it out, and do not load CanvasKit. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
  }
};
