async function listTables(server) {
  const rows = await server.query(`select tablename from pg_tables where schemaname = 'public'`);
  return rows.map((row) => `"${row.tablename}"`);
}

/** Foreign keys are checked at the end of a statement, so one statement needs no table order. */
function combineStatements(statements) {
  return `with ${statements.map((statement, index) => `step_${index} as (${statement})`)} select`;
}

/** Copies every table. Unlike pg_dump, this needs neither client tools nor a superuser. */
export async function backUpDatabase(server) {
  const tables = await listTables(server);
  const statements = [
    'drop schema if exists backup cascade',
    'create schema backup',
    ...tables.map((table) => `create table backup.${table} as table public.${table}`),
  ];
  await server.query(statements.join(';'));
}

/** Returns every table to its backed-up rows, in one transaction. */
export async function restoreDatabase(server) {
  const tables = await listTables(server);
  const statements = [
    ...tables.map((table) => `alter table ${table} disable trigger user`),
    `truncate ${tables}`,
    combineStatements(tables.map((table) => `insert into ${table} table backup.${table}`)),
    'set constraints all immediate',
    ...tables.map((table) => `alter table ${table} enable trigger user`),
  ];
  await server.query(statements.join(';'));
}
