import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';

import {DriveAccount} from './driveAccount';
import {findRoute} from './driveMethods';
import {DriveApiError} from './driveProtocol';

/** Interceptor results that stand for network faults. */
export const CLOSE_CONNECTION = Symbol('close the connection');
export const NO_RESPONSE = Symbol('never respond');

export function createErrorResponse(status, reason) {
  return new DriveApiError(status, reason).toResponse();
}

/** A Drive API v3 server on a loopback port. */
export class DriveServer {
  /** The account for which tokens are issued. */
  account = new DriveAccount();
  /** Drive may return fewer items than `pageSize`. */
  maxPageSize = 1000;
  requests = [];
  /** `(request, execute) => response`, where `execute` runs the API method. */
  interceptor = null;

  private accountsByToken = new Map();
  private httpServer = createServer(async (incoming, outgoing) => {
    const response = await this.createResponse(incoming);
    if (response === CLOSE_CONNECTION) {
      incoming.socket.destroy();
    } else if (response !== NO_RESPONSE) {
      outgoing.writeHead(response.status).end(response.body);
    }
  });

  async start() {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    this.baseUrl = `http://127.0.0.1:${this.httpServer.address().port}`;
  }

  async stop() {
    const closed = once(this.httpServer.close(), 'close');
    this.httpServer.closeAllConnections();
    await closed;
  }

  issueToken() {
    const token = randomUUID();
    this.accountsByToken.set(`Bearer ${token}`, this.account);
    return token;
  }

  expireTokens() {
    this.accountsByToken.clear();
  }

  /** Routes the next `count` calls of `methodName` to `createResponse(execute)`. */
  interceptMethod(methodName, createResponse, count = Infinity) {
    let remainingCount = count;
    this.interceptor = (request, execute) =>
      request.methodName === methodName && remainingCount-- > 0
        ? createResponse(execute)
        : execute();
  }

  countRequests(methodName) {
    return this.requests.filter(request => request.methodName === methodName)
      .length;
  }

  private async createResponse(incoming) {
    const {pathname, searchParams} = new URL(incoming.url, this.baseUrl);
    try {
      const {handleRequest, ...route} = findRoute(incoming.method, pathname);
      const request = {
        ...route,
        query: searchParams,
        headers: incoming.headers,
        body: await text(incoming),
        account: this.accountsByToken.get(incoming.headers.authorization),
        maxPageSize: this.maxPageSize,
      };
      this.requests.push(request);
      const execute = () =>
        request.account
          ? handleRequest(request)
          : createErrorResponse(401, 'authError');
      return await (this.interceptor
        ? this.interceptor(request, execute)
        : execute());
    } catch (error) {
      if (error instanceof DriveApiError) {
        return error.toResponse();
      }
      if (incoming.readableAborted) {
        return CLOSE_CONNECTION;
      }
      throw error;
    }
  }
}
