import { applyDecorators, HttpCode, SerializeOptions } from '@nestjs/common';
import { ApiExtension, ApiResponse } from '@nestjs/swagger';
import { problemSchema } from '@serambi/contracts/errors';
import { z } from 'zod';
import { Access, type AccessRule } from '../access/access-rule';

interface EndpointOptions extends AccessRule {
  /** Validates the response, drops undeclared fields and types the generated client. */
  response?: z.ZodType;
  /** Defaults to 200 with a `response` and 204 without. */
  status?: number;
}

/** Declares who may call a route and what it returns. A route without it refuses everyone. */
export function Endpoint({ response, status, ...rule }: EndpointOptions): MethodDecorator {
  const successStatus = status ?? (response ? 200 : 204);
  return applyDecorators(
    Access(rule),
    HttpCode(successStatus),
    SerializeOptions({ schema: response && z.compile(response) }),
    ApiExtension('x-access', rule),
    ApiResponse({ status: successStatus, standardSchema: response }),
    ApiResponse({ status: 'default', standardSchema: problemSchema }),
  );
}
