// The child process of setUpOpenIdProvider.
import { startOpenIdProvider } from '../../dev/sso/startOpenIdProvider';

process.on('disconnect', () => process.exit());
const { callbackUrl } = JSON.parse(process.argv[2]);
startOpenIdProvider(callbackUrl).then(({ sso }) => process.send!(sso));
