/**
 * Adds the global `setTimeZone(name)` to a jest environment, and resets the zone after each test.
 * A test cannot set `process.env.TZ` itself, because it sees only a copy of `process.env`.
 */
module.exports = function extendWithTimeZone(BaseEnvironment) {
  const defaultTimeZone = process.env.TZ;
  const setTimeZone = (timeZone) => {
    process.env.TZ = timeZone;
  };
  return class extends BaseEnvironment {
    async setup() {
      await super.setup();
      this.global.setTimeZone = setTimeZone;
    }

    handleTestEvent({ name }) {
      if (name === "test_done") setTimeZone(defaultTimeZone);
    }
  };
};
