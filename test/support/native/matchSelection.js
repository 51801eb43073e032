/** Returns a row predicate for SQL of the form `a=? AND b IN (?,?)`. Throws on any other form. */
export default function matchSelection(selection, selectionArgs) {
  const remainingArgs = [...selectionArgs];
  if (remainingArgs.some((argument) => typeof argument !== 'string')) {
    throw new TypeError('selectionArgs must be strings');
  }
  const conditions = selection.split(' AND ').map((term) => {
    const [, column, placeholders] = /^(\w+)(?:=| IN \()(\?(?:,\?)*)\)?$/.exec(term);
    return { column, values: remainingArgs.splice(0, placeholders.split(',').length) };
  });
  if (remainingArgs.length > 0) {
    throw new RangeError('selectionArgs has more values than selection has placeholders');
  }
  return (row) => conditions.every(({ column, values }) => values.includes(`${row[column]}`));
}
