import type { Role } from '@trivet/domain';
import { randomUUID } from 'node:crypto';
import type { ApiClient } from '../apiClient';

/** `{name}` in any string is a placeholder, and each `{newId}` becomes a new UUID. */
export type RequestInput = {
  /** Replaces `:id` in the route. */
  id?: unknown;
  /** `cursorKey` is sent as `cursor`, encoded as the server would have issued it. */
  query?: Record<string, unknown>;
  body?: unknown;
  /** The body of an import: the cells of each line. */
  file?: unknown;
};

export type RequestTemplate = {
  route: string;
  /** The minimum role. */
  role: Role | 'none';
  input?: RequestInput;
  /** The status of a success; 200 by default. */
  status?: number;
  /** The status for an id outside the user's scope, by placeholder; 404 by default. */
  foreignStatuses?: Record<string, number>;
  /** A success consumes the entity, so a repeat needs new values. */
  isSingleUse?: boolean;
};

export type PlaceholderValues = Record<string, string>;

const PLACEHOLDER = /{(\w+)}/g;

export function listPlaceholders({ input = {} }: RequestTemplate): string[] {
  const matches = JSON.stringify(input).matchAll(PLACEHOLDER);
  return [...new Set([...matches].map(([, name]) => name))];
}

export function fillInput(
  { input = {} }: Pick<RequestTemplate, 'input'>,
  values: PlaceholderValues,
): RequestInput {
  return JSON.parse(
    JSON.stringify(input).replace(PLACEHOLDER, (_, name) =>
      name === 'newId' ? randomUUID() : values[name],
    ),
  );
}

function toText(value: unknown): string {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}

function encodeQuery({ cursorKey, ...query }: Record<string, unknown>) {
  const parameters = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) =>
      [value].flat().map(element => [name, toText(element)]),
    ),
  );
  if (cursorKey !== undefined) {
    const json = JSON.stringify(cursorKey);
    parameters.set('cursor', Buffer.from(json).toString('base64url'));
  }
  return parameters;
}

function encodeFile(lines: unknown): Buffer {
  return Buffer.from(
    [lines]
      .flat()
      .map(cells => [cells].flat().map(toText).join(','))
      .join('\r\n'),
  );
}

export function sendInput(
  client: ApiClient,
  route: string,
  { id, query, body, file }: RequestInput,
) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(':id', () =>
    encodeURIComponent(toText(id).toWellFormed()),
  );
  return client.sendRequest(
    method,
    `${path}?${encodeQuery({ ...query })}`,
    file === undefined ? body : encodeFile(file),
  );
}

export function sendTemplate(
  client: ApiClient,
  template: Pick<RequestTemplate, 'route' | 'input'>,
  values: PlaceholderValues,
) {
  return sendInput(client, template.route, fillInput(template, values));
}
