import { problem, routes, type Route } from '@finance-habit/contract';
import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject } from 'zod-openapi';
import { version } from '../../../../package.json';

const FILES = z.object({ file: z.array(z.file()) });

function bodyOf(
  schema: z.ZodType,
  type = 'application/json',
): { content: Record<string, { schema: z.ZodType }> } {
  return { content: { [type]: { schema } } };
}

function operationOf(path: string, route: Route): ZodOpenApiOperationObject {
  const names = [...path.matchAll(/:(\w+)/g)].map(([, name]) => [
    name,
    z.string(),
  ]);
  return {
    summary: route.summary,
    'x-access': route.access,
    security: route.access === 'public' ? [] : [{ accessToken: [] }],
    requestParams: {
      path: z.object(Object.fromEntries(names)),
      query: (route.query ?? z.object({})) as z.ZodObject,
    },
    requestBody: route.takesFiles
      ? bodyOf(FILES, 'multipart/form-data')
      : route.body && bodyOf(route.body),
    responses: {
      [route.takesFiles ? '2XX' : 200]: {
        description: 'Done',
        ...bodyOf(route.output, route.file?.type),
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
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Finance Habit', version },
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      responses: { Refused: { description: 'Refused', ...bodyOf(problem) } },
    },
  });
}
