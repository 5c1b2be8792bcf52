import { pageOf } from '@employee-leave/core/schemas/lists';
import { peopleQuery, person, personDetails } from '@employee-leave/core/schemas/people';

import { idParams, type Api } from '../http/api';
import type { Services } from '../services';
import { listColleagues } from './directory';
import { readPersonDetails } from './users';

export function peopleRoutes(api: Api, { db }: Services): void {
  api.get(
    '/colleagues',
    { schema: { querystring: peopleQuery, response: { 200: pageOf(person) } } },
    ({ viewer, query }) => listColleagues(db, viewer, query),
  );

  api.get(
    '/people/:id',
    { schema: { params: idParams, response: { 200: personDetails } } },
    ({ viewer, params }) => readPersonDetails(db, viewer, params.id),
  );
}
