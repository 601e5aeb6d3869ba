import type { operations } from './schema';

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : never;

export type QueryParams<Id extends keyof operations> = operations[Id]['parameters']['query'];

export type ResponseBody<Id extends keyof operations> = operations[Id]['responses'] extends {
  200: infer Response;
}
  ? JsonContent<Response>
  : never;

export type RequestBody<Id extends keyof operations> = JsonContent<operations[Id]['requestBody']>;
