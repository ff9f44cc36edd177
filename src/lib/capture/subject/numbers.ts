export function dot(one: ArrayLike<number>, other: ArrayLike<number>): number {
  let sum = 0;
  for (let at = 0; at < one.length; at++) sum += one[at]! * other[at]!;
  return sum;
}

/** Gauss-Jordan, without pivoting, since the matrix is positive definite. */
export function invert(matrix: number[][]): number[][] {
  const rows = matrix.map((row, index) => [...row, ...row.map((_, at) => Number(at === index))]);
  rows.forEach((_, index) => {
    const pivot = rows[index]!.map((value) => value / rows[index]![index]!);
    rows.forEach((row, at) => {
      rows[at] = at === index ? pivot : row.map((value, to) => value - row[index]! * pivot[to]!);
    });
  });
  return rows.map((row) => row.slice(matrix.length));
}

export const times = (matrix: number[][], vector: number[]): number[] =>
  matrix.map((row) => dot(row, vector));

export const meanOf = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length || 0;

/** The value that this share of them lies below. */
export const quantile = (values: ArrayLike<number>, share: number): number =>
  Float32Array.from(values).sort()[Math.floor(share * (values.length - 1))] ?? 0;

/** From `first` to `last`, both included. */
export const wholeNumbers = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** The first of those that score highest. */
export function bestOf<Item>(items: readonly Item[], scoreOf: (item: Item) => number): Item {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.max(...scores))]!;
}
