import type { ColumnDefinitionBuilder as Column, Kysely } from 'kysely';

const primary = (column: Column): Column => column.notNull().primaryKey();
const required = (column: Column): Column => column.notNull();
const unique = (column: Column): Column => column.notNull().unique();
// Deleting a member is one statement because every table cascades.
const member = (column: Column): Column =>
  column.notNull().references('users.id').onDelete('cascade');

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('site')
    .addColumn('id', 'integer', primary)
    .addColumn('sealed_secret', 'bytea', required)
    .addColumn('epoch', 'text', required)
    .execute();
  await schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email_key', 'text', unique)
    .addColumn('password_hash', 'text', required)
    .addColumn('recovery_hash', 'text', required)
    .addColumn('friend_code', 'text', unique)
    .addColumn('wrapped_key', 'bytea', required)
    .addColumn('version', 'bigint', required)
    .addColumn('due_at', 'bigint', required)
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('user_id', 'text', member)
    .addColumn('generation', 'integer', required)
    .addColumn('confirmed_generation', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await schema
    .createTable('records')
    .addColumn('user_id', 'text', member)
    .addColumn('slot', 'text', required)
    .addColumn('version', 'bigint', required)
    .addColumn('sealed', 'bytea', required)
    .addPrimaryKeyConstraint('records_key', ['user_id', 'slot'])
    .execute();
  await schema
    .createTable('friendships')
    .addColumn('id', 'text', primary)
    .addColumn('user_a', 'text', member)
    .addColumn('user_b', 'text', member)
    .addColumn('pair', 'text', unique)
    .addColumn('status', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .execute();
  await schema
    .createTable('throttles')
    .addColumn('key', 'text', primary)
    .addColumn('attempts', 'integer', required)
    .addColumn('resets_at', 'bigint', required)
    .execute();

  const indexes: [table: string, ...columns: string[]][] = [
    ['users', 'due_at'],
    ['sessions', 'user_id'],
    ['sessions', 'expires_at'],
    ['records', 'user_id', 'version'],
    ['friendships', 'user_a'],
    ['friendships', 'user_b'],
  ];
  for (const [table, ...columns] of indexes) {
    await schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns)
      .execute();
  }
}
