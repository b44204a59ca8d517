import { hasErrorCode } from './ApiError';
import {
  sendRequest,
  type ApiConnection,
  type Operation,
  type RequestOptions,
} from './sendRequest';

export interface AccessTokenSource {
  getAccessToken(): string;
  /** Returns a token that replaces `rejectedToken`. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
}

/** Sends requests as one account. */
export class ApiClient {
  constructor(
    private readonly connection: ApiConnection,
    readonly tokens: AccessTokenSource,
  ) {}

  /** Returns the reply's body, or throws an ApiError. A 401 causes one refresh and one retry. */
  async sendRequest<Data>(
    operation: Operation<Data>,
    options: RequestOptions = {},
  ): Promise<Data> {
    const sendWithToken = (accessToken: string): Promise<Data> =>
      sendRequest(this.connection, operation, { ...options, accessToken });

    const currentToken = this.tokens.getAccessToken();
    try {
      return await sendWithToken(currentToken);
    } catch (error) {
      if (!hasErrorCode(error, 'session_expired')) {
        throw error;
      }
      return sendWithToken(await this.tokens.refreshAccessToken(currentToken));
    }
  }
}
