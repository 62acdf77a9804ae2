import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, type OpenAPIObject, SwaggerModule } from '@nestjs/swagger';
import { API_BASE_PATH } from '@serambi/contracts/common';

/** Describes every route, with paths relative to API_BASE_PATH. */
export function createOpenApiDocument(application: INestApplication): OpenAPIObject {
  const header = new DocumentBuilder().setTitle('Serambi API').addServer(API_BASE_PATH).build();
  return SwaggerModule.createDocument(application, header, { ignoreGlobalPrefix: true });
}
