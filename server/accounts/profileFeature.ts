import { passwordChangeSchema, profileSchema } from '../../utils/model/accountSchemas';
import { Refusal } from '../../utils/model/errors';
import type { Feature } from '../context';
import { changePassword } from './changePassword';
import { deleteAccount } from './deleteAccount';
import { sendMagicLink } from './magicLinks';
import { addPhotoRoutes } from './photos';
import { Profiles } from './Profiles';
import { loadUser, notificationChoices, toUser } from './users';

export const profileFeature: Feature = (api, context) => {
  const { db } = context;
  const profiles = new Profiles(context);

  api.signedIn('GET /api/me', { summary: "The caller's account" }, async ({ userId }) =>
    toUser(await loadUser(db, userId)),
  );

  api.signedIn(
    'PATCH /api/me',
    {
      summary: "Change the caller's name, phone or notifications; `notifications` merges",
      body: profileSchema,
    },
    async ({ userId, body: { notifications, ...fields } }) =>
      toUser(
        await profiles.change(userId, (user) => ({
          ...fields,
          notifications: JSON.stringify({ ...notificationChoices(user), ...notifications }),
        })),
      ),
  );

  api.signedIn(
    'PUT /api/me/password',
    { summary: "Set the caller's password, and end their other sign-ins", body: passwordChangeSchema },
    async ({ body, session, request }) => toUser(await changePassword(context, body, session, request.ip)),
  );

  api.signedIn(
    'POST /api/me/confirmation',
    { summary: "Mail the link that confirms the caller's address, unless it is confirmed" },
    async ({ userId, request }) => {
      const { email, emailProven } = await loadUser(db, userId);
      if (!emailProven && !(await sendMagicLink(context, { email, purpose: 'prove', address: request.ip })))
        throw new Refusal('too_often', 'The limit is 10 links an hour. Use the latest one.');
    },
  );

  addPhotoRoutes(api, context, profiles);

  api.signedIn(
    'DELETE /api/me',
    { summary: "Delete the caller's account; refused while they own events" },
    ({ userId }) => deleteAccount(context, profiles, userId),
  );
};
