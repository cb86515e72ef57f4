import helmet from 'helmet';

/** The address's origin as a policy source. A tile address may have `{s}` for any subdomain. */
const sourcesFor = address => (address ? [new URL(address.replace('{s}', '*')).origin] : []);

export const securityHeaders = ({ mapTileUrl, sentryDsn }) =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', ...sourcesFor(mapTileUrl)],
        connectSrc: ["'self'", ...sourcesFor(sentryDsn)],
        // HQ must also work over plain HTTP, on the venue's own network.
        upgradeInsecureRequests: null,
      },
    },
    // Tile hosts ask to see which site is calling. They never see the path.
    referrerPolicy: { policy: 'strict-origin' },
  });
