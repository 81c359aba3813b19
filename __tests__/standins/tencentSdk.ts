import { EventEmitter } from 'node:events';
import { readFileSync } from 'node:fs';
import { checkUserSig } from './tencentApi';

/** Read from the SDK's types, so that the double has the real names without running any of its code. */
function enumOf(name) {
  const types = readFileSync('node_modules/@tencentcloud/chat/index.d.ts', 'utf8');
  const body = new RegExp(`enum ${name} \\{([^]*?)\\n  \\}`).exec(types)[1];
  return Object.fromEntries(
    [...body.matchAll(/^\s+(\w+) = '(.*)',$/gm)].map(([, key, value]) => [key, value]),
  );
}

const EVENT = enumOf('EVENT');
const TYPES = enumOf('TYPES');

const failure = (code) => Promise.reject(Object.assign(new Error(`Chat error ${code}`), { code }));

/**
 * A double of @tencentcloud/chat whose groups are those of the REST stand-in `api`. `module` takes the package's
 * place. `isDown` is an outage, and `rejections` is how many more UserSigs it refuses.
 */
export function tencentSdkDouble(api) {
  const service = { instances: [], messages: [], logins: [], isDown: false, rejections: 0 };
  const isIn = (userID, groupId) => api.groups.get(groupId)?.members.has(userID);

  /** Delivers to every instance in the group but the sender's own, as the service does. */
  function carry(message, sender?) {
    service.messages.push(message);
    for (const instance of service.instances)
      if (instance !== sender && isIn(instance.userID, message.to))
        instance.emit(EVENT.MESSAGE_RECEIVED, [message]);
  }

  function create({ SDKAppID }) {
    const events = new EventEmitter();
    const created = new WeakSet();
    const checkReady = () => (service.isDown ? failure(2801) : instance.userID ? undefined : failure(2999));
    const instance = {
      SDKAppID,
      userID: undefined,
      plugins: {},
      emit: (name, data) => events.emit(name, { name, data }),
      kick(type) {
        instance.userID = undefined;
        instance.emit(EVENT.KICKED_OUT, { type });
      },
      on: (name, handler) => void events.on(name, handler),
      setLogLevel() {},
      registerPlugin: (plugins) => void Object.assign(instance.plugins, plugins),
      isReady: () => instance.userID !== undefined,
      async login({ userID, userSig }) {
        service.logins.push(userID);
        if (service.isDown) return failure(2801);
        const code = service.rejections-- > 0 ? 70009 : checkUserSig(userID, userSig);
        if (code) return failure(code);
        setTimeout(() => {
          instance.userID = userID;
          instance.emit(EVENT.SDK_READY);
        });
        return { data: {} };
      },
      createTextMessage({ to, conversationType, payload, cloudCustomData }) {
        const conversationID = conversationType + to;
        const message = { from: instance.userID, to, conversationID, payload, cloudCustomData };
        created.add(message);
        return message;
      },
      async sendMessage(message) {
        await checkReady();
        if (!created.has(message)) return failure(2105);
        if (!isIn(instance.userID, message.to)) return failure(10007);
        if (Buffer.byteLength(message.payload.text + message.cloudCustomData) > 12 * 1024)
          return failure(80002);
        carry(message, instance);
        return { data: { message } };
      },
      async getMessageList({ conversationID }) {
        await checkReady();
        const all = service.messages.filter(
          (one) => one.conversationID === conversationID && isIn(instance.userID, one.to),
        );
        return { data: { messageList: all.slice(-15), isCompleted: all.length <= 15 } };
      },
      async destroy() {
        instance.userID = undefined;
        events.removeAllListeners();
      },
    };
    service.instances.push(instance);
    return instance;
  }

  return Object.assign(service, { EVENT, TYPES, carry, module: { create, EVENT, TYPES } });
}
