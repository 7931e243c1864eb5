import path from 'node:path';
import {
  type CommonServerOptions,
  createLogger,
  type InlineConfig,
  type Logger,
} from 'vite';
import { pdfViewerPlugin } from '../fakes/browser/pdfViewerPlugin';
import type { DevServer } from '../server';
import { LOOPBACK_HOST } from '../startLocalApi';

/** React Native libraries ship their own `.web.js` files, and JSX in `.js` files. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const MODULE_TYPES = { '.js': 'jsx' } as const;
const GLOBALS = { global: 'globalThis', __DEV__: 'true' };

/** A page that reloads resets its push connection, which Vite would log as a proxy error. */
function createPreviewLogger(): Logger {
  const logger = createLogger('warn');
  const logError = logger.error;
  logger.error = (message, options) => {
    if (!/ws proxy.*(ECONNRESET|EPIPE)/s.test(message)) {
      logError(message, options);
    }
  };
  return logger;
}

export const VITE_CONFIG: InlineConfig = {
  configFile: false,
  root: __dirname,
  publicDir: path.join(__dirname, '../../assets'),
  logLevel: 'warn',
  customLogger: createPreviewLogger(),
  plugins: [pdfViewerPlugin],
  define: GLOBALS,
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
      transform: { define: GLOBALS },
    },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      checks: { moduleLevelDirective: false },
    },
  },
};

/** Proxies the API and the inbox, so that the server needs no CORS. */
export function buildServerOptions(
  { apiUrl, inboxUrl }: DevServer,
  port: number,
): CommonServerOptions {
  return {
    host: LOOPBACK_HOST,
    port,
    strictPort: true,
    proxy: {
      '/api/': {
        target: apiUrl,
        ws: true,
        rewrite: url => url.replace('/api', ''),
        // A browser's WebSocket cannot set headers, so the preview sends its token as the subprotocol.
        configure: proxy =>
          proxy.on('proxyReqWs', (request, { headers }) =>
            request.setHeader(
              'Authorization',
              `Bearer ${headers['sec-websocket-protocol']}`,
            ),
          ),
      },
      '/inbox/': {
        target: inboxUrl,
        rewrite: url => url.replace('/inbox', ''),
      },
    },
  };
}
