import type { ColumnDefinitionBuilder as Column, Kysely } from 'kysely';

const required = (column: Column): Column => column.notNull();
const member = (column: Column): Column =>
  column.notNull().references('users.id').onDelete('cascade');

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('upload_keys')
    .addColumn('id', 'text', (column) => column.notNull().primaryKey())
    .addColumn('user_id', 'text', member)
    .addColumn('key_hash', 'text', (column) => column.notNull().unique())
    .addColumn('ending', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .addColumn('last_used_at', 'bigint')
    .execute();
  await schema
    .createIndex('upload_keys_user_id')
    .on('upload_keys')
    .column('user_id')
    .execute();
  await schema
    .createTable('waiting_files')
    .addColumn('user_id', 'text', member)
    .addColumn('id', 'text', required)
    .addColumn('sealed', 'bytea', required)
    .addColumn('expires_at', 'bigint', required)
    .addPrimaryKeyConstraint('waiting_files_key', ['user_id', 'id'])
    .execute();
}
