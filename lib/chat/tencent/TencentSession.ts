import { backoff } from '../../../utils/backoff';
import { tencentGroupId, type TencentLogin } from '../../../utils/chat/tencent';
import { keyedQueue } from '../../../utils/keyedQueue';
import { MINUTE, SECOND } from '../../../utils/time/days';
import { eventRequest } from '../../book/eventRequest';
import { chatOf } from '../store';
import { receiveFromTencent } from './arrivals';
import { isRejectedUserSig, openSdk, type Sdk } from './openSdk';

const fetchLogin = (eventId: string) => eventRequest<TencentLogin>(eventId, 'POST', '/chat/user-sig', {});

/** One person's login to Tencent, shared by their events. No call fails: the backend carries the chat anyway. */
export class TencentSession {
  private sdk: Sdk | undefined;
  /** `refused` lasts: trying again would be rejected again, or would push the person's other device out. */
  private state: 'out' | 'in' | 'refused' = 'out';
  private isClosed = false;
  private readonly wanted = new Set<string>();
  private readonly followed = new Set<string>();
  private readonly inOrder = keyedQueue();
  private retry: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;

  constructor(private readonly onAvailability: (isAvailable: boolean) => void) {}

  follow(eventId: string): Promise<void> {
    this.wanted.add(eventId);
    return this.inOrder('sdk', () => this.connect());
  }

  async send(eventId: string, text: string, customData: string): Promise<void> {
    void this.follow(eventId);
    await this.inOrder('sdk', async () => {
      if (this.state !== 'in' || this.isClosed) return;
      await this.sdk?.send(tencentGroupId(eventId), text, customData).then(
        () => this.report(true),
        () => this.report(false),
      );
    });
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retry);
    this.dropSdk();
  }

  private dropSdk(): void {
    this.sdk?.close().catch(() => undefined);
    this.sdk = undefined;
  }

  private report(isAvailable: boolean): void {
    if (!this.isClosed) this.onAvailability(isAvailable);
  }

  private async connect(): Promise<void> {
    if (this.isClosed || this.state === 'refused' || this.retry) return;
    try {
      for (const eventId of this.wanted) {
        if (this.followed.has(eventId) || !chatOf(eventId)?.usesTencent) continue;
        // Asked for each event, because it also has the backend check that event's group.
        const login = await fetchLogin(eventId);
        if (this.state === 'out') await this.logIn(eventId, login);
        this.followed.add(eventId);
        // A new member may not be in the group yet, and has the backend's list meanwhile.
        this.sdk?.latest(tencentGroupId(eventId)).then(receiveFromTencent, () => undefined);
      }
      this.failures = 0;
    } catch (error) {
      this.report(false);
      if (isRejectedUserSig(error)) this.state = 'refused';
      else this.connectLater();
    } finally {
      if (this.isClosed) this.dropSdk();
    }
  }

  private connectLater(): void {
    if (this.isClosed) return;
    const again = () => {
      this.retry = undefined;
      void this.inOrder('sdk', () => this.connect());
    };
    this.retry ??= setTimeout(again, backoff(this.failures++, SECOND, 2 * MINUTE));
  }

  private async logIn(eventId: string, login: TencentLogin): Promise<void> {
    const sdk = (this.sdk ??= await openSdk(login.sdkAppId, {
      received: receiveFromTencent,
      reachable: (isReachable) => this.state === 'in' && this.report(isReachable),
      kickedOut: (sigExpired) => this.kickedOut(sigExpired),
    }));
    if (this.isClosed) return;
    await sdk.login(login).catch(async (error: unknown) => {
      if (!isRejectedUserSig(error)) throw error;
      await sdk.login(await fetchLogin(eventId));
    });
    this.state = 'in';
    this.report(true);
  }

  private kickedOut(sigExpired: boolean): void {
    // During a login the SDK reports a rejected UserSig both ways, and the login deals with it.
    if (this.state !== 'in') return;
    this.state = sigExpired ? 'out' : 'refused';
    this.followed.clear();
    if (sigExpired) this.connectLater();
    else this.report(false);
  }
}
