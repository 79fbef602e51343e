#!/usr/bin/env node
import { Command } from 'commander';
import { StartupError } from './config/startup-error';
import { Refusal } from './http/errors';

// Each command is loaded on demand, so that a real server never loads the demo or the sandbox.
const program = new Command('fruit-auction')
  .description('Live fruit auctions. Settings come from the environment: see docs/deployment.md.')
  .showHelpAfterError();

program
  .command('demo')
  .description('run the whole product on sample data, with a simulated market')
  .option('--lan', 'let phones on this network in; anyone there can sign in as the admin')
  .option('--seed-only', 'make the sample data, and exit')
  .action(async (options) => (await import('./commands/demo')).runDemo(options));

program
  .command('serve')
  .description('run a real market on PostgreSQL')
  .action(async () => (await import('./commands/serve')).serve());

program
  .command('create-admin')
  .description('add an admin to a real market')
  .argument('<phone-or-email>', 'what the admin will sign in with')
  .option('--name <name>', 'shown beside what the admin does')
  .action(async (identifier, { name }) =>
    (await import('./commands/create-admin')).addAdmin(identifier, name),
  );

program
  .command('audit')
  .description("check a market's bids, purchases, ledger and photos, and name the rows at fault")
  .action(async () => (await import('./commands/audit')).runAudit());

program
  .command('sandbox')
  .description('run a stand-in for the payment provider on loopback, to rehearse real mode')
  .option('--port <port>', 'where the sandbox listens', '4100')
  .option('--server <url>', 'the server that gets its webhooks', 'http://127.0.0.1:4000')
  .action(async (options) => (await import('./commands/sandbox')).runSandbox(options));

await program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof StartupError || error instanceof Refusal)) throw error;
  console.error(error.message);
  process.exit(1);
});
