import { randomInt } from 'node:crypto';
import { Api as Signer } from 'tls-sig-api-v2';
import { object, string, type InferType } from 'yup';
import { DAY, HOUR, SECOND } from '../../../utils/time/days';
import { numberSetting, readSettings, urlSetting, type Environment } from '../../settings';

const TIMEOUT = 10 * SECOND;

const needed = (name: string) => `${name} is required when TENCENT_SDK_APP_ID is set`;

const settingsSchema = object({
  TENCENT_SDK_APP_ID: numberSetting('TENCENT_SDK_APP_ID', 1, 2 ** 32 - 1)
    .integer('TENCENT_SDK_APP_ID must be a whole number')
    .required(),
  TENCENT_SECRET_KEY: string().trim().required(needed('TENCENT_SECRET_KEY')),
  TENCENT_API_URL: urlSetting('TENCENT_API_URL', 'https', 'http').required(needed('TENCENT_API_URL')),
  TENCENT_ADMIN: string().trim().default('administrator'),
});

type Command = `${'im_open_login_svc' | 'group_open_http_svc'}/${string}`;

export type Reply<Fields> = Partial<Fields> & { ErrorCode: number };

/** Tencent Cloud Chat's REST API, and the UserSigs that it and the app sign in with. */
export class TencentApi {
  readonly sdkAppId: number;
  private readonly signer: Signer;

  private constructor(private readonly settings: InferType<typeof settingsSchema>) {
    this.sdkAppId = settings.TENCENT_SDK_APP_ID;
    this.signer = new Signer(this.sdkAppId, settings.TENCENT_SECRET_KEY);
  }

  static from(env: Environment): TencentApi | undefined {
    return env.TENCENT_SDK_APP_ID?.trim() ? new TencentApi(readSettings(settingsSchema, env)) : undefined;
  }

  userSig(tencentUserId: string, lifetime = DAY): string {
    return this.signer.genUserSig(tencentUserId, lifetime / SECOND);
  }

  /** A failure arrives as HTTP 200 with a code. It throws, unless the caller lists it as expected. */
  async call<Fields = object>(
    command: Command,
    body: object,
    expected: number[] = [],
  ): Promise<Reply<Fields>> {
    const { TENCENT_ADMIN: identifier, TENCENT_API_URL } = this.settings;
    const url = new URL(`/v4/${command}`, TENCENT_API_URL);
    url.search = new URLSearchParams({
      sdkappid: String(this.sdkAppId),
      identifier,
      usersig: this.userSig(identifier, HOUR),
      random: String(randomInt(2 ** 32)),
      contenttype: 'json',
    }).toString();
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`Tencent answered ${command} with HTTP ${response.status}`);
    const reply = JSON.parse(text) as Reply<Fields>;
    if (reply.ErrorCode === 0 || expected.includes(reply.ErrorCode)) return reply;
    throw new Error(`Tencent refused ${command} with code ${reply.ErrorCode}`);
  }
}
