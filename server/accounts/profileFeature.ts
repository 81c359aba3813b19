import type { Feature } from '../context';
import { loadUser, toUser } from './users';

export const profileFeature: Feature = (api, { db }) => {
  api.signedIn('GET /api/me', { summary: "The caller's account" }, async ({ userId }) =>
    toUser(await loadUser(db, userId)),
  );
};
