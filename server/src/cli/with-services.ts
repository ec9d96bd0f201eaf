import { openServices, type Services } from '../infra/services';
import { readSettings } from '../infra/settings';

/** Gives a one-off command the server's database and files. */
export async function withServices(work: (services: Services) => Promise<void>) {
  const services = await openServices(readSettings(process.env));
  try {
    await work(services);
  } finally {
    await services.db.destroy();
  }
}
