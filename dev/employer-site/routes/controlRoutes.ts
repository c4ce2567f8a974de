import { Router } from 'express';
import type { SiteState } from '../state';

/** The routes through which tests read what was received and change a posting's behavior. */
export function createControlRoutes(state: SiteState): Router {
  const router = Router();

  router.get('/_uploads', (_request, response) => response.json(state.uploads));
  router
    .route('/_submissions')
    .get((_request, response) => response.json(state.submissions))
    .delete((_request, response) => {
      state.submissions = [];
      state.uploads = [];
      response.sendStatus(204);
    });

  router
    .route('/_postings/:postingId/holds/:stage')
    .get(({ params }, response) =>
      response.json({
        waitingCount: state.holds.countWaiting(params.postingId, params.stage),
      }),
    )
    .put(({ params }, response) => {
      state.holds.addHold(params.postingId, params.stage);
      response.sendStatus(204);
    })
    .delete(({ params }, response) => {
      state.holds.releaseHold(params.postingId, params.stage);
      response.sendStatus(204);
    });

  router.put(
    '/_postings/:postingId/form-type/:formType',
    ({ params }, response) => {
      state.replacedFormTypes.set(params.postingId, params.formType);
      response.sendStatus(204);
    },
  );

  return router;
}
