import { renewEpochs } from "../maintenance/renew-epochs.js";
import { runCommand } from "./run-command.js";

await runCommand(async (database) => `Renewed epochs: ${await renewEpochs(database)}`);
