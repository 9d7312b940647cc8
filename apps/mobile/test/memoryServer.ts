import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { Edit, RejectedEdit, User } from '../lib/api/generated/client';
import { ENTITY_DEFINITIONS, getParentId, mapEntities, type Entity } from '../lib/store/entities';

interface MemoryAccount {
  user: User;
  password: string;
  aiMessages: number;
  revision: number;
  rows: Map<string, { entity: Entity; revision: number; record: object }>;
  acceptedEditIds: Set<string>;
}

interface MemoryRequest {
  body: any;
  params: any;
  token: string;
  /** Undefined only on the public routes. */
  account: MemoryAccount;
}

export interface MemoryResponse {
  status: number;
  data?: unknown;
}

type MemoryRoute = (request: MemoryRequest) => MemoryResponse | Promise<MemoryResponse>;
export type MemoryServer = ReturnType<typeof createMemoryServer>;

export const FREE_LIMITS = { homes: 1, projects: 3, aiMessages: 20 };

export function createErrorResponse(status: number, code: string): MemoryResponse {
  return { status, data: { error: { code, message: code } } };
}

function applyEdit(account: MemoryAccount, edit: Edit): RejectedEdit[] {
  if (account.acceptedEditIds.has(edit.id)) return [];
  const row = account.rows.get(edit.recordId);
  const parentId = getParentId(edit.entity, edit.fields);
  const hasParent =
    !parentId || account.rows.get(parentId)?.entity === ENTITY_DEFINITIONS[edit.entity].parent?.entity;
  if (!hasParent || (edit.operation === 'update' && !row)) {
    return [{ id: edit.id, code: 'not_found', message: 'The record or its parent does not exist' }];
  }
  const owner = edit.entity === 'home' && { ownerId: account.user.id };
  const fields = { deletedAt: null, ...owner, ...row?.record, ...edit.fields };
  account.revision += 1;
  account.rows.set(edit.recordId, {
    entity: edit.entity,
    revision: account.revision,
    record: { ...fields, id: edit.recordId, updatedAt: edit.updatedAt },
  });
  account.acceptedEditIds.add(edit.id);
  return [];
}

function pullChanges({ account, params }: MemoryRequest): MemoryResponse {
  const rows = [...account.rows.values()].filter((row) => row.revision > params.since);
  const serverTime = new Date().toISOString();
  const data = {
    user: account.user,
    usage: { month: serverTime.slice(0, 7), aiMessages: account.aiMessages },
    limits: FREE_LIMITS,
    records: mapEntities((entity) => rows.filter((row) => row.entity === entity).map((row) => row.record)),
    cursor: account.revision,
    hasMore: false,
    serverTime,
  };
  return { status: 200, data };
}

/** The API in memory. It applies edits in arrival order, and knows nothing of conflicts, limits or rescaling. */
export function createMemoryServer() {
  const accounts = new Map<string, MemoryAccount>();
  const emailsByToken = new Map<string, string>();

  function createSession({ user }: MemoryAccount, status: number): MemoryResponse {
    const token = crypto.randomUUID();
    emailsByToken.set(token, user.email);
    return { status, data: { token, user } };
  }

  /** By method and path. A test replaces or adds one to script an answer. */
  const routes: Record<string, MemoryRoute> = {
    'POST /auth/signup'({ body: { email, password, currency } }) {
      if (accounts.has(email)) return createErrorResponse(409, 'email_taken');
      const user = {
        id: crypto.randomUUID(),
        email,
        currency,
        premium: false,
        createdAt: new Date().toISOString(),
      };
      const account = {
        user,
        password,
        aiMessages: 0,
        revision: 0,
        rows: new Map(),
        acceptedEditIds: new Set<string>(),
      };
      accounts.set(email, account);
      return createSession(account, 201);
    },
    'POST /auth/login'({ body: { email, password } }) {
      const account = accounts.get(email);
      if (!account || account.password !== password) return createErrorResponse(401, 'invalid_credentials');
      return createSession(account, 200);
    },
    'POST /auth/logout'({ token }) {
      emailsByToken.delete(token);
      return { status: 204 };
    },
    'POST /auth/reset-request': () => ({ status: 204 }),
    'PATCH /account'({ account, body: { currency } }) {
      account.user.currency = currency;
      return { status: 200, data: { user: account.user } };
    },
    'DELETE /account'({ account }) {
      accounts.delete(account.user.email);
      return { status: 204 };
    },
    'GET /sync': pullChanges,
    'POST /sync': ({ account, body }) => ({
      status: 200,
      data: { rejectedEdits: body.edits.flatMap((edit: Edit) => applyEdit(account, edit)) },
    }),
  };

  function handleRequest(config: InternalAxiosRequestConfig): ReturnType<MemoryRoute> {
    const route = routes[`${config.method?.toUpperCase()} ${config.url}`];
    const token = String(config.headers.Authorization).replace('Bearer ', '');
    const account = accounts.get(emailsByToken.get(token) ?? '')!;
    const isPublic = config.url?.startsWith('/auth/') && config.url !== '/auth/logout';
    if (!route) return createErrorResponse(404, 'not_found');
    if (!account && !isPublic) {
      return createErrorResponse(401, emailsByToken.has(token) ? 'account_deleted' : 'unauthorized');
    }
    return route({ body: config.data && JSON.parse(config.data), params: config.params, token, account });
  }

  const adapter: AxiosAdapter = async (config) => {
    const { status, data } = await handleRequest(config);
    const response = { status, statusText: '', headers: {}, config, data: JSON.stringify(data) };
    if (!config.validateStatus || config.validateStatus(status)) return response;
    throw new AxiosError(`Status ${status}`, undefined, config, null, response);
  };

  return { adapter, routes, accounts, endAllSessions: () => emailsByToken.clear() };
}
