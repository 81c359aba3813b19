export const rows = [{ route: 'GET /api/events/:eventId/imports', needs: ['timeline', 'edit'] }];
