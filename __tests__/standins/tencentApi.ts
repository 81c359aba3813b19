import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { inflateSync } from 'node:zlib';

const APP_ID = 1400000001;
const KEY = 'stand-in secret key';
const ADMIN = 'administrator';

/** Tencent's code for what is wrong with a UserSig, or 0. Written from the format, not with the signing library. */
export function checkUserSig(userId, userSig) {
  let sig;
  try {
    const base64 = userSig.replaceAll('*', '+').replaceAll('-', '/').replaceAll('_', '=');
    sig = JSON.parse(inflateSync(Buffer.from(base64, 'base64')).toString());
  } catch {
    return 70003;
  }
  const signed = ['identifier', 'sdkappid', 'time', 'expire'].map(
    (name) => `TLS.${name}:${sig[`TLS.${name}`]}\n`,
  );
  if (sig['TLS.sig'] !== createHmac('sha256', KEY).update(signed.join('')).digest('base64')) return 70009;
  if (sig['TLS.identifier'] !== userId) return 70013;
  if (sig['TLS.sdkappid'] !== APP_ID) return 70014;
  return sig['TLS.time'] + sig['TLS.expire'] < Date.now() / 1000 ? 70001 : 0;
}

/** Each gives the reply's fields, or an error code. */
const commandsOf = ({ accounts, groups, kicked, plan }) => ({
  'im_open_login_svc/account_import'({ UserID }) {
    if (!/^[\w-]{1,32}$/.test(UserID)) return 70402;
    if (!accounts.has(UserID) && accounts.size >= plan.accounts) return 70398;
    accounts.add(UserID);
  },
  'im_open_login_svc/kick'({ UserID }) {
    if (!accounts.has(UserID)) return 70107;
    kicked.push(UserID);
  },
  'im_open_login_svc/account_delete'({ DeleteItem }) {
    if (DeleteItem.length > 100) return 70402;
    return {
      ResultItem: DeleteItem.map(({ UserID }) => ({
        UserID,
        ResultCode: accounts.delete(UserID) ? 0 : 70107,
      })),
    };
  },
  'group_open_http_svc/create_group'(fields) {
    const { GroupId, Name, Type } = fields;
    if (!Type || !/^(?!@TGS#)[ -~]{1,48}$/.test(GroupId) || Buffer.byteLength(Name) > 30) return 10004;
    if (groups.has(GroupId)) return 10025;
    groups.set(GroupId, { fields, members: new Set() });
    return { GroupId };
  },
  'group_open_http_svc/get_group_member_info'({ GroupId }) {
    if (!groups.has(GroupId)) return 10010;
    return { MemberList: [...groups.get(GroupId).members].map((Member_Account) => ({ Member_Account })) };
  },
  'group_open_http_svc/add_group_member'({ GroupId, MemberList }) {
    const { members } = groups.get(GroupId) ?? {};
    if (!members) return 10010;
    if (MemberList.length > 100) return 10005;
    if (MemberList.some(({ Member_Account }) => !accounts.has(Member_Account))) return 10019;
    if (members.size + MemberList.length > plan.members) return 10014;
    const add = (account) => (members.has(account) ? 2 : members.add(account) && 1);
    return {
      MemberList: MemberList.map(({ Member_Account }) => ({ Member_Account, Result: add(Member_Account) })),
    };
  },
  'group_open_http_svc/delete_group_member'({ GroupId, MemberToDel_Account }) {
    if (!groups.has(GroupId)) return 10010;
    if (MemberToDel_Account.length > 100) return 10004;
    for (const account of MemberToDel_Account) groups.get(GroupId).members.delete(account);
  },
  'group_open_http_svc/destroy_group': ({ GroupId }) => (groups.delete(GroupId) ? {} : 10010),
});

/**
 * Tencent Cloud Chat's REST API on loopback; `settings` point a server at it. Set `answer` to a function of the
 * command that gives an error code, `{ status }` or `{ fields }` in place of the real reply. It may take its time.
 */
export async function startTencentApi() {
  const api = {
    accounts: new Set(),
    groups: new Map(),
    kicked: [],
    calls: [],
    plan: { accounts: Infinity, members: 2000 },
    answer: undefined,
    membersOf: (eventId) => [...(api.groups.get(`event-${eventId}`)?.members ?? [])].sort(),
  };
  const commands = commandsOf(api);

  function checkCaller(method, query) {
    if (method !== 'POST' || query.get('contenttype') !== 'json') return 60002;
    if (!/^\d+$/.test(query.get('random')) || Number(query.get('random')) >= 2 ** 32) return 60002;
    if (query.get('sdkappid') !== String(APP_ID)) return 60006;
    if (query.get('identifier') !== ADMIN) return 60010;
    return checkUserSig(ADMIN, query.get('usersig'));
  }

  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    const command = pathname.replace('/v4/', '');
    const body = JSON.parse(await text(request).catch(() => '{}'));
    api.calls.push({ command, body });
    const forced = checkCaller(request.method, searchParams) || (await api.answer?.(command));
    if (forced?.status) return void response.writeHead(forced.status).end('Bad gateway');
    const outcome = forced?.fields ?? forced ?? (commands[command] ?? (() => 60009))(body);
    const reply =
      typeof outcome === 'number'
        ? { ActionStatus: 'FAIL', ErrorCode: outcome, ErrorInfo: 'refused' }
        : { ActionStatus: 'OK', ErrorCode: 0, ErrorInfo: '', ...outcome };
    response.end(JSON.stringify(reply));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(api, {
    settings: {
      TENCENT_SDK_APP_ID: String(APP_ID),
      TENCENT_SECRET_KEY: KEY,
      TENCENT_API_URL: `http://127.0.0.1:${server.address().port}`,
    },
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  });
}
