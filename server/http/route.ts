import type { Role } from '@dayline/core';
import { z } from 'zod';
import { requireMembership, requireUser } from '../services/access';
import type {
  CustomerContext,
  PageContext,
  RequestContext,
  ShopContext,
  UserContext,
} from '../services/context';
import { requirePageAccess } from '../services/public-page/access';
import type {
  ConditionalFile,
  Creation,
  FileContent,
  FileStream,
} from '../services/results';

export interface RouteInput<Query, Body> {
  /** The `:id` of the path; empty when the path has none. */
  id: string;
  query: Query;
  body: Body;
  /** The `file` part of a multipart body; empty for any other route. */
  file: Buffer;
}

/** The part of a route that validation and OpenAPI read. */
export interface RouteContract<
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** `body` holds the text fields of a multipart form that also has a `file` part. */
  isMultipart?: boolean;
  /** Omitted when the route answers 204 or with a file. */
  response?: z.ZodType<Result>;
  /** The handler returns a `Creation`. */
  isCreation?: boolean;
  /** The handler returns a `FileContent` or a `FileStream` of this media type. */
  fileType?: string;
  /** The file of `fileType` is a `ConditionalFile`. */
  isConditional?: boolean;
  /** The route is public, but a token or an access code can make it find more. */
  takesOptionalCredentials?: boolean;
}

interface RouteDefinition<Context, Query, Body, Result> extends RouteContract<
  Query,
  Body,
  Result
> {
  handle(
    context: Context,
    input: RouteInput<Query, Body>,
  ): Promise<
    | NoInfer<Result>
    | Creation<NoInfer<Result>>
    | FileContent
    | FileStream
    | ConditionalFile
  >;
}

/** Validates the current request against `contract`. */
export type InputReader = <Query, Body>(
  contract: RouteContract<Query, Body>,
) => Promise<RouteInput<Query, Body>>;

export interface Route extends RouteContract {
  /** Who may call the route: anyone, any signed-in user, or this role and those above it. */
  access: 'public' | 'user' | Role;
  /** For a private shop, the route needs the `X-Access-Code` header. */
  needsAccessCode?: boolean;
  /** Checks access, then reads the input, then calls the service. */
  execute(context: RequestContext, readInput: InputReader): Promise<unknown>;
}

/** Tells whether `body`, or an option of its union, has a `clientId` field. */
export function takesClientId(body: z.core.$ZodType | undefined): boolean {
  if (body instanceof z.ZodUnion) return body.options.some(takesClientId);
  return body instanceof z.ZodObject && 'clientId' in body.shape;
}

export function definePublicRoute<Query, Body, Result>(
  definition: RouteDefinition<RequestContext, Query, Body, Result>,
): Route {
  return {
    ...definition,
    access: 'public',
    async execute(context, readInput) {
      return definition.handle(context, await readInput(definition));
    },
  };
}

/** Defines a route under `/public/shops/:slug` for anyone who may see that shop's page. */
export function definePageRoute<Query, Body, Result>(
  definition: RouteDefinition<PageContext, Query, Body, Result>,
): Route {
  return {
    ...definition,
    path: `/public/shops/:slug${definition.path}`,
    access: 'public',
    needsAccessCode: true,
    async execute(context, readInput) {
      const pageContext = await requirePageAccess(context);
      return definition.handle(pageContext, await readInput(definition));
    },
  };
}

/** Defines a route like `definePageRoute`, whose caller must also be signed in. */
export function defineCustomerRoute<Query, Body, Result>(
  definition: RouteDefinition<CustomerContext, Query, Body, Result>,
): Route {
  return {
    ...definition,
    path: `/public/shops/:slug${definition.path}`,
    access: 'user',
    needsAccessCode: true,
    async execute(context, readInput) {
      const userContext = requireUser(context);
      const { shop } = await requirePageAccess(context);
      return definition.handle(
        { ...userContext, shop },
        await readInput(definition),
      );
    },
  };
}

export function defineUserRoute<Query, Body, Result>(
  definition: RouteDefinition<UserContext, Query, Body, Result>,
): Route {
  return {
    ...definition,
    access: 'user',
    async execute(context, readInput) {
      const userContext = requireUser(context);
      return definition.handle(userContext, await readInput(definition));
    },
  };
}

/** Defines a route under `/shops/:shopId` for members who have at least `minimumRole`. */
export function defineShopRoute<Query, Body, Result>(
  minimumRole: Role,
  definition: RouteDefinition<ShopContext, Query, Body, Result>,
): Route {
  return {
    ...definition,
    path: `/shops/:shopId${definition.path}`,
    access: minimumRole,
    async execute(context, readInput) {
      const shopContext = requireMembership(context, minimumRole);
      return definition.handle(shopContext, await readInput(definition));
    },
  };
}
