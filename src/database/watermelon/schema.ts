import {appSchema, tableSchema} from '@nozbe/watermelondb';
import {schemaMigrations} from '@nozbe/watermelondb/Schema/migrations';

export const schema = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: 'cached_queries',
      columns: [
        {name: 'json', type: 'string'},
        {name: 'fetched_at', type: 'number'},
        {name: 'director_email', type: 'string', isOptional: true},
      ],
    }),
    tableSchema({
      name: 'queued_writes',
      columns: [
        {name: 'sequence', type: 'number'},
        {name: 'director_email', type: 'string'},
        {name: 'event_id', type: 'string'},
        {name: 'type', type: 'string'},
        {name: 'input', type: 'string', isOptional: true},
        {name: 'request', type: 'string'},
        {name: 'description', type: 'string'},
        {name: 'queued_at', type: 'number'},
        {name: 'refusal', type: 'string', isOptional: true},
      ],
    }),
    tableSchema({
      name: 'stored_values',
      columns: [{name: 'value', type: 'string', isOptional: true}],
    }),
    tableSchema({
      name: 'follows',
      columns: [{name: 'event_id', type: 'string'}],
    }),
    tableSchema({
      name: 'inbox_items',
      columns: [
        {name: 'event_id', type: 'string'},
        {name: 'kind', type: 'string'},
        {name: 'payload', type: 'string'},
        {name: 'received_at', type: 'number'},
        {name: 'is_read', type: 'boolean'},
      ],
    }),
  ],
});

/** Each increase of `schema.version` needs an entry; without one WatermelonDB resets the database. */
export const migrations = schemaMigrations({migrations: []});
