import { destination, pino } from "pino";

import { createApp } from "./app.js";
import {
  APPLE_KEY_SET_URL,
  createIdentityVerifier,
  GOOGLE_KEY_SET_URL,
} from "./auth/identity-verifier.js";
import { loadConfig, serverConfigSchema } from "./config.js";
import { openDatabase } from "./db/database.js";
import { serve } from "./serve.js";
import { getSystemTime } from "./time.js";

const config = loadConfig(serverConfigSchema);
// Buffering avoids a blocking write for each request. pino flushes the buffer at exit.
const logDestination = destination({ sync: false, minLength: 8192, periodicFlush: 250 });
const logger = pino({ level: config.LOG_LEVEL }, logDestination);
const database = openDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);

const app = createApp({
  database,
  logger,
  getTime: getSystemTime,
  verifyIdentity: createIdentityVerifier({
    apple: { clientIds: config.APPLE_CLIENT_IDS, keySetUrl: APPLE_KEY_SET_URL },
    google: { clientIds: config.GOOGLE_CLIENT_IDS, keySetUrl: GOOGLE_KEY_SET_URL },
  }),
  rateLimits: {
    signInPerMinute: config.SIGN_IN_REQUESTS_PER_MINUTE,
    accountPerMinute: config.ACCOUNT_REQUESTS_PER_MINUTE,
  },
  trustProxyHops: config.TRUST_PROXY_HOPS,
});

await serve(app, { host: config.HOST, port: config.PORT, database, logger });
