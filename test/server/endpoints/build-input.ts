import { randomUUID } from 'node:crypto';

import { endpoints, type EndpointName } from '@traklin/domain/endpoints';
import { z } from 'zod';

import { FUTURE_DATE, generateObject } from '../../support/generate-value';
import { server } from '../../support/shared-server';
import { IMAGE } from './fixture';

const ID_FIELD = /^id$|Ids?$/;

/** The fixture entry that an id refers to, by the end of its field name or of its path segment. */
const FIXTURE_NAME_PATTERNS = {
  client: /(user|participant)$/i,
  member: /(member|assignee)$/i,
  timeEntry: /timeEntr(y|ie)$/i,
  timeOffRequest: /timeOff$/i,
};

/** The fields that an endpoint needs, beyond its schema, to accept a request. */
const EXTRA_FIELDS = {
  changePassword: ({ caller }) => ({ currentPassword: caller.password }),
  deleteAccount: ({ caller }) => ({ password: caller.password }),
  inviteUser: () => ({ role: 'client' }),
  payInvoice: () => ({ method: 'bank_transfer' }),
  createInvoice: ({ invoice }) => ({ lines: invoice.lines }),
  createTimeEntry: () => ({ start: new Date().toISOString() }),
  createTimeBlock: () => ({ end: `${FUTURE_DATE}T11:00:00.000Z` }),
  createCall: ({ member, client }) => ({ participantIds: [member.id, client.id] }),
  getCallAvailability: ({ member }) => ({ participantIds: [member.id] }),
  uploadFile: ({ caller, project, message }) => ({
    projectId: project.id,
    messageId: caller.user.role === 'client' ? message.id : undefined,
  }),
};

function getFixtureId(fixture, stem: string): string {
  const name =
    Object.keys(FIXTURE_NAME_PATTERNS).find((name) => FIXTURE_NAME_PATTERNS[name].test(stem)) ??
    Object.keys(fixture).find((name) => stem.toLowerCase().endsWith(name.toLowerCase()));
  if (!name) throw new Error(`No fixture record matches "${stem}": extend FIXTURE_NAME_PATTERNS`);
  return fixture[name].id;
}

function unwrapSchema(schema) {
  return schema.def.innerType ? unwrapSchema(schema.def.innerType) : schema;
}

/** Lists the id fields of `schema`, nested ones too. `buildFields` makes one refer to a fixture. */
function listSchemaReferences(schema: z.ZodObject, pathStem?: string) {
  return Object.entries(schema.shape).flatMap(([field, fieldSchema]) => {
    if (field === 'was' || (field === 'id' && !pathStem)) return [];
    if (ID_FIELD.test(field)) {
      const stem = field === 'id' ? pathStem : field.replace(ID_FIELD, '');
      return [
        {
          field,
          getId: (fixture) => getFixtureId(fixture, stem),
          buildFields: (id) => ({ [field]: field.endsWith('Ids') ? [id] : id }),
        },
      ];
    }
    const innerSchema = unwrapSchema(fieldSchema);
    const objectSchema = innerSchema.element ?? innerSchema;
    if (!(objectSchema instanceof z.ZodObject)) return [];
    return listSchemaReferences(objectSchema).map((reference) => ({
      ...reference,
      field: `${field}.${reference.field}`,
      buildFields(id) {
        const value = generateObject(objectSchema, reference.buildFields(id));
        return { [field]: innerSchema.element ? [value] : value };
      },
    }));
  });
}

/** Lists the fields of an endpoint that refer to existing records. The `id` of a create does not. */
export function listReferences(name: EndpointName) {
  const { input, path } = endpoints[name];
  const pathStem = /([\w-]+?)s?\/:id\b/.exec(path)?.[1].replaceAll('-', '');
  return listSchemaReferences(input, pathStem).map((reference) => ({
    ...reference,
    isInPath: path.split('/').includes(`:${reference.field}`),
    isRequired: input.shape[reference.field]?.safeParse(undefined).success === false,
  }));
}

/** Builds a valid input from the endpoint's schema, with its required ids taken from `fixture`. */
export function buildInput(name: EndpointName, fixture) {
  const { input } = endpoints[name];
  const requiredIds = listReferences(name)
    .filter((reference) => reference.isRequired)
    .map((reference) => reference.buildFields(reference.getId(fixture)));
  // The server may fetch `url`, so it must never name another host.
  const urlField = 'url' in input.shape && { url: `${server.url}/health` };
  return generateObject(
    input,
    Object.assign(
      {},
      'id' in input.shape && { id: randomUUID() },
      ...requiredIds,
      urlField,
      EXTRA_FIELDS[name]?.(fixture),
    ),
  );
}

export function sendInput(user, name: EndpointName, input: object) {
  return user.request(name, input, endpoints[name].transfer === 'upload' ? { file: IMAGE } : {});
}
