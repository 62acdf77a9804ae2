import type { paths } from './generated/schema';

// The client throws `ApiError` or `NetworkError`, so hooks never see a raw problem body.
type WithThrownError<Operation> = Operation extends { responses: infer Responses }
  ? Omit<Operation, 'responses'> & {
      responses: Omit<Responses, 'default'> & {
        default: { content: { 'application/json': Error } };
      };
    }
  : Operation;

export type ApiPaths = {
  [Path in keyof paths]: { [Method in keyof paths[Path]]: WithThrownError<paths[Path][Method]> };
};

type PathWithMethod<Method extends string> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

export type QueryPath = PathWithMethod<'get'>;
export type PostPath = PathWithMethod<'post'>;

export type PostResponse<Path extends PostPath> = paths[Path] extends {
  post: { responses: infer Responses };
}
  ? Responses[keyof Responses & (200 | 201)] extends { content: { 'application/json': infer Body } }
    ? Body
    : never
  : never;
