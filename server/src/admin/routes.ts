import type { Api } from '../http/api';
import type { Services } from '../services';
import { organisationRoutes } from './organisation-routes';
import { userRoutes } from './user-routes';

export function adminRoutes(api: Api, services: Services): void {
  organisationRoutes(api, services);
  userRoutes(api, services);
}
