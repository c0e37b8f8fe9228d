import { problem, routes, type Route } from '@finance-habit/contract';
import { z } from 'zod';
import { version } from '../../../../package.json';

type Direction = 'input' | 'output';

function schemaOf(
  schema: z.ZodType,
  io: Direction,
): z.core.JSONSchema.BaseSchema {
  const { $schema: _dialect, ...json } = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
  });
  return json;
}

function bodyOf(
  schema: z.ZodType,
  io: Direction,
  type = 'application/json',
): object {
  return { content: { [type]: { schema: schemaOf(schema, io) } } };
}

function parametersOf(path: string, { query }: Route): object[] {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const { properties = {}, required = [] } = query
    ? schemaOf(query, 'input')
    : {};
  const inQuery = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  return [...inPath, ...inQuery];
}

function operationOf(path: string, route: Route): object {
  return {
    summary: route.summary,
    'x-access': route.access,
    security: route.access === 'public' ? [] : [{ accessToken: [] }],
    parameters: parametersOf(path, route),
    requestBody: route.takesFiles
      ? bodyOf(
          z.object({ file: z.array(z.file()) }),
          'input',
          'multipart/form-data',
        )
      : route.body && bodyOf(route.body, 'input'),
    responses: {
      [route.takesFiles ? '2XX' : 200]: {
        description: 'Done',
        ...bodyOf(route.output, 'output', route.file?.type),
      },
      default: { $ref: '#/components/responses/Refused' },
    },
  };
}

/** The contract as an OpenAPI 3.1 document. */
export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [key, route] of Object.entries<Route>(routes)) {
    const [method = '', path = ''] = key.split(' ');
    const operations = (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[method.toLowerCase()] = operationOf(path, route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Finance Habit', version },
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refused: { description: 'Refused', ...bodyOf(problem, 'output') },
      },
    },
  };
}
