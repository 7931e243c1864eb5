// The server process of the simulation. Its parent sets the time and ends it with SIGKILL.
import { createLogger } from '../../server/src/logger';
import { createFakeClock } from '../fakes/createFakeClock';
import { runCommand } from '../runCommand';
import { startLocalApi } from '../startLocalApi';

runCommand(async () => {
  const { variables, time } = JSON.parse(process.argv[2] ?? '');
  const clock = createFakeClock(time);
  process.on('message', (nextTime: string) => clock.setTime(nextTime));
  process.on('disconnect', () => process.exit());

  const { url } = await startLocalApi({
    port: 0,
    variables,
    clock,
    logger: createLogger('warn'),
  });
  process.send?.(url);
});
