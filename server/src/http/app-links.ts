import type { FastifyInstance } from 'fastify';
import { API_PREFIX } from '@rental/domain';
import type { Settings } from '../infra/settings';

/** Phones fetch these before they let the app open this server's links. */
export function vouchForApps(server: FastifyInstance, settings: Settings) {
  const { APPLE_TEAM_ID, APPLE_CLIENT_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = settings;
  if (APPLE_TEAM_ID) {
    const components = [{ '/': `${API_PREFIX}/*`, exclude: true }, { '/': '*' }];
    server.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APPLE_CLIENT_ID}`], components }] },
    }));
  }
  if (ANDROID_CERT_SHA256) {
    server.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256.split(/[\s,]+/),
        },
      },
    ]);
  }
}
