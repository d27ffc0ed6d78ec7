/** The row of a statement that always gives one, such as an insert with `returning`. */
export function single<Row>([row]: readonly Row[]): Row {
  if (row === undefined) throw new Error('The statement gave no row');
  return row;
}
