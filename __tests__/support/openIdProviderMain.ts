// The child process of setUpOpenIdProvider.
import { startOpenIdProvider } from '../../dev/sso/startOpenIdProvider';

process.on('disconnect', () => process.exit());
startOpenIdProvider(process.argv[2]).then(({ sso }) => process.send!(sso));
