import * as v from 'valibot';
import type { SecureStorage } from '../../platform/PlatformServices';
import { runInBackground } from '../../utils/logging';
import { Store } from '../../utils/Store';
import type { AccessTokenSource } from '../api/ApiClient';
import { ApiError, hasErrorCode } from '../api/ApiError';
import { sendRequest, type ApiConnection } from '../api/sendRequest';
import type { Account, Schemas } from '../api/types';
import {
  decodeRecord,
  encodeRecord,
  type RecordFormat,
} from '../storage/recordFormat';

interface Session {
  account: Account;
  /** Null once the server refuses a refresh. The account stays, so its kiosk keeps collecting. */
  tokens: { accessToken: string; refreshToken: string } | null;
}

export const SESSION_FORMAT: RecordFormat<Session> = {
  version: 1,
  schema: v.object({
    account: v.object({
      providerUserId: v.string(),
      email: v.string(),
      displayName: v.string(),
    }),
    tokens: v.nullable(
      v.object({ accessToken: v.string(), refreshToken: v.string() }),
    ),
  }),
};

/** The signed-in account and its tokens. The state is null when signed out. */
export class SessionStore extends Store<Session | null> {
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly connection: ApiConnection,
    private readonly secureStorage: SecureStorage,
  ) {
    super(null);
  }

  async restoreSession(): Promise<void> {
    const secret = await this.secureStorage.readSecret();
    this.setState(
      secret === null ? null : decodeRecord(SESSION_FORMAT, secret),
    );
  }

  async startSession({
    account,
    ...tokens
  }: Schemas['Session']): Promise<void> {
    await this.persistSession({ account, tokens });
    this.setState({ account, tokens });
  }

  async clearSession(): Promise<void> {
    // First, so that a refresh in flight cannot write the session back.
    this.setState(null);
    await this.secureStorage.deleteSecret();
  }

  /** The source never returns another account's token, whoever signs in later. */
  createTokenSource(providerUserId: string): AccessTokenSource {
    const getTokens = (): NonNullable<Session['tokens']> => {
      const session = this.getState();
      if (
        !session?.tokens ||
        session.account.providerUserId !== providerUserId
      ) {
        throw new ApiError(
          'session_expired',
          `no session for providerUserId=${providerUserId}`,
        );
      }
      return session.tokens;
    };
    return {
      getAccessToken: () => getTokens().accessToken,
      refreshAccessToken: async rejectedToken => {
        const { accessToken, refreshToken } = getTokens();
        if (accessToken === rejectedToken) {
          this.pendingRefresh ??= this.refreshTokens(refreshToken).finally(
            () => {
              this.pendingRefresh = null;
            },
          );
          await this.pendingRefresh;
        }
        return getTokens().accessToken;
      },
    };
  }

  private async refreshTokens(refreshToken: string): Promise<void> {
    try {
      const { account, ...tokens } = await sendRequest(
        this.connection,
        client => client.POST('/auth/refresh', { body: { refreshToken } }),
      );
      this.replaceTokens(refreshToken, tokens);
    } catch (error) {
      // Only a refusal ends the session. Being offline or a server fault never does.
      if (hasErrorCode(error, 'session_expired')) {
        this.replaceTokens(refreshToken, null);
      }
      throw error;
    }
  }

  private replaceTokens(
    usedRefreshToken: string,
    tokens: Session['tokens'],
  ): void {
    const session = this.getState();
    // The user may have signed out while the refresh was in flight.
    if (session?.tokens?.refreshToken === usedRefreshToken) {
      this.setState({ ...session, tokens });
      runInBackground(
        'persistSession',
        this.persistSession({ ...session, tokens }),
      );
    }
  }

  private persistSession(session: Session): Promise<void> {
    return this.secureStorage.writeSecret(
      encodeRecord(SESSION_FORMAT, session),
    );
  }
}
