import { dropDatabase, getDatabaseUrl } from './databases';
import { seedDemo } from './demo/seedDemo';
import { runCommand } from './runCommand';
import { startDevServer } from './server';

runCommand(async () => {
  await dropDatabase(getDatabaseUrl());
  const server = await startDevServer({ seed: seedDemo });
  await server.stop();
  console.log('The development database holds a new demo caterer.');
});
