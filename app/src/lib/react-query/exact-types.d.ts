// tsconfig.json puts this in the place of openapi-typescript-helpers. Its Readable and Writable
// turn a [lat, lng] tuple into number[], and our API has no read-only or write-only fields for them to drop.
export * from '../../../../node_modules/openapi-typescript-helpers';
export type Readable<T> = T;
export type Writable<T> = T;
