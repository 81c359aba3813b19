const E = '/api/events/:eventId';

const withCursor = async ({ owner, path }) => ({
  body: { cursor: (await owner.get(`${path}/book`)).cursor },
});

export const rows = [
  { route: `GET ${E}/changes`, needs: ['timeline', 'view'] },
  { route: `PUT ${E}/changes/stored`, needs: ['timeline', 'view'], request: withCursor },
  { route: `PUT ${E}/changes/confirmed`, needs: 'member', request: withCursor },
  { route: `GET ${E}/receipts`, needs: 'owner' },
];
