import helmet from 'helmet';

/**
 * The server sends data and one script-free page, for unsubscribing. Helmet's
 * headers for scripts and obsolete browsers would be larger than a sync's body.
 */
export const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      styleSrc: "'unsafe-inline'",
      formAction: "'self'",
      frameAncestors: "'none'",
    },
  },
  crossOriginOpenerPolicy: false,
  crossOriginResourcePolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});
